import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";

export const MAX_TIER = 5;
export const TIER_AUDIENCE_FACTOR = 4;
export const MIN_TIER_OPENED_COUNT = 20;
export const MIN_TIER_FINISH_PERCENT = 40;

/**
 * Locks and selects the reach rows that match `condition`. Every write to reach rows and readings
 * takes these locks first, in id order, which prevents deadlocks between requests.
 */
export function lockReach(condition: Sql): Sql {
  return sql`SELECT article_id, topic_id FROM article_reach WHERE ${condition}
    ORDER BY article_id FOR NO KEY UPDATE`;
}

/** Adds the reader to each article's audience. Returns the ids of those that had capacity. */
export async function reserveAudience(
  database: Queryable,
  readerId: string,
  articleIds: string[],
  now: Date,
): Promise<Set<string>> {
  // Every feed wants the newest articles, so the commit does not hold their locks for a disk
  // flush. A crash can lose a reservation, together with its count.
  const { reservedIds } = await database.queryRequiredRow<{ reservedIds: string[] }>(sql`
    WITH locked AS (${lockReach(sql`article_id = ANY(${articleIds}) AND has_capacity`)}),
    reserved AS (
      INSERT INTO readings (reader_id, article_id, topic_id, reserved_at)
      SELECT ${readerId}, article_id, topic_id, ${now} FROM locked
      ON CONFLICT (reader_id, article_id) DO UPDATE SET reserved_at = excluded.reserved_at
        WHERE readings.reserved_at IS NULL
      RETURNING article_id
    ),
    counted AS (
      UPDATE article_reach SET audience_count = audience_count + 1
      WHERE article_id = ANY(ARRAY(SELECT article_id FROM reserved))
    )
    SELECT array_to_json(ARRAY(SELECT article_id FROM locked)) AS "reservedIds",
      set_config('synchronous_commit', 'off', true)`);
  return new Set(reservedIds);
}

/** Moves each of the locked articles that has earned it to the next tier. */
export async function advanceTiers(transaction: Queryable, articleIds: string[]): Promise<void> {
  await transaction.execute(sql`
    UPDATE article_reach SET tier = tier + 1, tier_opened_count = 0, tier_finished_count = 0,
      audience_limit = audience_limit * ${TIER_AUDIENCE_FACTOR}
    WHERE article_id = ANY(${articleIds}) AND tier < ${MAX_TIER}
      AND tier_opened_count >= ${MIN_TIER_OPENED_COUNT}
      AND tier_finished_count * 100 >= tier_opened_count * ${MIN_TIER_FINISH_PERCENT}`);
}

/** Releases one batch of the unseen reservations made before `cutoff`, and returns its size. */
export async function releaseReservations(transaction: Queryable, cutoff: Date): Promise<number> {
  const unseen = await transaction.queryRows<{ readerId: string; articleId: string }>(sql`
    SELECT reader_id AS "readerId", article_id AS "articleId" FROM readings
    WHERE seen_at = 'infinity' AND reserved_at < ${cutoff} ORDER BY reserved_at LIMIT 1000`);
  const readerIds = unseen.map((reading) => reading.readerId);
  const articleIds = unseen.map((reading) => reading.articleId);

  await transaction.execute(lockReach(sql`article_id = ANY(${articleIds})`));
  await transaction.execute(sql`
    WITH released AS (
      DELETE FROM readings WHERE seen_at = 'infinity'
        AND (reader_id, article_id) IN (SELECT * FROM unnest(${readerIds}::uuid[], ${articleIds}::uuid[]))
      RETURNING article_id
    )
    UPDATE article_reach r SET audience_count = audience_count - article.released_count
    FROM (SELECT article_id, count(*) AS released_count FROM released GROUP BY article_id) article
    WHERE r.article_id = article.article_id`);
  return unseen.length;
}
