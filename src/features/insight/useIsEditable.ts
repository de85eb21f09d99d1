import { useEffect, useState } from "react";

import { isLocalOnly } from "@/features/writeQueue/writeQueueStore";

import type { ViewerInsight } from "./useViewerInsight";

/** Returns whether the insight can be edited, and renders again when its edit window closes. */
export function useIsEditable({ stored, queued }: ViewerInsight): boolean {
  const deadlineMs = stored ? Date.parse(stored.editableUntil) : 0;
  const [nowMs, setNowMs] = useState(Date.now);
  const isWindowOpen = nowMs < deadlineMs;

  useEffect(() => {
    if (!isWindowOpen) return;
    const timer = setTimeout(() => setNowMs(deadlineMs), deadlineMs - Date.now());
    return () => clearTimeout(timer);
  }, [isWindowOpen, deadlineMs]);

  return stored ? isWindowOpen && stored.status !== "removed" : isLocalOnly(queued);
}
