import { useIsFocused } from "@react-navigation/native";
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { callApi, keepFirstPages, persistQueries, queryClient, type Schemas } from "@/api";
import { removeDraft } from "@/features/composer/draft/draftStore";
import {
  discardDraft,
  OWN_ARTICLES_KEY,
  runExclusively,
} from "@/features/composer/draft/draftSync";
import { invalidateArticleQueries } from "@/features/composer/draft/publishDraft";
import { useIsSignedIn } from "@/stores/sessionStore";

interface OwnArticlePage {
  items: Schemas["OwnArticle"][];
  nextCursor: string | null;
}

persistQueries(OWN_ARTICLES_KEY[0], { maxQueryCount: 1, trimData: keepFirstPages(2) });

export function useOwnArticlesQuery(): UseInfiniteQueryResult<InfiniteData<OwnArticlePage>> {
  return useInfiniteQuery({
    queryKey: OWN_ARTICLES_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi((api) => api.GET("/me/articles", { params: { query: { cursor } } }), { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsSignedIn(),
    // Refetch on every return to the screen, and not for each autosave of a composer above it.
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

function removeListItem(id: string): void {
  queryClient.setQueryData<InfiniteData<OwnArticlePage>>(OWN_ARTICLES_KEY, (data) => {
    const pages = data?.pages.map((page) => ({
      ...page,
      items: page.items.filter((item) => item.id !== id),
    }));
    return data && pages && { ...data, pages };
  });
}

export async function deleteDraft(id: string): Promise<void> {
  await discardDraft(id);
  removeListItem(id);
  void queryClient.invalidateQueries({ queryKey: OWN_ARTICLES_KEY });
}

export async function discardChanges(id: string): Promise<void> {
  await discardDraft(id);
  await queryClient.invalidateQueries({ queryKey: OWN_ARTICLES_KEY });
}

export async function deleteArticle(id: string): Promise<void> {
  await runExclusively(id, async () => {
    await callApi((api) => api.DELETE("/articles/{id}", { params: { path: { id } } }));
    removeDraft(id);
  });
  removeListItem(id);
  invalidateArticleQueries(id);
}
