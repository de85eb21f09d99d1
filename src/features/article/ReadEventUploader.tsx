import { useEffect } from "react";
import { AppState } from "react-native";

import { getBackoffDelayMs, useConnectivityState } from "@/api";

import { uploadReadEvents, useReadEventStore } from "./readEvents";

const BATCH_DELAY_MS = 2000;

/** Uploads batches until the returned function is called, and backs off after a failure. */
function startUploading(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let isStopped = false;

  function scheduleUpload(failureCount: number): void {
    const backoffDelayMs = failureCount > 0 ? getBackoffDelayMs(failureCount) : 0;
    timer = setTimeout(async () => {
      const isUploaded = await uploadReadEvents();
      if (!isStopped) scheduleUpload(isUploaded ? 0 : failureCount + 1);
    }, BATCH_DELAY_MS + backoffDelayMs);
  }

  scheduleUpload(0);
  // Timers stop in the background, so the current batch is sent on leaving the app.
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "background") void uploadReadEvents();
  });
  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Uploads whenever events are pending, until the returned function is called. */
function watchPendingEvents(): () => void {
  let stopUploading: (() => void) | undefined;

  function updateUploading(): void {
    if (useReadEventStore.getState().pendingEvents.length > 0) {
      stopUploading ??= startUploading();
    } else {
      stopUploading?.();
      stopUploading = undefined;
    }
  }

  updateUploading();
  const unsubscribe = useReadEventStore.subscribe(updateUploading);
  return () => {
    unsubscribe();
    stopUploading?.();
  };
}

export function ReadEventUploader(): null {
  const { isOffline } = useConnectivityState();

  useEffect(() => {
    if (!isOffline) return watchPendingEvents();
  }, [isOffline]);

  return null;
}
