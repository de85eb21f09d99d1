import type { ErrorBody } from "@/api";
import type { TopicId } from "@/constants";
import { createAccountStore } from "@/stores/accountStore";

interface WriteFields {
  /** The id of the insight or reply. The server stores a repeated id once. */
  id: string;
  articleId: string;
  text: string;
  createdAt: string;
  /** After the first attempt the server may have the write, so its payload is fixed. */
  isAttempted: boolean;
  refusal: ErrorBody | null;
}

export interface QueuedInsight extends WriteFields {
  type: "insight";
  localDate: string;
  topicId: TopicId;
  articleTitle: string;
}

export interface QueuedReply extends WriteFields {
  type: "reply";
  insightId: string;
}

export type QueuedWrite = QueuedInsight | QueuedReply;

type QueueFields = "createdAt" | "isAttempted" | "refusal";
export type NewWrite = Omit<QueuedInsight, QueueFields> | Omit<QueuedReply, QueueFields>;

interface WriteQueueState {
  /** Oldest first. A write stays until the server stores it or its author discards it. */
  writes: QueuedWrite[];
  /** True between a failed attempt and its retry. */
  isBackingOff: boolean;
}

export const useWriteQueueStore = createAccountStore<WriteQueueState>(
  {
    name: "writeQueue",
    partialize: ({ writes }) => ({ writes }),
    hasUnsentWriting: ({ writes }) => writes.length > 0,
  },
  () => ({ writes: [], isBackingOff: false }),
);

export function findWrite(id: string): QueuedWrite | undefined {
  return useWriteQueueStore.getState().writes.find((write) => write.id === id);
}

export function enqueueWrite(write: NewWrite): void {
  const createdAt = new Date().toISOString();
  useWriteQueueStore.setState(({ writes }) => ({
    writes: [...writes, { ...write, createdAt, isAttempted: false, refusal: null }],
  }));
}

export function updateWrite(
  id: string,
  fields: Partial<Pick<WriteFields, "text" | "isAttempted" | "refusal">>,
): void {
  useWriteQueueStore.setState(({ writes }) => ({
    writes: writes.map((write) => (write.id === id ? { ...write, ...fields } : write)),
  }));
}

export function removeWrite(id: string): void {
  useWriteQueueStore.setState(({ writes }) => ({
    writes: writes.filter((write) => write.id !== id),
  }));
}

/** Ends the backoff, so that the next write is attempted now. */
export function resumeQueue(): void {
  useWriteQueueStore.setState({ isBackingOff: false });
}

/** Returns whether the write is known not to be on the server. */
export function isLocalOnly(write: QueuedWrite | undefined): boolean {
  return write !== undefined && (!write.isAttempted || write.refusal !== null);
}
