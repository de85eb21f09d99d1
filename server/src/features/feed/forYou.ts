import { z } from "zod";
import { TOPIC_IDS } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import {
  decodeCursor,
  EARLIEST_POSITION,
  encodeCursor,
  timeAndIdPositionSchema,
  timePositionSchema,
  type Page,
} from "../../http/pagination.ts";
import type { Services } from "../../services.ts";
import { reserveAudience } from "../reach/queries.ts";
import {
  countRecentFinishes,
  listSeenCandidates,
  listUnseenCandidates,
  type Candidate,
  type FeedReader,
} from "./queries.ts";
import type { Card } from "./schemas.ts";
import {
  allocateCards,
  createTopicStreams,
  getCardRank,
  selectActiveStreams,
  topicStreamSchema,
} from "./topicMix.ts";

const FOR_YOU_PAGE_SIZE = 12;

/** The state of one paging run, carried in its cursor. It reads the unseen cards, then the seen. */
const pagingRunSchema = z.object({
  startedAt: timePositionSchema,
  streams: z
    .array(topicStreamSchema)
    .max(TOPIC_IDS.length)
    .refine((streams) => new Set(streams.map(({ topicId }) => topicId)).size === streams.length),
  /** Null when the seen cards are exhausted, which ends the run. */
  seenPosition: timeAndIdPositionSchema.nullable(),
});
type PagingRun = z.infer<typeof pagingRunSchema>;

async function startRun(database: Queryable, reader: FeedReader, now: Date): Promise<PagingRun> {
  return {
    startedAt: now.toISOString(),
    streams: createTopicStreams(reader.topics, await countRecentFinishes(database, reader, now)),
    seenPosition: EARLIEST_POSITION,
  };
}

/** Takes up to `cardCount` unseen cards in the order of the topic mix, and advances the streams. */
async function takeUnseenCandidates(
  database: Queryable,
  reader: FeedReader,
  run: PagingRun,
  cardCount: number,
): Promise<Candidate[]> {
  const quotas = allocateCards(selectActiveStreams(run.streams), cardCount);
  const candidates = await listUnseenCandidates(database, reader, quotas, run.startedAt);

  const ranks = new Map<Candidate, number>();
  for (const [stream, quota] of quotas) {
    const streamCandidates = candidates.filter(({ card }) => card.topicId === stream.topicId);
    streamCandidates.forEach((candidate, offset) =>
      ranks.set(candidate, getCardRank(stream, offset)),
    );
    const lastCard = streamCandidates[quota - 1]?.card;
    stream.position = lastCard ? [lastCard.publishedAt, lastCard.id] : null;
    stream.servedCount += streamCandidates.length;
  }
  // The sort is stable, so cards of equal rank stay newest first.
  return candidates.sort((a, b) => (ranks.get(a) ?? 0) - (ranks.get(b) ?? 0));
}

/** Takes up to `limit` cards that were seen before the run, and advances `run.seenPosition`. */
async function takeSeenCandidates(
  database: Queryable,
  reader: FeedReader,
  run: PagingRun,
  limit: number,
): Promise<Candidate[]> {
  const { startedAt, streams, seenPosition: position } = run;
  if (!position) return [];
  const topicIds = streams.map((stream) => stream.topicId);
  const candidates = await listSeenCandidates(database, reader, {
    topicIds,
    startedAt,
    position,
    limit,
  });
  const lastCandidate = candidates[limit - 1];
  run.seenPosition = lastCandidate ? [lastCandidate.seenAt, lastCandidate.card.id] : null;
  return candidates;
}

/** Joins the candidates' audiences, and drops those that other readers have filled meanwhile. */
async function reserveCards(
  database: Queryable,
  reader: FeedReader,
  candidates: Candidate[],
  now: Date,
): Promise<Card[]> {
  const articleIds = candidates
    .filter(({ needsReservation }) => needsReservation)
    .map(({ card }) => card.id);
  const reservedIds =
    reader.id && articleIds.length > 0
      ? await reserveAudience(database, reader.id, articleIds, now)
      : new Set();
  return candidates
    .filter(({ card, needsReservation }) => !needsReservation || reservedIds.has(card.id))
    .map(({ card }) => card);
}

export async function getForYouPage(
  { database, clock }: Services,
  reader: FeedReader,
  cursor: string | undefined,
): Promise<Page<Card>> {
  const now = clock.getNow();
  const run = decodeCursor(pagingRunSchema, cursor) ?? (await startRun(database, reader, now));

  const items: Card[] = [];
  while (items.length < FOR_YOU_PAGE_SIZE && run.seenPosition) {
    const hasUnseenCards = selectActiveStreams(run.streams).length > 0;
    const takeCandidates = hasUnseenCards ? takeUnseenCandidates : takeSeenCandidates;
    const candidates = await takeCandidates(
      database,
      reader,
      run,
      FOR_YOU_PAGE_SIZE - items.length,
    );
    items.push(...(await reserveCards(database, reader, candidates, now)));
  }
  return { items, nextCursor: run.seenPosition ? encodeCursor(run) : null };
}
