import { useMemo, useState } from "react";

import { listThreads, type DiscussionData, type Thread } from "./discussionUpdates";

interface OtherThreads {
  /** Newest first. */
  threads: Thread[];
  newThreadCount: number;
  showNewThreads: () => void;
}

/** Lists other people's threads, and withholds those that arrive later, so that nothing moves. */
export function useOtherThreads(
  data: DiscussionData | undefined,
  ownInsightId: string | undefined,
): OtherThreads {
  const allThreads = useMemo(
    () =>
      listThreads(data)
        .filter(({ id }) => id !== ownInsightId)
        .sort((a, b) => b.sequenceNumber - a.sequenceNumber),
    [data, ownInsightId],
  );
  const newestSequenceNumber = allThreads[0]?.sequenceNumber ?? 0;
  const [maxSequenceNumber, setMaxSequenceNumber] = useState(newestSequenceNumber);
  const threads = useMemo(
    () =>
      allThreads.filter(
        ({ sequenceNumber, status }) => sequenceNumber <= maxSequenceNumber || status !== "posted",
      ),
    [allThreads, maxSequenceNumber],
  );
  const showNewThreads = (): void => setMaxSequenceNumber(newestSequenceNumber);

  // With no thread on screen there is nothing to move.
  const isAnyThreadShown = allThreads.some(
    ({ sequenceNumber }) => sequenceNumber <= maxSequenceNumber,
  );
  if (!isAnyThreadShown && allThreads.length > 0) showNewThreads();

  return { threads, newThreadCount: allThreads.length - threads.length, showNewThreads };
}
