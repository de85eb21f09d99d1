import { addMilliseconds, DAY_MS, HOUR_MS } from "../../clock.ts";

// The easternmost time zone is UTC+14.
const MAX_TIME_ZONE_OFFSET_MS = 14 * HOUR_MS;
// An insight can wait in the app's offline queue, so its date can be well before its arrival.
const MAX_QUEUE_AGE_MS = 30 * DAY_MS;

function formatDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** Bounds a YYYY-MM-DD date from a device, whose clock can be wrong, by the server's time. */
export function clampLocalDate(localDate: string, now: Date): string {
  const earliestDate = formatDate(addMilliseconds(now, -MAX_QUEUE_AGE_MS));
  const latestDate = formatDate(addMilliseconds(now, MAX_TIME_ZONE_OFFSET_MS));
  if (localDate < earliestDate) return earliestDate;
  return localDate > latestDate ? latestDate : localDate;
}
