import { create } from "zustand";

import { useConnectivityState, type Schemas } from "@/api";
import { useIsSignedIn } from "@/stores/sessionStore";

import { useWriteQueueStore, type QueuedWrite } from "./writeQueueStore";

export type WriteStatus = "sending" | "queued" | "refused";

/** The status of the viewer's insight or reply, from the queue to the result of its check. */
export type PostStatus = WriteStatus | Schemas["PostStatus"];

interface StoredPost {
  id: string;
  status: Schemas["PostStatus"];
}

const MIN_CHECKING_DURATION_MS = 1000;

const useHeldPostIds = create<string[]>(() => []);

/** The check usually ends in milliseconds, too soon for "Checking…" to be read. */
export function holdCheckingStatus({ id, status }: StoredPost): void {
  if (status !== "pending") return;
  useHeldPostIds.setState((ids) => [...ids, id], true);
  setTimeout(() => {
    useHeldPostIds.setState((ids) => ids.filter((heldId) => heldId !== id), true);
  }, MIN_CHECKING_DURATION_MS);
}

export function useIsCheckingHeld(postId: string | undefined): boolean {
  return useHeldPostIds((ids) => postId !== undefined && ids.includes(postId));
}

export function useIsQueuePaused(): boolean {
  const { isOffline } = useConnectivityState();
  const isSignedIn = useIsSignedIn();
  const isBackingOff = useWriteQueueStore((state) => state.isBackingOff);
  return isOffline || !isSignedIn || isBackingOff;
}

export function getWriteStatus(write: QueuedWrite, isQueuePaused: boolean): WriteStatus {
  if (write.refusal) return "refused";
  return isQueuePaused ? "queued" : "sending";
}
