import sql, { raw, type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import {
  isArticlePublic,
  isReplyVisible,
  isThreadVisible,
  selectAccessInsightId,
} from "../../database/visibility.ts";
import { lockActiveUser, selectAuthor } from "../me/queries.ts";
import type { NewReply, Reply } from "./schemas.ts";

/** The columns of a `Reply`, from the replies row `alias`. */
export function listReplyColumns(alias: string): Sql {
  const reply = raw(alias);
  return sql`${reply}.id, ${reply}.insight_id AS "insightId",
    ${reply}.sequence_number AS "sequenceNumber", ${selectAuthor(sql`${reply}.user_id`)} AS author,
    ${reply}.text, ${reply}.status, ${reply}.removal_rule_id AS "removalRuleId",
    (SELECT author_insight.status = 'withdrawn' FROM insights author_insight
      WHERE author_insight.id = ${reply}.author_insight_id) AS "isAuthorInsightWithdrawn",
    ${reply}.created_at AS "createdAt"`;
}

/** Selects the visible replies under an insight that follow `afterSequenceNumber`, oldest first. */
export function selectReplies(
  viewerId: string,
  insightId: Sql,
  afterSequenceNumber: number,
  limit: number,
): Sql {
  return sql`SELECT ${listReplyColumns("r")} FROM replies r
    WHERE r.insight_id = ${insightId} AND r.sequence_number > ${afterSequenceNumber}
      AND ${isReplyVisible(viewerId, "r")}
    ORDER BY r.sequence_number LIMIT ${raw(String(limit))}`;
}

export interface ReplyInput extends NewReply {
  userId: string;
  insightId: string;
}

/** Returns undefined when refused or the id is taken. */
export function insertReply(
  database: Queryable,
  { id, userId, insightId, text }: ReplyInput,
  now: Date,
): Promise<Reply | undefined> {
  return database.queryRow(sql`
    INSERT INTO replies AS r
      (id, user_id, article_id, insight_id, author_insight_id, text, status, created_at)
    SELECT ${id}, ${userId}, a.id, parent.id, access.id, ${text}, 'pending', ${now}
    FROM insights parent JOIN articles a ON a.id = parent.article_id,
      LATERAL ${selectAccessInsightId(userId, sql`a.id`)} access
    WHERE parent.id = ${insightId} AND EXISTS (${lockActiveUser(userId)})
      AND ${isArticlePublic(userId, "a")} AND ${isThreadVisible(userId, "parent")}
    ON CONFLICT DO NOTHING
    RETURNING ${listReplyColumns("r")}`);
}

interface StoredReply {
  userId: string;
  insightId: string;
  /** Null when deleted. */
  reply: Reply | null;
}

export function findStoredReply(database: Queryable, id: string): Promise<StoredReply | undefined> {
  return database.queryRow(sql`
    SELECT r.user_id AS "userId", r.insight_id AS "insightId",
      (SELECT to_json(reply) FROM (SELECT ${listReplyColumns("r")}) reply
        WHERE r.status <> 'deleted') AS reply
    FROM replies r WHERE r.id = ${id}`);
}

/** Erases the text of the replies that match `condition`, and returns their count. */
export function eraseReplies(database: Queryable, condition: Sql): Promise<number> {
  return database.execute(sql`
    UPDATE replies SET status = 'deleted', text = NULL, matched_text = NULL, removal_rule_id = NULL
    WHERE ${condition}`);
}
