import sql, { type Sql } from "sql-template-tag";
import { buildEnqueueExpression, type Job } from "../../jobs/job.ts";
import { listArticleTexts } from "../articles/articleText.ts";
import { findRevisionText, flagRevision, type ArticleRevision } from "../articles/revisions.ts";
import type { Violation } from "../contentCheck/contentCheck.ts";
import { runCheck, UNSPECIFIED_VIOLATION } from "./runCheck.ts";

export interface PostPayload {
  id: string;
}

/** The SET list that posts or flags the insight or reply in the enclosing UPDATE. */
function buildResultAssignments(violation: Violation | null, now: Date): Sql {
  if (!violation) return sql`status = 'posted', posted_at = coalesce(posted_at, ${now})`;
  return sql`status = 'flagged', flagged_at = ${now},
    suspected_rule_id = ${violation.ruleId}, matched_text = ${violation.matchedText}`;
}

export const checkInsight: Job<PostPayload> = {
  name: "checkInsight",
  async run({ database, contentCheck, clock }, { id }, attemptNumber) {
    const insight = await database.queryRow<{ text: string; revision: number }>(sql`
      SELECT text, revision FROM insights WHERE id = ${id} AND status = 'pending'`);
    if (!insight) return;

    const violation = runCheck(() => contentCheck.checkPost(insight.text), attemptNumber);
    // The revision condition discards the result when the author has edited the text meanwhile.
    await database.execute(sql`
      UPDATE insights SET ${buildResultAssignments(violation, clock.getNow())}
      WHERE id = ${id} AND status = 'pending' AND revision = ${insight.revision}`);
  },
};

interface PendingReply {
  text: string;
  authorInsightId: string;
  authorInsightStatus: string;
}

/** A reply posts only once its author's insight has posted, and is flagged if that never does. */
export const checkReply: Job<PostPayload> = {
  name: "checkReply",
  async run(services, { id }, attemptNumber) {
    const { database, contentCheck, clock } = services;
    const reply = await database.queryRow<PendingReply>(sql`
      SELECT r.text, i.id AS "authorInsightId", i.status AS "authorInsightStatus"
      FROM replies r JOIN insights i ON i.id = r.author_insight_id
      WHERE r.id = ${id} AND r.status = 'pending'`);
    if (!reply) return;

    if (reply.authorInsightStatus === "pending") {
      await checkInsight.run(services, { id: reply.authorInsightId }, attemptNumber);
      return checkReply.run(services, { id }, attemptNumber);
    }
    const violation =
      runCheck(() => contentCheck.checkPost(reply.text), attemptNumber) ??
      (reply.authorInsightStatus === "posted" ? null : UNSPECIFIED_VIOLATION);
    await database.execute(sql`
      UPDATE replies SET ${buildResultAssignments(violation, clock.getNow())}
      WHERE id = ${id} AND status = 'pending'`);
  },
};

export const checkArticle: Job<ArticleRevision> = {
  name: "checkArticle",
  async run({ database, contentCheck, clock }, revision, attemptNumber) {
    const article = await findRevisionText(database, revision);
    if (!article) return;
    const texts = listArticleTexts(article);
    const violation = runCheck(() => contentCheck.checkArticle(texts), attemptNumber);
    if (violation) await flagRevision(database, revision, violation, clock.getNow());
  },
};

/** A SQL expression that enqueues the check of the enclosing query's row, by its `id` column. */
export function buildCheckExpression(job: Job<PostPayload>): Sql {
  return buildEnqueueExpression(job, sql`json_build_object('id', id)`);
}

const MAX_REQUEUE_COUNT = 5000;

/** Posts whose job is held by a killed process cannot wait until that job is unlocked. */
export const requeuePendingPosts: Job = {
  name: "requeuePendingPosts",
  schedule: "* * * * *",
  async run({ database }) {
    await database.execute(sql`
      SELECT ${buildCheckExpression(checkInsight)} FROM (
        SELECT id FROM insights WHERE status = 'pending'
        ORDER BY created_at LIMIT ${MAX_REQUEUE_COUNT}) pending`);
    await database.execute(sql`
      SELECT ${buildCheckExpression(checkReply)} FROM (
        SELECT id FROM replies WHERE status = 'pending'
        ORDER BY created_at LIMIT ${MAX_REQUEUE_COUNT}) pending`);
  },
};

export const checkJobs = [checkInsight, checkReply, checkArticle, requeuePendingPosts];
