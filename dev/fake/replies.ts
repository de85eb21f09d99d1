import type { Schemas } from "@/api/types";

import { isBlocked } from "./blocks";
import { assertDiscussionAccess, findAuthor } from "./discussionAccess";
import { findViewerInsight, getInsights, SAMPLE_INSIGHT } from "./insights";
import { scheduleCheck } from "./postCheck";
import { defineFakeRoute, refuse, type FakeRoute } from "./route";
import { defineCollection, type FakeState } from "./state";

type Reply = Schemas["Reply"];

export interface FakeReply extends Omit<Reply, "author" | "status" | "isAuthorInsightWithdrawn"> {
  userId: string;
  articleId: string;
  status: Reply["status"] | "deleted";
}

const PAGE_SIZE = 20;

/** Creates a posted reply under the sample insight. `sequenceNumber` makes its id unique. */
export function createReply(
  sequenceNumber: number,
  fields: Pick<FakeReply, "userId"> & Partial<FakeReply>,
): FakeReply {
  return {
    id: `00000000-0000-4000-b000-${String(sequenceNumber).padStart(12, "0")}`,
    sequenceNumber,
    articleId: SAMPLE_INSIGHT.articleId,
    insightId: SAMPLE_INSIGHT.id,
    text: `Sample reply ${sequenceNumber}`,
    status: "posted",
    removalRuleId: null,
    createdAt: "2026-12-02T10:00:00.000Z",
    ...fields,
  };
}

/** Oldest first. */
export const getReplies = defineCollection<FakeReply>("replies");

/** Returns null for a deleted reply. */
export function toReply(state: FakeState, reply: FakeReply): Reply | null {
  const { userId, articleId, status, ...fields } = reply;
  if (status === "deleted") return null;
  const isAuthorInsightWithdrawn = !findViewerInsight(state, userId, articleId);
  return { ...fields, status, author: findAuthor(state, userId), isAuthorInsightWithdrawn };
}

/** A cursor is the sequence number of the previous page's last reply. */
export function getReplyPage(
  state: FakeState,
  viewerId: string,
  insightId: string,
  { cursor = 0, pageSize = PAGE_SIZE },
): Schemas["ReplyPage"] {
  const replies = getReplies(state)
    .filter((reply) => reply.insightId === insightId && reply.sequenceNumber > cursor)
    .filter((reply) => reply.status === "posted" || reply.userId === viewerId)
    .filter((reply) => !isBlocked(state, viewerId, reply.userId))
    .flatMap((reply) => toReply(state, reply) ?? []);
  const items = replies.slice(0, pageSize);
  const nextCursor = replies.length > pageSize ? String(items.at(-1)?.sequenceNumber) : null;
  return { items, nextCursor };
}

function getArticleId(state: FakeState, insightId: string): string {
  const insight = getInsights(state).find(({ id }) => id === insightId);
  return insight?.articleId ?? refuse(404, "not_found");
}

export const replyRoutes: FakeRoute[] = [
  defineFakeRoute("post", "/insights/{id}/replies", (context) => {
    const { params, body, state, emit } = context;
    const userId = context.requireViewer().id;
    const replies = getReplies(state);
    let reply = replies.find(({ id }) => id === body.id);
    if (!reply) {
      const articleId = getArticleId(state, params.id);
      if (!assertDiscussionAccess(state, userId, articleId).canReply) {
        refuse(403, "insight_required");
      }
      reply = createReply((replies.at(-1)?.sequenceNumber ?? 0) + 1, {
        ...body,
        userId,
        articleId,
        insightId: params.id,
        status: "pending",
        createdAt: new Date().toISOString(),
      });
      replies.push(reply);
      scheduleCheck(emit, "reply", reply);
    }
    if (reply.userId !== userId) refuse(409, "id_conflict");
    return toReply(state, reply) ?? refuse(410, "item_deleted");
  }),

  defineFakeRoute("get", "/insights/{id}/replies", ({ params, query, state, requireViewer }) => {
    const viewerId = requireViewer().id;
    assertDiscussionAccess(state, viewerId, getArticleId(state, params.id));
    return getReplyPage(state, viewerId, params.id, { cursor: Number(query.get("cursor")) });
  }),

  defineFakeRoute("delete", "/replies/{id}", ({ params, state, requireViewer }) => {
    const reply =
      getReplies(state).find(
        ({ id, userId }) => id === params.id && userId === requireViewer().id,
      ) ?? refuse(404, "not_found");
    reply.status = "deleted";
  }),
];
