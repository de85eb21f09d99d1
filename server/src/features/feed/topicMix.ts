import { z } from "zod";
import type { TopicId } from "../../constants.ts";
import { LATEST_POSITION, timeAndIdPositionSchema } from "../../http/pagination.ts";
import { topicIdSchema } from "../../http/schemas.ts";

// A favorite topic gets at most three cards for each card of another, which keeps runs short.
const MAX_WEIGHT = 3;
// One or two finishes move the mix only part of the way.
const MIN_FAVORITE_FINISH_COUNT = 4;

/** One topic's unseen articles, newest first, and how far a paging run has read them. */
export const topicStreamSchema = z.object({
  topicId: topicIdSchema,
  isChosen: z.boolean(),
  weight: z.number().min(1).max(MAX_WEIGHT),
  servedCount: z.int32().min(0),
  /** Null when the stream is exhausted. */
  position: timeAndIdPositionSchema.nullable(),
});
export type TopicStream = z.infer<typeof topicStreamSchema>;

export type FinishCounts = Partial<Record<TopicId, number>>;

/** Creates a stream for each chosen topic and each topic with a recent finish. */
export function createTopicStreams(
  chosenTopics: TopicId[],
  finishCounts: FinishCounts,
): TopicStream[] {
  const topicIds = new Set([...chosenTopics, ...(Object.keys(finishCounts) as TopicId[])]);
  const favoriteCount = Math.max(MIN_FAVORITE_FINISH_COUNT, ...Object.values(finishCounts));
  return [...topicIds].map((topicId) => ({
    topicId,
    isChosen: chosenTopics.includes(topicId),
    weight: 1 + ((MAX_WEIGHT - 1) * (finishCounts[topicId] ?? 0)) / favoriteCount,
    servedCount: 0,
    position: LATEST_POSITION,
  }));
}

/** Chosen topics come first; the others are read once those are exhausted. */
export function selectActiveStreams(streams: TopicStream[]): TopicStream[] {
  const liveStreams = streams.filter((stream) => stream.position !== null);
  const chosenStreams = liveStreams.filter((stream) => stream.isChosen);
  return chosenStreams.length > 0 ? chosenStreams : liveStreams;
}

/**
 * Returns the rank of a stream's next card after `offset` more. Serving cards by ascending rank
 * interleaves the topics in proportion to their weights (the Sainte-Laguë method).
 */
export function getCardRank({ servedCount, weight }: TopicStream, offset: number): number {
  return (servedCount + offset + 0.5) / weight;
}

/** Divides the next `cardCount` cards between `streams`. Streams with no share are left out. */
export function allocateCards(streams: TopicStream[], cardCount: number): Map<TopicStream, number> {
  const quotas = new Map<TopicStream, number>();
  const getQuota = (stream: TopicStream): number => quotas.get(stream) ?? 0;
  const getNextRank = (stream: TopicStream): number => getCardRank(stream, getQuota(stream));
  for (let count = 0; count < cardCount; count += 1) {
    const next = streams.reduce((a, b) => (getNextRank(b) < getNextRank(a) ? b : a));
    quotas.set(next, getQuota(next) + 1);
  }
  return quotas;
}
