import type { Schemas } from "@/api/types";

import { isBlocked } from "./blocks";
import { assertDiscussionAccess, findAuthor } from "./discussionAccess";
import { isFollowing } from "./follows";
import { countInsights, findViewerInsight, getInsights, type FakeInsight } from "./insights";
import { getReplyPage } from "./replies";
import { defineFakeRoute, type FakeRoute } from "./route";
import type { FakeState } from "./state";

const PAGE_SIZE = 20;
const REPLY_PREVIEW_SIZE = 3;

export function toThread(
  state: FakeState,
  viewerId: string,
  insight: FakeInsight,
): Schemas["Thread"] {
  const { id, sequenceNumber, createdAt, userId, status, text } = insight;
  const replies = getReplyPage(state, viewerId, id, { pageSize: REPLY_PREVIEW_SIZE });
  const thread = { id, sequenceNumber, createdAt, replies };
  if (status === "posted" || (status === "pending" && userId === viewerId)) {
    return { ...thread, status, text, author: findAuthor(state, userId) };
  }
  const isHidden = status === "pending" || status === "flagged";
  return { ...thread, status: isHidden ? "hidden" : status, text: null, author: null };
}

export const discussionRoutes: FakeRoute[] = [
  // A cursor is the sequence number of the previous page's last thread.
  defineFakeRoute("get", "/articles/{id}/discussion", ({ params, query, state, requireViewer }) => {
    const viewerId = requireViewer().id;
    const { canReply } = assertDiscussionAccess(state, viewerId, params.id);
    const cursor = query.get("cursor");
    const threads = getInsights(state)
      .filter(
        ({ articleId, userId }) => articleId === params.id && !isBlocked(state, viewerId, userId),
      )
      .map((insight) => toThread(state, viewerId, insight))
      .filter(({ author, replies }) => author !== null || replies.items.length > 0)
      .sort((a, b) => b.sequenceNumber - a.sequenceNumber);
    const viewerThreads = threads.filter(({ author }) => author?.id === viewerId && !cursor);
    const otherThreads = threads.filter(
      ({ author, sequenceNumber }) =>
        author?.id !== viewerId && sequenceNumber < Number(cursor ?? Infinity),
    );
    const page = otherThreads.slice(0, PAGE_SIZE);
    return {
      items: [...viewerThreads, ...page],
      nextCursor: otherThreads.length > PAGE_SIZE ? String(page.at(-1)?.sequenceNumber) : null,
      viewerInsight: findViewerInsight(state, viewerId, params.id),
      insightCount: countInsights(state, params.id),
      isFollowing: isFollowing(state, viewerId, params.id),
      canReply,
    };
  }),

  defineFakeRoute("put", "/articles/{id}/discussion/opened", ({ requireViewer }) => {
    requireViewer();
  }),
];
