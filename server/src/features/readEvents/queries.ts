import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { isArticlePublic } from "../../database/visibility.ts";
import { advanceTiers, lockReach } from "../reach/queries.ts";
import type { ReadEvent } from "./schemas.ts";

/** Counts each kind once per reader. Events on hidden articles and by the author are ignored. */
export async function recordReadEvents(
  transaction: Queryable,
  readerId: string,
  events: ReadEvent[],
  now: Date,
): Promise<void> {
  const articleIds = events.map((event) => event.articleId);
  const kinds = events.map((event) => event.kind);
  await transaction.execute(lockReach(sql`article_id = ANY(${articleIds})`));

  await transaction.execute(sql`
    WITH event AS (
      SELECT article_id, bool_or(kind <> 'seen') AS is_opened, bool_or(kind = 'finished') AS is_finished
      FROM unnest(${articleIds}::uuid[], ${kinds}::text[]) AS event (article_id, kind)
      GROUP BY article_id
    ),
    change AS (
      SELECT r.article_id, r.topic_id, r.tier,
        coalesce(previous.seen_at, 'infinity') = 'infinity' AS is_newly_seen,
        event.is_opened AND previous.opened_at IS NULL AS is_newly_opened,
        event.is_finished AND previous.finished_at IS NULL AS is_newly_finished,
        coalesce(previous.opened_tier, r.tier) = r.tier AS was_opened_in_tier
      FROM event
      JOIN article_reach r USING (article_id)
      JOIN articles a ON a.id = r.article_id
      LEFT JOIN readings previous
        ON previous.reader_id = ${readerId} AND previous.article_id = r.article_id
      WHERE a.author_id <> ${readerId} AND ${isArticlePublic(readerId, "a")}
    ),
    stored AS (
      INSERT INTO readings
        (reader_id, article_id, topic_id, seen_at, opened_at, opened_tier, finished_at)
      SELECT ${readerId}, article_id, topic_id, ${now},
        CASE WHEN is_newly_opened THEN ${now}::timestamptz END,
        CASE WHEN is_newly_opened THEN tier END,
        CASE WHEN is_newly_finished THEN ${now}::timestamptz END
      FROM change WHERE is_newly_seen OR is_newly_opened OR is_newly_finished
      ON CONFLICT (reader_id, article_id) DO UPDATE SET
        seen_at = least(readings.seen_at, excluded.seen_at),
        opened_at = coalesce(readings.opened_at, excluded.opened_at),
        opened_tier = coalesce(readings.opened_tier, excluded.opened_tier),
        finished_at = coalesce(readings.finished_at, excluded.finished_at)
      RETURNING article_id
    )
    UPDATE article_reach r SET
      seen_count = seen_count + is_newly_seen::int,
      opened_count = opened_count + is_newly_opened::int,
      finished_count = finished_count + is_newly_finished::int,
      tier_opened_count = tier_opened_count + is_newly_opened::int,
      tier_finished_count = tier_finished_count + (is_newly_finished AND was_opened_in_tier)::int
    FROM change JOIN stored USING (article_id)
    WHERE r.article_id = change.article_id`);

  await advanceTiers(transaction, articleIds);
}
