import type { Schemas } from "@/api/types";

import { getVisibleArticle } from "./articles";
import { getReadEvents } from "./feed";
import { getInsights } from "./insights";
import { defineFakeRoute, refuse, type FakeContext, type FakeRoute } from "./route";
import { getUsers, toAuthor } from "./users";

type StatsContext = FakeContext<{ id: string }>;

function assertArticleAuthor(context: StatsContext): void {
  const { author } = getVisibleArticle(context, context.params.id);
  if (author.id !== context.requireViewer().id) refuse(404, "not_found");
}

function countReaders(context: StatsContext, kinds: Schemas["ReadEvent"]["kind"][]): number {
  const readerIds = getReadEvents(context.state)
    .filter(({ articleId, kind }) => articleId === context.params.id && kinds.includes(kind))
    .map(({ readerId }) => readerId)
    .filter((readerId) => readerId !== context.viewer?.id);
  return new Set(readerIds).size;
}

function listReaderInsights({ params, state, viewer }: StatsContext): Schemas["ReaderInsight"][] {
  return getInsights(state)
    .filter(({ articleId, status }) => articleId === params.id && status === "posted")
    .flatMap(({ id, sequenceNumber, text, createdAt, userId }) => {
      const user = getUsers(state).find((entry) => entry.id === userId);
      const isReader = user && user.id !== viewer?.id;
      return isReader ? { id, sequenceNumber, text, createdAt, author: toAuthor(user) } : [];
    })
    .reverse();
}

export const statsRoutes: FakeRoute[] = [
  // The fake has no reach, so every article stays in the first tier.
  defineFakeRoute("get", "/articles/{id}/stats", (context) => {
    assertArticleAuthor(context);
    const openedCount = countReaders(context, ["opened", "finished"]);
    const finishedCount = countReaders(context, ["finished"]);
    return {
      seenCount: countReaders(context, ["seen", "opened", "finished"]),
      openedCount,
      finishedCount,
      insightCount: listReaderInsights(context).length,
      finishRate: openedCount > 0 ? finishedCount / openedCount : 0,
      reachTier: 0,
      audienceLimit: 50,
      nextTier: {
        audienceLimit: 200,
        openedCount,
        finishedCount,
        requiredOpenedCount: 20,
        requiredFinishRate: 0.4,
      },
    };
  }),

  defineFakeRoute("get", "/articles/{id}/stats/insights", (context) => {
    assertArticleAuthor(context);
    return { items: listReaderInsights(context), nextCursor: null };
  }),
];
