const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that clients do not all return at once after an outage. */
export function getBackoffDelayMs(previousFailureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
