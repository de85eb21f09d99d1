import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { PAGE_SIZE, type TimePosition } from "../../http/pagination.ts";
import { selectAuthor } from "../me/queries.ts";
import type { ModerationContext, QueueCounts, QueueEntry, QueueKind, Target } from "./schemas.ts";
import {
  createTargetNotFoundError,
  joinTargetOf,
  matchesTarget,
  matchesTargetOf,
} from "./targets.ts";

const MAX_CONTEXT_ROW_COUNT = 50;

// The fragments below read the moderation_targets row `t`.

const openReports = sql`reports WHERE ${matchesTargetOf("t")} AND status = 'open'`;

/** Yields the target's `Appeal`, or NULL. */
export const targetAppeal = sql`(
  SELECT json_build_object('text', text, 'status', status, 'createdAt', created_at)
  FROM appeals WHERE ${matchesTargetOf("t")})`;

/** The target is flagged or reported. */
export const isAwaitingReview = sql`(t.status = 'flagged' OR EXISTS (SELECT FROM ${openReports}))`;

/** A target outside the queue can be removed too, unless its revision has been decided. */
export const canRemove = sql`(${isAwaitingReview} OR (t.status IN ('pending', 'visible')
  AND NOT EXISTS (SELECT FROM decisions WHERE ${matchesTargetOf("t")} AND revision = t.revision)))`;

/** Yields `current`, or the `snapshot` column of the last report when the target is deleted. */
function selectItemText(current: Sql, snapshot: Sql): Sql {
  return sql`CASE WHEN t.status <> 'deleted' THEN ${current}
    ELSE (SELECT ${snapshot} FROM ${openReports} ORDER BY created_at DESC LIMIT 1) END`;
}

const itemColumns = sql`
  t.target_type AS "targetType", t.target_id AS "targetId", t.revision, t.status,
  ${selectItemText(sql`t.title`, sql`snapshot_title`)} AS title,
  coalesce(${selectItemText(sql`t.text`, sql`snapshot_text`)}, '') AS text,
  ${selectAuthor(sql`t.author_id`)} AS author,
  (SELECT title FROM articles WHERE id = t.article_id AND status <> 'deleted'
    AND t.target_type <> 'article') AS "articleTitle",
  (SELECT text FROM insights WHERE id = t.parent_insight_id) AS "parentText",
  CASE WHEN t.status = 'flagged' THEN t.suspected_rule_id END AS "suspectedRuleId",
  t.matched_text AS "matchedText", t.removal_rule_id AS "removalRuleId",
  (SELECT count(*) FROM ${openReports}) AS "reportCount",
  (SELECT mode() WITHIN GROUP (ORDER BY rule_id) FROM ${openReports}) AS "reportedRuleId",
  ${targetAppeal} AS appeal`;

// An appeal leaves the queue when its author deletes the item.
const queueEntries = sql`(
  SELECT 'flagged' AS kind, 'article' AS target_type, id AS target_id, flagged_at AS queued_at
  FROM articles WHERE status = 'flagged'
  UNION ALL
  SELECT 'flagged', 'insight', id, flagged_at FROM insights WHERE status = 'flagged'
  UNION ALL
  SELECT 'flagged', 'reply', id, flagged_at FROM replies WHERE status = 'flagged'
  UNION ALL
  SELECT 'reports', target_type, target_id, min(created_at) FROM reports WHERE status = 'open'
  GROUP BY target_id, target_type
  UNION ALL
  SELECT 'appeals', appeal.target_type, appeal.target_id, appeal.created_at
  FROM appeals appeal ${joinTargetOf("appeal")}
  WHERE appeal.status = 'open' AND t.status = 'removed')`;

/** Lists every kind when `kind` is undefined. Blocks do not apply. */
export function listQueueEntries(
  database: Queryable,
  kind: QueueKind | undefined,
  [time, id]: TimePosition,
): Promise<QueueEntry[]> {
  return database.queryRows(sql`
    SELECT page.kind, page.queued_at AS "queuedAt", ${itemColumns}
    FROM (
      SELECT * FROM ${queueEntries} entry
      WHERE kind = coalesce(${kind}, kind) AND (queued_at, target_id) > (${time}, ${id})
      ORDER BY queued_at, target_id LIMIT ${PAGE_SIZE + 1}
    ) page ${joinTargetOf("page")}
    ORDER BY page.queued_at, page.target_id`);
}

export function countQueueEntries(database: Queryable): Promise<QueueCounts> {
  return database.queryRequiredRow(sql`
    SELECT count(*) FILTER (WHERE kind = 'flagged') AS flagged,
      count(*) FILTER (WHERE kind = 'reports') AS reports,
      count(*) FILTER (WHERE kind = 'appeals') AS appeals
    FROM ${queueEntries} entry`);
}

/** Reporters are left out, since a moderator can be the author of a reported item. */
export async function getModerationContext(
  database: Queryable,
  target: Target,
): Promise<ModerationContext> {
  const context = await database.queryRow<ModerationContext>(sql`
    SELECT (SELECT to_json(item) FROM (SELECT ${itemColumns}) item) AS item,
      (SELECT to_json(article) FROM (
        SELECT id, topic_id AS "topicId", language, title, teaser, sections, takeaway,
          word_count AS "wordCount", ${selectAuthor(sql`a.author_id`)} AS author
        FROM articles a WHERE id = t.article_id AND status <> 'deleted'
      ) article) AS article,
      (SELECT coalesce(json_agg(report), '[]') FROM (
        SELECT id, rule_id AS "ruleId", note, created_at AS "createdAt",
          json_build_object('title', snapshot_title, 'text', snapshot_text) AS snapshot
        FROM ${openReports} ORDER BY created_at LIMIT ${MAX_CONTEXT_ROW_COUNT}
      ) report) AS reports,
      (SELECT coalesce(json_agg(decision), '[]') FROM (
        SELECT id, target_type AS "targetType", outcome, rule_id AS "ruleId",
          coalesce(snapshot_title, snapshot_text, '') AS excerpt, created_at AS "createdAt"
        FROM decisions WHERE author_id = t.author_id
        ORDER BY created_at DESC LIMIT ${MAX_CONTEXT_ROW_COUNT}
      ) decision) AS "authorDecisions",
      ${canRemove} AS "canRemove"
    FROM moderation_targets t WHERE ${matchesTarget(target)} AND t.author_id IS NOT NULL`);
  if (!context) throw createTargetNotFoundError(target);
  return context;
}

/** Returns false when no account has the address. */
export async function grantModeratorRole(database: Queryable, email: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE users SET role = 'moderator' WHERE email = ${email} AND deleted_at IS NULL`);
  return rowCount > 0;
}
