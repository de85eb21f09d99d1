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
  const threads = allThreads.filter(({ sequenceNumber }) => sequenceNumber <= maxSequenceNumber);
  const newThreadCount = allThreads.filter(
    ({ sequenceNumber, status }) => sequenceNumber > maxSequenceNumber && status === "posted",
  ).length;
  const showNewThreads = (): void => setMaxSequenceNumber(newestSequenceNumber);

  // With no thread on screen there is nothing to move.
  if (threads.length === 0 && allThreads.length > 0) showNewThreads();

  return { threads, newThreadCount, showNewThreads };
}
