import type { ViewerInsight } from "@/features/insight/useViewerInsight";
import type { QueuedReply, QueuedWrite } from "@/features/writeQueue/writeQueueStore";

import { findThread, type Reply, type Thread } from "./discussionUpdates";
import type { Discussion } from "./useDiscussion";

export type DiscussionRow = { key: string } & (
  | { type: "article" }
  | { type: "ownInsight"; insight: ViewerInsight; hasReplies: boolean }
  | { type: "insight"; thread: Thread }
  | { type: "reply"; reply: Reply; isOwnThread: boolean }
  | { type: "queuedReply"; write: QueuedReply; isOwnThread: boolean }
  | { type: "threadEnd"; thread: Thread | undefined; isOwnThread: boolean }
  /** A refused insight, or a reply whose thread is not on screen. */
  | { type: "detachedWrite"; write: QueuedWrite }
  | { type: "count"; insightCount: number }
);

function getThreadEndKey(insightId: string): string {
  return `${insightId}-end`;
}

/** The viewer's thread has no end row until it has replies. Returns -1 for a thread not listed. */
export function findThreadEndIndex(rows: DiscussionRow[], insightId: string): number {
  return rows.findLastIndex(({ key }) => key === insightId || key === getThreadEndKey(insightId));
}

/** Lists the rows that follow an insight: its replies, the queued ones, and the card's end. */
function listThreadRows(
  insightId: string,
  thread: Thread | undefined,
  writes: QueuedWrite[],
  isOwnThread: boolean,
): DiscussionRow[] {
  const replies = thread?.replies.items ?? [];
  const queuedReplies = writes
    .filter((write) => write.type === "reply")
    // A reply whose response was lost is both queued and stored.
    .filter((write) => write.insightId === insightId && !replies.some(({ id }) => id === write.id));
  return [
    ...replies.map((reply) => ({ type: "reply" as const, key: reply.id, reply, isOwnThread })),
    ...queuedReplies.map((write) => ({
      type: "queuedReply" as const,
      key: write.id,
      write,
      isOwnThread,
    })),
    { type: "threadEnd", key: getThreadEndKey(insightId), thread, isOwnThread },
  ];
}

/** The viewer's thread comes first, then their unsent texts, then `otherThreads`. */
export function listDiscussionRows(
  { state, article, insight, writes, data }: Discussion,
  otherThreads: Thread[],
): DiscussionRow[] {
  const rows: DiscussionRow[] = [];
  if (article && state !== "locked" && state !== "unavailable") {
    rows.push({ type: "article", key: "article" });
  }
  if (insight) {
    const threadRows = listThreadRows(insight.id, findThread(data, insight.id), writes, true);
    const hasReplies = threadRows.length > 1;
    rows.push({ type: "ownInsight", key: insight.id, insight, hasReplies });
    if (hasReplies) rows.push(...threadRows);
  }

  const threadIds = new Set([insight?.id, ...otherThreads.map(({ id }) => id)]);
  for (const write of writes) {
    if (!threadIds.has(write.type === "reply" ? write.insightId : write.id)) {
      rows.push({ type: "detachedWrite", key: write.id, write });
    }
  }

  const insightCount = data?.pages[0]?.insightCount ?? 0;
  if (otherThreads.length > 0) rows.push({ type: "count", key: "count", insightCount });
  for (const thread of otherThreads) {
    rows.push({ type: "insight", key: thread.id, thread });
    rows.push(...listThreadRows(thread.id, thread, writes, false));
  }
  return rows;
}
