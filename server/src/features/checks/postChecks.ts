// The pending insights and replies are their own job queue. A batch is locked, checked and updated
// in one transaction, so an edit waits for the check of its previous text, and a killed process
// leaves its batch pending for the next poll of any process.
import sql, { raw, type Sql } from "sql-template-tag";
import type { Services } from "../../services.ts";
import { runCheck, UNSPECIFIED_VIOLATION } from "./runCheck.ts";

const BATCH_SIZE = 100;

interface PendingPost {
  id: string;
  text: string;
  canPost: boolean;
}

const PENDING_POST_QUERIES: Record<"insights" | "replies", Sql> = {
  insights: sql`SELECT post.id, post.text, true AS "canPost" FROM insights post
    WHERE post.status = 'pending'`,
  // A reply waits for its author's insight, and is flagged if that does not post.
  replies: sql`SELECT post.id, post.text, author_insight.status = 'posted' AS "canPost"
    FROM replies post,
      LATERAL (SELECT status FROM insights WHERE id = post.author_insight_id OFFSET 0) author_insight
    WHERE post.status = 'pending' AND author_insight.status <> 'pending'`,
};

/** Posts or flags the oldest pending rows of `table`, and returns their count. */
function checkBatch(
  { database, contentCheck, clock, logger }: Services,
  table: "insights" | "replies",
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const posts = await transaction.queryRows<PendingPost>(sql`${PENDING_POST_QUERIES[table]}
      ORDER BY post.created_at LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE OF post SKIP LOCKED`);
    if (posts.length === 0) return 0;

    const violations = posts.map(
      ({ text, canPost }) =>
        runCheck(logger, () => contentCheck.checkPost(text)) ??
        (canPost ? null : UNSPECIFIED_VIOLATION),
    );
    const now = clock.getNow();
    return transaction.execute(sql`
      UPDATE ${raw(table)} post SET
        status = CASE WHEN result.is_flagged THEN 'flagged' ELSE 'posted' END,
        flagged_at = CASE WHEN result.is_flagged THEN ${now} ELSE flagged_at END,
        posted_at = CASE WHEN result.is_flagged THEN posted_at ELSE coalesce(posted_at, ${now}) END,
        suspected_rule_id = result.rule_id, matched_text = result.matched_text
      FROM unnest(
        ${posts.map((post) => post.id)}::uuid[],
        ${violations.map((violation) => violation !== null)}::boolean[],
        ${violations.map((violation) => violation?.ruleId)}::text[],
        ${violations.map((violation) => violation?.matchedText)}::text[]
      ) AS result (id, is_flagged, rule_id, matched_text)
      WHERE post.id = result.id`);
  });
}

/** Checks pending insights and replies until none is left, or `signal` aborts. */
export async function checkPendingPosts(services: Services, signal?: AbortSignal): Promise<void> {
  let hasFullBatch = true;
  while (hasFullBatch && !signal?.aborted) {
    const batchSizes = [
      await checkBatch(services, "insights"),
      await checkBatch(services, "replies"),
    ];
    hasFullBatch = batchSizes.includes(BATCH_SIZE);
  }
}
