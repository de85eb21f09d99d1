import { onlineManager } from "@tanstack/react-query";

import { ApiError, getBackoffDelayMs, isTransientError, RequestCancelledError } from "@/api";
import { useSessionStore } from "@/stores/sessionStore";

import {
  removeWrite,
  resumeQueue,
  updateWrite,
  useWriteQueueStore,
  type QueuedWrite,
} from "./writeQueueStore";

interface WriteSenderOptions {
  /** Resolves once the server has stored `write`. Throws the errors of `callApi`. */
  sendWrite: (write: QueuedWrite, signal: AbortSignal) => Promise<void>;
  onRefused: (write: QueuedWrite) => void;
}

/** A 401 is no refusal: the write is sent once its account signs in again. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}

function getNextWrite(): QueuedWrite | undefined {
  const { writes, isBackingOff } = useWriteQueueStore.getState();
  const canSend = onlineManager.isOnline() && useSessionStore.getState().token !== null;
  return canSend && !isBackingOff ? writes.find((write) => !write.refusal) : undefined;
}

/** Sends the queued writes one at a time, in order. Returns a function that stops doing so. */
export function startWriteSender({ sendWrite, onRefused }: WriteSenderOptions): () => void {
  const controller = new AbortController();
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    useWriteQueueStore.setState({ isBackingOff: true });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(resumeQueue, getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  async function attemptWrite(write: QueuedWrite): Promise<void> {
    updateWrite(write.id, { isAttempted: true });
    try {
      await sendWrite(write, controller.signal);
      failureCount = 0;
      removeWrite(write.id);
    } catch (error) {
      if (isRefusal(error)) {
        updateWrite(write.id, { refusal: error.body });
        onRefused(write);
      } else if (!(error instanceof RequestCancelledError)) {
        scheduleRetry();
      }
    }
  }

  async function sendNextWrite(): Promise<void> {
    const write = getNextWrite();
    if (!write || isSending || controller.signal.aborted) return;
    isSending = true;
    await attemptWrite(write);
    isSending = false;
    void sendNextWrite();
  }

  const unsubscribers = [
    useWriteQueueStore.subscribe(() => void sendNextWrite()),
    onlineManager.subscribe(resumeQueue),
    useSessionStore.subscribe(resumeQueue),
  ];
  resumeQueue();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    controller.abort();
    clearTimeout(retryTimer);
  };
}
