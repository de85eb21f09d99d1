import { callApi, isTransientError, ApiError, type Schemas } from "@/api";
import { createAccountStore } from "@/stores/accountStore";

type ReadEvent = Schemas["ReadEvent"];

/** The ids of the articles that were read on this device, newest first. */
export type ReadHistory = Record<ReadEvent["kind"], string[]>;

interface ReadEventState {
  history: ReadHistory;
  /** Events that the server has not acknowledged yet, oldest first. */
  pendingEvents: ReadEvent[];
}

const MAX_HISTORY_LENGTH = 500;
const MAX_BATCH_SIZE = 100;

export const useReadEventStore = createAccountStore<ReadEventState>({ name: "readEvents" }, () => ({
  history: { seen: [], opened: [], finished: [] },
  pendingEvents: [],
}));

/** Queues an event for upload, unless this device has already recorded it. */
export function recordReadEvent(articleId: string, kind: ReadEvent["kind"]): void {
  const { history, pendingEvents } = useReadEventStore.getState();
  if (history[kind].includes(articleId)) return;

  useReadEventStore.setState({
    history: { ...history, [kind]: [articleId, ...history[kind]].slice(0, MAX_HISTORY_LENGTH) },
    pendingEvents: [...pendingEvents, { articleId, kind }],
  });
}

/**
 * Uploads the oldest batch of pending events, and returns false if it must be retried. The route is
 * idempotent, so overlapping calls and retries count nothing twice.
 */
export async function uploadReadEvents(): Promise<boolean> {
  const events = useReadEventStore.getState().pendingEvents.slice(0, MAX_BATCH_SIZE);
  if (events.length === 0) return true;

  try {
    await callApi((api) => api.POST("/read-events", { body: { events } }));
  } catch (error) {
    // A refused batch is dropped, because it would block every later event.
    const isRefused = error instanceof ApiError && error.status !== 401 && !isTransientError(error);
    if (!isRefused) return false;
  }
  useReadEventStore.setState(({ pendingEvents }) => ({
    pendingEvents: pendingEvents.filter((event) => !events.includes(event)),
  }));
  return true;
}
