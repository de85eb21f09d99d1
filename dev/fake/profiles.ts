import type { Schemas } from "@/api/types";

import { listPublishedArticles } from "./articles";
import { isBlocked } from "./blocks";
import { getCardPage, toCard } from "./feed";
import { getFollows, isFollowing } from "./follows";
import { defineFakeRoute, refuse, type FakeContext, type FakeRoute } from "./route";
import { getUsers, isUserHidden, toAuthor } from "./users";

function listWriterCards(context: FakeContext, userId: string): Schemas["Card"][] {
  return listPublishedArticles(context)
    .filter(({ author }) => author.id === userId)
    .map((article) => toCard(article));
}

export const profileRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/users/{id}", (context) => {
    const { params, state, viewer } = context;
    const user = getUsers(state).find(({ id }) => id === params.id) ?? refuse(404, "not_found");
    if (isUserHidden(state, user.id) || isBlocked(state, viewer?.id, user.id)) {
      refuse(404, "not_found");
    }
    return {
      ...toAuthor(user),
      bio: user.bio,
      followerCount: getFollows(state).filter(({ targetId }) => targetId === user.id).length,
      articleCount: listWriterCards(context, user.id).length,
      isFollowing: isFollowing(state, viewer?.id, user.id),
    };
  }),

  defineFakeRoute("get", "/users/{id}/articles", (context) =>
    getCardPage(listWriterCards(context, context.params.id), context.query.get("cursor")),
  ),
];
