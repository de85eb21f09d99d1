import sql from "sql-template-tag";
import type { Database, Queryable } from "../../database/database.ts";
import { isArticleReadable } from "../../database/visibility.ts";
import { getMe } from "../me/queries.ts";
import type { AccountExport } from "./schemas.ts";

/** A suspension clears the name and bio from the account, but the user still wrote them. */
async function getProfile(database: Queryable, userId: string): Promise<AccountExport["profile"]> {
  const profileText = await database.queryRow<{ displayName: string | null; bio: string }>(sql`
    SELECT title AS "displayName", text AS bio FROM moderation_targets
    WHERE target_type = 'user' AND target_id = ${userId}`);
  return { ...(await getMe(database, userId)), ...profileText };
}

function listArticles(database: Queryable, userId: string): Promise<AccountExport["articles"]> {
  return database.queryRows(sql`
    SELECT id, topic_id AS "topicId", language, title, teaser, sections, takeaway, status,
      removal_rule_id AS "removalRuleId", published_at AS "publishedAt"
    FROM articles WHERE author_id = ${userId} AND status <> 'deleted' ORDER BY published_at, id`);
}

function listDrafts(database: Queryable, userId: string): Promise<AccountExport["drafts"]> {
  return database.queryRows(sql`
    SELECT id, content->>'topicId' AS "topicId", content->>'language' AS language,
      content->>'title' AS title, content->>'teaser' AS teaser, content->'sections' AS sections,
      content->>'takeaway' AS takeaway, updated_at AS "updatedAt"
    FROM drafts WHERE author_id = ${userId} AND content IS NOT NULL ORDER BY updated_at, id`);
}

function listInsights(database: Queryable, userId: string): Promise<AccountExport["insights"]> {
  return database.queryRows(sql`
    SELECT id, article_id AS "articleId", text, status, removal_rule_id AS "removalRuleId",
      created_at AS "createdAt"
    FROM insights WHERE user_id = ${userId} AND status <> 'withdrawn' ORDER BY sequence_number`);
}

function listReplies(database: Queryable, userId: string): Promise<AccountExport["replies"]> {
  return database.queryRows(sql`
    SELECT id, article_id AS "articleId", insight_id AS "insightId", text, status,
      removal_rule_id AS "removalRuleId", created_at AS "createdAt"
    FROM replies WHERE user_id = ${userId} AND status <> 'deleted' ORDER BY sequence_number`);
}

function listJournal(database: Queryable, userId: string): Promise<AccountExport["journal"]> {
  return database.queryRows(sql`
    SELECT i.local_date AS "localDate", i.topic_id AS "topicId",
      CASE WHEN ${isArticleReadable(userId, "a")} THEN a.title END AS "articleTitle",
      i.text, i.id AS "insightId"
    FROM insights i JOIN articles a ON a.id = i.article_id
    WHERE i.user_id = ${userId} AND i.status <> 'withdrawn'
    ORDER BY i.local_date, i.sequence_number`);
}

/** Leaves out the snapshot, which is another person's text. */
function listReports(database: Queryable, userId: string): Promise<AccountExport["reports"]> {
  return database.queryRows(sql`
    SELECT target_type AS "targetType", target_id AS "targetId", rule_id AS "ruleId", note,
      created_at AS "createdAt"
    FROM reports WHERE reporter_id = ${userId} ORDER BY created_at, id`);
}

function listAppeals(database: Queryable, userId: string): Promise<AccountExport["appeals"]> {
  return database.queryRows(sql`
    SELECT target_type AS "targetType", target_id AS "targetId", text, status,
      created_at AS "createdAt"
    FROM appeals WHERE author_id = ${userId} ORDER BY created_at, target_id`);
}

export function exportAccount(
  database: Database,
  userId: string,
  now: Date,
): Promise<AccountExport> {
  return database.runTransaction(async (transaction) => {
    // One snapshot, so that a draft that is published meanwhile is in exactly one list.
    await transaction.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY`);
    return {
      exportedAt: now.toISOString(),
      profile: await getProfile(transaction, userId),
      articles: await listArticles(transaction, userId),
      drafts: await listDrafts(transaction, userId),
      insights: await listInsights(transaction, userId),
      replies: await listReplies(transaction, userId),
      journal: await listJournal(transaction, userId),
      reports: await listReports(transaction, userId),
      appeals: await listAppeals(transaction, userId),
    };
  });
}
