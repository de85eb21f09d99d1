import type { Schemas } from "@/api/types";

import { findViewerInsight } from "./insights";
import { refuse } from "./route";
import { getArticles } from "./sampleArticles";
import type { FakeState } from "./state";
import { getUsers, toAuthor } from "./users";

export function findAuthor(state: FakeState, userId: string): Schemas["Author"] {
  return toAuthor(getUsers(state).find(({ id }) => id === userId) ?? refuse(404, "not_found"));
}

/** Refuses a viewer who is not the article's writer and has no pending or posted insight on it. */
export function assertDiscussionAccess(
  state: FakeState,
  viewerId: string,
  articleId: string,
): { canReply: boolean } {
  const article = getArticles(state).find(({ id }) => id === articleId);
  const isWriter = article?.author.id === viewerId;
  const isPublished = article?.status === "published";
  if (!isPublished && !isWriter) refuse(404, "article_unavailable");

  const status = findViewerInsight(state, viewerId, articleId)?.status;
  const hasInsight = status === "pending" || status === "posted";
  if (!hasInsight && !isWriter) refuse(403, "insight_required");
  return { canReply: hasInsight && isPublished };
}
