import sql from "sql-template-tag";
import type { Database, Queryable } from "../../database/database.ts";
import { ApiError } from "../../http/errors.ts";
import { targetAppeal } from "../moderation/queries.ts";
import type { Target } from "../moderation/schemas.ts";
import { lockTarget, matchesTarget, matchesTargetOf } from "../moderation/targets.ts";
import type { NewAppeal, NewReport, Removal } from "./schemas.ts";

/** Visibility is not checked, because a block or a flag must never prevent a report. */
export function createReport(
  database: Database,
  reporterId: string,
  report: NewReport,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { targetType, targetId, authorId, status, title, text } = await lockTarget(
      transaction,
      report,
    );
    if (authorId === reporterId) {
      throw new ApiError("invalid_request", `${targetType} ${targetId} is the viewer's own`);
    }
    if (status === "deleted")
      throw new ApiError("item_deleted", `${targetType} ${targetId} was deleted`);

    // A repeated report replaces the rule and the note, and keeps the first snapshot.
    await transaction.execute(sql`
      INSERT INTO reports (reporter_id, author_id, target_type, target_id, rule_id, note,
        snapshot_title, snapshot_text, status, created_at)
      VALUES (${reporterId}, ${authorId}, ${targetType}, ${targetId}, ${report.ruleId},
        ${report.note ?? ""}, ${title}, ${text}, ${status === "removed" ? "resolved" : "open"}, ${now})
      ON CONFLICT (target_id, target_type, reporter_id) WHERE status = 'open'
      DO UPDATE SET rule_id = excluded.rule_id, note = excluded.note`);
  });
}

export async function getRemoval(
  database: Queryable,
  authorId: string,
  target: Target,
): Promise<Removal> {
  const removal = await database.queryRow<Removal>(sql`
    SELECT * FROM (
      SELECT t.title, t.text, t.status = 'removed' AS "isRemoved", ${targetAppeal} AS appeal,
        coalesce(t.removal_rule_id, (
          SELECT rule_id FROM decisions WHERE ${matchesTargetOf("t")} AND outcome = 'reversed'
        )) AS "ruleId"
      FROM moderation_targets t
      WHERE ${matchesTarget(target)} AND t.author_id = ${authorId} AND t.status <> 'deleted'
    ) removal WHERE "ruleId" IS NOT NULL`);
  if (!removal) {
    throw new ApiError(
      "not_found",
      `the viewer has no removed ${target.targetType} ${target.targetId}`,
    );
  }
  return removal;
}

export function createAppeal(
  database: Database,
  authorId: string,
  appeal: NewAppeal,
  now: Date,
): Promise<Removal> {
  const { targetType, targetId, text } = appeal;
  return database.runTransaction(async (transaction) => {
    await lockTarget(transaction, appeal);
    const removal = await getRemoval(transaction, authorId, appeal);
    if (removal.appeal) {
      throw new ApiError("appeal_exists", `${targetType} ${targetId} was already appealed`);
    }
    await transaction.execute(sql`
      INSERT INTO appeals (target_type, target_id, author_id, text, created_at)
      VALUES (${targetType}, ${targetId}, ${authorId}, ${text}, ${now})`);
    return { ...removal, appeal: { text, status: "open", createdAt: now.toISOString() } };
  });
}
