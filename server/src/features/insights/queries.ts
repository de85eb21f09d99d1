import sql, { raw, type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import type { ViewerId } from "../../database/visibility.ts";
import type { Insight, NewInsight } from "./schemas.ts";

export const EDIT_WINDOW_MINUTES = 10;

/** The columns of an `Insight`, from the insights row `alias`. */
export function listInsightColumns(alias: string): Sql {
  const insight = raw(alias);
  return sql`${insight}.id, ${insight}.article_id AS "articleId", ${insight}.topic_id AS "topicId",
    ${insight}.text, ${insight}.status, ${insight}.removal_rule_id AS "removalRuleId",
    ${insight}.revision, ${insight}.local_date AS "localDate", ${insight}.created_at AS "createdAt",
    ${insight}.created_at + make_interval(mins => ${EDIT_WINDOW_MINUTES}) AS "editableUntil"`;
}

/** Yields the viewer's `Insight` on the article, or NULL. */
export function selectViewerInsight(viewerId: ViewerId, articleId: Sql): Sql {
  return sql`(SELECT to_json(viewer_insight) FROM (
    SELECT ${listInsightColumns("own")} FROM insights own
    WHERE own.user_id = ${viewerId} AND own.article_id = ${articleId} AND own.status <> 'withdrawn'
  ) viewer_insight)`;
}

export interface InsightInput extends NewInsight {
  userId: string;
  articleId: string;
}

/**
 * Returns undefined when the article does not exist, the id is taken or the user already has an
 * insight on it. A hidden article still takes the insight, which belongs in the journal.
 */
export function insertInsight(
  transaction: Queryable,
  { id, userId, articleId, text, localDate }: InsightInput,
  now: Date,
): Promise<Insight | undefined> {
  // An insight that replaces a flagged or removed one waits for a moderator.
  return transaction.queryRow(sql`
    INSERT INTO insights AS i
      (id, user_id, article_id, topic_id, text, local_date, created_at, status, flagged_at)
    SELECT ${id}, ${userId}, a.id, a.topic_id, ${text}, ${localDate}, ${now},
      CASE WHEN previous.was_rejected THEN 'flagged' ELSE 'pending' END,
      CASE WHEN previous.was_rejected THEN ${now}::timestamptz END
    FROM articles a LEFT JOIN LATERAL (
      SELECT was_rejected FROM insights WHERE user_id = ${userId} AND article_id = a.id
      ORDER BY sequence_number DESC LIMIT 1
    ) previous ON true
    WHERE a.id = ${articleId}
    ON CONFLICT DO NOTHING
    RETURNING ${listInsightColumns("i")}`);
}

export interface StoredInsight {
  userId: string | null;
  articleId: string;
  /** Null when withdrawn. */
  insight: Insight | null;
}

export function lockInsight(
  transaction: Queryable,
  id: string,
): Promise<StoredInsight | undefined> {
  return transaction.queryRow(sql`
    SELECT i.user_id AS "userId", i.article_id AS "articleId",
      (SELECT to_json(insight) FROM (SELECT ${listInsightColumns("i")}) insight
        WHERE i.status <> 'withdrawn') AS insight
    FROM insights i WHERE i.id = ${id} FOR NO KEY UPDATE`);
}

/** A posted insight goes back to pending; a flagged one stays flagged. */
export function updateInsightText(
  transaction: Queryable,
  id: string,
  text: string,
): Promise<Insight> {
  return transaction.queryRequiredRow(sql`
    UPDATE insights i SET text = ${text}, revision = revision + 1,
      status = CASE status WHEN 'flagged' THEN 'flagged' ELSE 'pending' END
    WHERE id = ${id}
    RETURNING ${listInsightColumns("i")}`);
}

/** Erases the text of the insights that match `condition`. */
export async function withdrawInsights(transaction: Queryable, condition: Sql): Promise<void> {
  await transaction.execute(sql`
    UPDATE insights SET was_rejected = status IN ('flagged', 'removed'), status = 'withdrawn',
      text = NULL, matched_text = NULL, removal_rule_id = NULL
    WHERE ${condition} AND status <> 'withdrawn'`);
}
