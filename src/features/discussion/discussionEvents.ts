import type { SocketEvent } from "@/api";
import { refreshViewerInsight, setViewerInsightStatus } from "@/features/insight/insightCache";
import { useSessionStore } from "@/stores/sessionStore";

import { getCachedDiscussion, refreshDiscussion, updateDiscussion } from "./discussionCache";
import {
  findReply,
  findThread,
  listThreads,
  removeReply,
  setReplyStatus,
  updateThread,
  upsertPostedThread,
  upsertReplies,
} from "./discussionUpdates";

type StatusEvent = Extract<SocketEvent, { type: "item.status" }>;

function isViewer(author: { id: string } | null | undefined): boolean {
  return author?.id === useSessionStore.getState().accountId;
}

function applyReplyStatus({ discussionId, id, status }: StatusEvent): void {
  const reply = findReply(getCachedDiscussion(discussionId), id);
  if (status === "pending" || status === "posted" || status === "flagged") {
    updateDiscussion(discussionId, (data) => setReplyStatus(data, id, status));
  } else if (status === "removed" && isViewer(reply?.author)) {
    // The event does not name the rule, which the author is shown.
    void refreshDiscussion(discussionId);
  } else {
    updateDiscussion(discussionId, (data) => removeReply(data, id));
  }
}

function applyOtherInsightStatus({ discussionId, id, status }: StatusEvent): void {
  if (status !== "withdrawn" && status !== "removed" && status !== "hidden") return;
  const discussion = getCachedDiscussion(discussionId);
  const authorId = findThread(discussion, id)?.author?.id;
  updateDiscussion(discussionId, (data) =>
    updateThread(data, id, { status, author: null, text: null }),
  );
  // The server marks the replies of an author who has withdrawn.
  const hasAuthorReplies = listThreads(discussion).some(({ replies }) =>
    replies.items.some((reply) => reply.author.id === authorId),
  );
  if (status === "withdrawn" && hasAuthorReplies) void refreshDiscussion(discussionId);
}

function applyInsightStatus(event: StatusEvent): void {
  const { discussionId, id, status } = event;
  const discussion = getCachedDiscussion(discussionId);
  const isOwnInsight = discussion?.pages[0]?.viewerInsight?.id === id;
  // Only an author receives these statuses, or any event of a discussion that is not loaded.
  const isAuthorEvent = !discussion || ["pending", "posted", "flagged"].includes(status);

  if (!isOwnInsight && !isAuthorEvent) {
    applyOtherInsightStatus(event);
  } else if (status === "pending" || status === "posted") {
    setViewerInsightStatus(discussionId, id, status);
  } else {
    refreshViewerInsight(discussionId);
  }
}

/** Applies a live event to the query cache. */
export function applySocketEvent(event: SocketEvent): void {
  if (event.type === "insight.posted") {
    updateDiscussion(event.discussionId, (data) => upsertPostedThread(data, event.insight));
  } else if (event.type === "reply.posted") {
    const { discussionId, reply } = event;
    updateDiscussion(discussionId, (data) =>
      upsertReplies(data, reply.insightId, { items: [reply] }),
    );
  } else if (event.itemType === "reply") {
    applyReplyStatus(event);
  } else {
    applyInsightStatus(event);
  }
}
