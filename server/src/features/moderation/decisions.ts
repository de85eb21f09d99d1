import sql, { type Sql } from "sql-template-tag";
import type { RuleId } from "../../constants.ts";
import type { Database, Queryable } from "../../database/database.ts";
import { ApiError, assertRevision } from "../../http/errors.ts";
import { canRemove, isAwaitingReview, targetAppeal } from "./queries.ts";
import type { NewDecision, Outcome } from "./schemas.ts";
import {
  incrementProfileRevision,
  lockTarget,
  matchesTarget,
  removeTarget,
  restoreTarget,
  type StoredTarget,
} from "./targets.ts";

interface DecisionResult {
  outcome: Outcome;
  ruleId: RuleId | null;
}

const hasOpenAppeal = sql`(t.status = 'removed' AND ${targetAppeal}->>'status' = 'open')`;

/** Every decision falsifies these for its target, so the second of two concurrent ones fails. */
const PRECONDITIONS: Record<NewDecision["action"], Sql> = {
  approve: isAwaitingReview,
  remove: canRemove,
  uphold: hasOpenAppeal,
  reverse: hasOpenAppeal,
};

async function assertDecidable(
  transaction: Queryable,
  target: StoredTarget,
  { action, revision }: NewDecision,
): Promise<void> {
  const decidableRow = await transaction.queryRow(sql`
    SELECT FROM moderation_targets t WHERE ${matchesTarget(target)} AND ${PRECONDITIONS[action]}`);
  if (!decidableRow) {
    const message = `${target.targetType} ${target.targetId} has nothing to ${action}`;
    throw new ApiError("already_decided", message);
  }
  assertRevision(target.revision, revision);
}

async function applyDecision(
  transaction: Queryable,
  target: StoredTarget,
  decision: NewDecision,
  now: Date,
): Promise<DecisionResult> {
  switch (decision.action) {
    case "approve":
      if (target.targetType === "user")
        await incrementProfileRevision(transaction, target.targetId);
      if (target.status !== "flagged") return { outcome: "dismissed", ruleId: null };
      await restoreTarget(transaction, target, now);
      return { outcome: "approved", ruleId: null };
    case "remove":
      // A deleted item stays deleted, and the violation still enters its author's history.
      if (target.status !== "deleted" || target.targetType === "user") {
        await removeTarget(transaction, target, decision.ruleId);
      }
      return { outcome: "removed", ruleId: decision.ruleId };
    case "uphold":
      return { outcome: "upheld", ruleId: target.removalRuleId };
    case "reverse":
      await restoreTarget(transaction, target, now);
      return { outcome: "reversed", ruleId: target.removalRuleId };
  }
}

/** Applies the decision, closes the reports or the appeal that it answers, and logs it. */
export function createDecision(
  database: Database,
  moderatorId: string,
  decision: NewDecision,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const target = await lockTarget(transaction, decision);
    await assertDecidable(transaction, target, decision);
    const { outcome, ruleId } = await applyDecision(transaction, target, decision, now);

    if (outcome === "upheld" || outcome === "reversed") {
      await transaction.execute(sql`
        UPDATE appeals SET status = ${outcome} WHERE ${matchesTarget(target)}`);
    } else {
      await transaction.execute(sql`
        UPDATE reports SET status = 'resolved' WHERE ${matchesTarget(target)} AND status = 'open'`);
    }
    await transaction.execute(sql`
      INSERT INTO decisions (moderator_id, author_id, target_type, target_id, revision, outcome,
        rule_id, snapshot_title, snapshot_text, created_at)
      VALUES (${moderatorId}, ${target.authorId}, ${target.targetType}, ${target.targetId},
        ${target.revision}, ${outcome}, ${ruleId}, ${target.title}, ${target.text}, ${now})`);
  });
}
