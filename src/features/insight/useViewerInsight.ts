import { useMemo } from "react";

import type { Schemas } from "@/api";
import {
  getWriteStatus,
  useIsCheckingHeld,
  useIsQueuePaused,
  type PostStatus,
} from "@/features/writeQueue/postStatus";
import { useArticleWrites } from "@/features/writeQueue/useQueuedWrites";
import type { QueuedInsight } from "@/features/writeQueue/writeQueueStore";

/** The viewer's insight on an article, whether it is on the server or still in the queue. */
export interface ViewerInsight {
  id: string;
  articleId: string;
  text: string;
  createdAt: string;
  status: PostStatus;
  stored?: Schemas["Insight"];
  queued?: QueuedInsight;
}

export function useViewerInsight(
  articleId: string,
  stored: Schemas["Insight"] | null | undefined,
): ViewerInsight | undefined {
  const queued = useArticleWrites(articleId).find(
    (write): write is QueuedInsight => write.type === "insight" && !write.refusal,
  );
  const isQueuePaused = useIsQueuePaused();
  const isCheckingHeld = useIsCheckingHeld(stored?.id);

  return useMemo(() => {
    if (stored) return { ...stored, stored, status: isCheckingHeld ? "pending" : stored.status };
    return queued && { ...queued, queued, status: getWriteStatus(queued, isQueuePaused) };
  }, [stored, queued, isQueuePaused, isCheckingHeld]);
}
