import sql, { type Sql } from "sql-template-tag";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { TopicId } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import { isArticlePublic } from "../../database/visibility.ts";
import type { TimePosition } from "../../http/pagination.ts";
import {
  cardColumns,
  isInReaderLanguage,
  joinTranslation,
  type LanguageSettings,
} from "./cards.ts";
import type { Card } from "./schemas.ts";
import type { FinishCounts, TopicStream } from "./topicMix.ts";

const LEARNING_PERIOD_MS = 30 * DAY_MS;
// The latest finishes are enough to weight the topics, and bound the query's cost.
const MAX_LEARNED_FINISH_COUNT = 100;

export interface FeedReader extends LanguageSettings {
  /** A member's id or a device's reader id. Null for a guest who counts in no audience. */
  id: string | null;
  topics: TopicId[];
  /** A guest's history, newest first. Null for a member, whose history is stored. */
  finishedArticleIds: string[] | null;
}

export interface Candidate {
  card: Card;
  /** The article has an audience limit, and the reader is not in its audience yet. */
  needsReservation: boolean;
}

export async function countRecentFinishes(
  database: Queryable,
  reader: FeedReader,
  now: Date,
): Promise<FinishCounts> {
  const since = addMilliseconds(now, -LEARNING_PERIOD_MS);
  const finishes = reader.finishedArticleIds
    ? sql`SELECT r.topic_id FROM article_reach r
        WHERE r.article_id = ANY(${reader.finishedArticleIds.slice(0, MAX_LEARNED_FINISH_COUNT)})
          AND NOT EXISTS (SELECT FROM readings
            WHERE reader_id = ${reader.id} AND article_id = r.article_id AND finished_at <= ${since})`
    : sql`SELECT topic_id FROM readings WHERE reader_id = ${reader.id} AND finished_at > ${since}
        ORDER BY finished_at DESC LIMIT ${MAX_LEARNED_FINISH_COUNT}`;
  const { counts } = await database.queryRequiredRow<{ counts: FinishCounts | null }>(sql`
    SELECT json_object_agg(topic_id, count) AS counts
    FROM (SELECT topic_id, count(*) FROM (${finishes}) finish GROUP BY topic_id) topic`);
  return counts ?? {};
}

/** Whether the reach row `r` suits the reader. Tier 0 goes only to readers who chose the topic. */
function isReachEligible(reader: FeedReader): Sql {
  const isUnlimited = sql`r.audience_limit IS NULL`;
  const isInReach = reader.id
    ? sql`(${isUnlimited} OR r.tier > 0 OR r.topic_id = ANY(${reader.topics}))`
    : isUnlimited;
  return sql`${isInReach} AND ${isInReaderLanguage(reader, sql`r.article_id`, sql`r.language`)}
    AND r.article_id NOT IN (SELECT unnest(${reader.finishedArticleIds ?? []}::uuid[]))`;
}

/** Yields the `Card` of the reach row `r`, or no row when the reader must not get the article. */
function selectEligibleCard(reader: FeedReader): Sql {
  // OFFSET 0 keeps this a lookup per reach row, instead of a join that the planner could reorder.
  return sql`SELECT ${cardColumns} FROM articles a ${joinTranslation(reader)}
    WHERE a.id = r.article_id AND a.author_id IS DISTINCT FROM ${reader.id}
      AND ${isArticlePublic(reader.id, "a")}
    OFFSET 0`;
}

/**
 * Lists up to its quota of each stream's next cards, newest first: articles with capacity, and
 * full ones whose audience includes the reader, that were not seen before `startedAt`.
 */
export async function listUnseenCandidates(
  database: Queryable,
  reader: FeedReader,
  quotas: Map<TopicStream, number>,
  startedAt: string,
): Promise<Candidate[]> {
  const streams = [...quotas].map(([{ topicId, position }, quota]) => ({
    topic_id: topicId,
    published_at: position?.[0],
    article_id: position?.[1],
    quota,
  }));
  const { candidates } = await database.queryRequiredRow<{ candidates: Candidate[] | null }>(sql`
    WITH reserved AS MATERIALIZED (
      SELECT r.* FROM readings reading, LATERAL (
        SELECT * FROM article_reach WHERE article_id = reading.article_id AND NOT has_capacity OFFSET 0
      ) r
      WHERE reading.reader_id = ${reader.id} AND reading.finished_at IS NULL
        AND reading.seen_at >= ${startedAt} AND reading.reserved_at IS NOT NULL
    )
    SELECT json_agg(json_build_object('card', next.card, 'needsReservation', next.needs_reservation)
      ORDER BY next.published_at DESC, next.article_id DESC) AS candidates
    FROM json_to_recordset(${JSON.stringify(streams)})
      AS stream (topic_id text, published_at timestamptz, article_id uuid, quota integer),
    LATERAL (
      SELECT r.published_at, r.article_id, card,
        r.audience_limit IS NOT NULL AND reading.reserved_at IS NULL AS needs_reservation
      FROM (
        SELECT *, has_capacity AS is_open FROM article_reach UNION ALL SELECT *, true FROM reserved
      ) r
      LEFT JOIN LATERAL (
        SELECT reserved_at, seen_at, finished_at FROM readings
        WHERE reader_id = ${reader.id} AND article_id = r.article_id OFFSET 0
      ) reading ON true,
      LATERAL (SELECT * FROM (${selectEligibleCard(reader)}) eligible
        WHERE reading.finished_at IS NULL AND coalesce(reading.seen_at, 'infinity') >= ${startedAt}
        OFFSET 0) card
      WHERE r.is_open AND r.topic_id = stream.topic_id AND ${isReachEligible(reader)}
        AND (r.published_at, r.article_id) < (stream.published_at, stream.article_id)
      ORDER BY r.published_at DESC, r.article_id DESC LIMIT stream.quota
    ) next`);
  return candidates ?? [];
}

interface SeenCandidateRequest {
  topicIds: TopicId[];
  startedAt: string;
  position: TimePosition;
  limit: number;
}

/** Lists the cards that were seen before `startedAt` and not finished, longest ago first. */
export function listSeenCandidates(
  database: Queryable,
  reader: FeedReader,
  { topicIds, startedAt, position: [seenAt, articleId], limit }: SeenCandidateRequest,
): Promise<(Candidate & { seenAt: string })[]> {
  return database.queryRows(sql`
    SELECT to_json(card) AS card, reading.seen_at AS "seenAt",
      r.audience_limit IS NOT NULL AND reading.reserved_at IS NULL AS "needsReservation"
    FROM readings reading,
      LATERAL (SELECT * FROM article_reach WHERE article_id = reading.article_id OFFSET 0) r,
      LATERAL (${selectEligibleCard(reader)}) card
    WHERE reading.reader_id = ${reader.id} AND reading.finished_at IS NULL
      AND reading.seen_at < ${startedAt}
      AND (reading.seen_at, reading.article_id) > (${seenAt}, ${articleId})
      AND (r.has_capacity OR reading.reserved_at IS NOT NULL)
      AND r.topic_id = ANY(${topicIds}) AND ${isReachEligible(reader)}
    ORDER BY reading.seen_at, reading.article_id LIMIT ${limit}`);
}
