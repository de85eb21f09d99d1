import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { getWriteStatus, useIsQueuePaused, type WriteStatus } from "./postStatus";
import { useWriteQueueStore, type QueuedInsight, type QueuedWrite } from "./writeQueueStore";

/** The queued and refused writes on one article, oldest first. */
export function useArticleWrites(articleId: string): QueuedWrite[] {
  return useWriteQueueStore(
    useShallow(({ writes }) => writes.filter((write) => write.articleId === articleId)),
  );
}

/** The queued and refused insights, newest first. */
export function useQueuedInsights(): (QueuedInsight & { status: WriteStatus })[] {
  const insights = useWriteQueueStore(
    useShallow(({ writes }) => writes.filter((write) => write.type === "insight")),
  );
  const isQueuePaused = useIsQueuePaused();
  return useMemo(
    () =>
      insights
        .map((insight) => ({ ...insight, status: getWriteStatus(insight, isQueuePaused) }))
        .reverse(),
    [insights, isQueuePaused],
  );
}
