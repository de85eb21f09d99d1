import { useJournalQuery } from "./queries";

/** Keeps the cached journal current before its tab is opened, so that it can be read offline. */
export function JournalPrefetcher(): null {
  useJournalQuery();
  return null;
}
