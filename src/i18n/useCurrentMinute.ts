import { useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 15_000;

// A timer that came due in the background fires when the app returns to the foreground.
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS);
}

/** Returns the minutes since the epoch, and renders again when they change. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
