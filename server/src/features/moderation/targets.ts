import sql, { raw, type Sql } from "sql-template-tag";
import type { RuleId } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import { ApiError } from "../../http/errors.ts";
import type { Target, TargetStatus, TargetType } from "./schemas.ts";

const TABLE_NAMES: Record<TargetType, string> = {
  article: "articles",
  insight: "insights",
  reply: "replies",
  user: "users",
};

export interface StoredTarget extends Target {
  authorId: string;
  revision: number;
  status: TargetStatus;
  title: string | null;
  text: string | null;
  removalRuleId: RuleId | null;
}

export function createTargetNotFoundError({ targetType, targetId }: Target): ApiError {
  return new ApiError("not_found", `${targetType} ${targetId} does not exist`);
}

/** The row of the enclosing query, from a table with target columns, is about `target`. */
export function matchesTarget({ targetType, targetId }: Target): Sql {
  return sql`(target_type = ${targetType} AND target_id = ${targetId})`;
}

/** The row of the enclosing query is about the same target as the row `alias`. */
export function matchesTargetOf(alias: string): Sql {
  const row = raw(alias);
  return sql`(target_type = ${row}.target_type AND target_id = ${row}.target_id)`;
}

/** Joins the target of the row `alias` as `t`. OFFSET 0 keeps the lookup on the primary keys. */
export function joinTargetOf(alias: string): Sql {
  return sql`CROSS JOIN LATERAL (
    SELECT * FROM moderation_targets WHERE ${matchesTargetOf(alias)} OFFSET 0) t`;
}

/** The lock orders the reports, appeals, decisions and edits of one target. */
export async function lockTarget(transaction: Queryable, target: Target): Promise<StoredTarget> {
  await transaction.execute(sql`
    SELECT FROM ${raw(TABLE_NAMES[target.targetType])} WHERE id = ${target.targetId}
    FOR NO KEY UPDATE`);
  const stored = await transaction.queryRow<StoredTarget>(sql`
    SELECT target_type AS "targetType", target_id AS "targetId", author_id AS "authorId", revision,
      status, title, text, removal_rule_id AS "removalRuleId"
    FROM moderation_targets WHERE ${matchesTarget(target)} AND author_id IS NOT NULL`);
  if (!stored) throw createTargetNotFoundError(target);
  return stored;
}

export async function removeTarget(
  transaction: Queryable,
  { targetType, targetId }: Target,
  ruleId: RuleId,
): Promise<void> {
  const assignments =
    targetType === "user"
      ? sql`suspension_rule_id = ${ruleId}, display_name = NULL, bio = ''`
      : sql`status = 'removed', removal_rule_id = ${ruleId}`;
  await transaction.execute(sql`
    UPDATE ${raw(TABLE_NAMES[targetType])} SET ${assignments} WHERE id = ${targetId}`);
}

/**
 * A revision is decided once, but a person can be removed for what they post later. A dismissal
 * therefore starts a new revision of them.
 */
export async function incrementProfileRevision(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE users SET profile_revision = profile_revision + 1 WHERE id = ${userId}`);
}

function buildRestoreAssignments({ targetType, title, text }: StoredTarget, now: Date): Sql {
  switch (targetType) {
    case "user":
      return sql`suspension_rule_id = NULL, display_name = ${title}, bio = ${text}`;
    case "article":
      return sql`status = 'published', removal_rule_id = NULL`;
    case "insight":
    case "reply":
      return sql`status = 'posted', removal_rule_id = NULL, posted_at = coalesce(posted_at, ${now})`;
  }
}

/** Makes a flagged or removed target visible. */
export async function restoreTarget(
  transaction: Queryable,
  target: StoredTarget,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE ${raw(TABLE_NAMES[target.targetType])} SET ${buildRestoreAssignments(target, now)}
    WHERE id = ${target.targetId}`);
}
