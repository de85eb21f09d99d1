import type { Route } from "@react-navigation/native";
import type { Query } from "@tanstack/react-query";

import { queryClient, type Schemas } from "@/api";
import { navigationRef } from "@/navigation/navigationRef";
import { clearPhotoCache } from "@/platform/photoCache";

// These can hold a writer's article titles and discussions without holding the writer's id.
const ALWAYS_RESET_QUERY_KINDS: unknown[] = ["discussion", "journal", "notifications"];

function canContainUser({ queryKey, state: { data } }: Query, userId: string): boolean {
  // A query without data may have a request in flight that was answered before the block.
  if (data === undefined || ALWAYS_RESET_QUERY_KINDS.includes(queryKey[0])) return true;
  return JSON.stringify(data).includes(userId);
}

/** Removes the user's profile, articles and the discussions of those articles from the stack. */
function closeUserScreens(userId: string): void {
  const articleIds = queryClient
    .getQueriesData<Schemas["Article"]>({ queryKey: ["article"] })
    .flatMap(([, article]) => (article?.author.id === userId ? [article.id] : []));
  const isUserScreen = ({ params = {} }: Route<string>): boolean =>
    ("userId" in params && params.userId === userId) ||
    ("articleId" in params && articleIds.some((id) => id === params.articleId));

  const state = navigationRef.getRootState();
  if (!state?.routes.some(isUserScreen)) return;
  const routes = state.routes.filter((route) => !isUserScreen(route));
  navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
}

/** Drops the user's content from every screen, the persisted queries and the photo cache. */
export function hideBlockedUser(userId: string): void {
  closeUserScreens(userId);
  void clearPhotoCache();
  void queryClient.resetQueries({ predicate: (query) => canContainUser(query, userId) });
  // The other queries keep their data until it is refetched, since only their counts can change.
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}
