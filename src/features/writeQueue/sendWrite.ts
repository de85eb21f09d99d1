import { callApi, hasErrorCode } from "@/api";
import { storeOwnReply } from "@/features/discussion/discussionCache";
import { refreshViewerInsight, storeViewerInsight } from "@/features/insight/insightCache";
import { storeJournalEntry } from "@/features/journal/queries";

import { holdCheckingStatus } from "./postStatus";
import type { QueuedInsight, QueuedReply, QueuedWrite } from "./writeQueueStore";

async function sendInsight(write: QueuedInsight, signal: AbortSignal): Promise<void> {
  const { id, articleId, text, localDate } = write;
  const request = { params: { path: { id: articleId } }, body: { id, text, localDate } };
  try {
    const insight = await callApi((api) => api.POST("/articles/{id}/insights", request), {
      signal,
    });
    holdCheckingStatus(insight);
    storeJournalEntry(insight, write.articleTitle);
    storeViewerInsight(insight);
  } catch (error) {
    // The existing insight, written on another device, is shown beside the refused text.
    if (hasErrorCode(error, "insight_exists")) refreshViewerInsight(articleId);
    throw error;
  }
}

async function sendReply(write: QueuedReply, signal: AbortSignal): Promise<void> {
  const { id, articleId, insightId, text } = write;
  const request = { params: { path: { id: insightId } }, body: { id, text } };
  const reply = await callApi((api) => api.POST("/insights/{id}/replies", request), { signal });
  holdCheckingStatus(reply);
  storeOwnReply(articleId, reply);
}

/** Sends `write` and puts the stored item in the query cache. */
export function sendWrite(write: QueuedWrite, signal: AbortSignal): Promise<void> {
  return write.type === "insight" ? sendInsight(write, signal) : sendReply(write, signal);
}
