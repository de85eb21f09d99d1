import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../database/database.ts";
import { hasDiscussionAccess, isThreadVisible, isUserVisible } from "../database/visibility.ts";
import {
  createThread,
  listThreadColumns,
  type ThreadRow,
} from "../features/discussions/queries.ts";
import { listReplyColumns } from "../features/replies/queries.ts";
import type { Reply } from "../features/replies/schemas.ts";
import type { ItemStatusFrame, ServerFrame } from "./frames.ts";
import type { StatusChange } from "./listener.ts";

interface ChangedItem {
  status: ItemStatusFrame["status"];
  threadId: string;
  /** What subscribers receive when `status` is posted. */
  postedFrame: ServerFrame;
}

export async function findChangedItem(
  database: Queryable,
  { itemType, id, discussionId }: StatusChange,
): Promise<ChangedItem | undefined> {
  if (itemType === "reply") {
    const reply = await database.queryRow<Reply>(sql`
      SELECT ${listReplyColumns("r")} FROM replies r WHERE r.id = ${id}`);
    if (!reply) return undefined;
    const postedFrame = { type: "reply.posted", discussionId, reply } as const;
    return { status: reply.status, threadId: reply.insightId, postedFrame };
  }

  const row = await database.queryRow<{ status: ChangedItem["status"]; thread: ThreadRow }>(sql`
    SELECT i.status,
      (SELECT to_json(thread) FROM (SELECT ${listThreadColumns(sql`i.status = 'posted'`)}) thread) AS thread
    FROM insights i WHERE i.id = ${id}`);
  if (!row) return undefined;
  const insight = createThread(row.thread);
  return {
    status: row.status,
    threadId: id,
    postedFrame: { type: "insight.posted", discussionId, insight },
  };
}

/** Returns the indexes in `tokenHashes` of the live sessions `s` for which `condition` holds. */
export async function filterSessions(
  database: Queryable,
  tokenHashes: Buffer[],
  condition: Sql,
  now: Date,
): Promise<Set<number>> {
  const { indexes } = await database.queryRequiredRow<{ indexes: number[] | null }>(sql`
    SELECT json_agg(token.ordinal - 1) AS indexes
    FROM unnest(${tokenHashes}::bytea[]) WITH ORDINALITY AS token (hash, ordinal)
    JOIN sessions s ON s.token_hash = token.hash
    WHERE s.expires_at > ${now} AND ${condition}`);
  return new Set(indexes);
}

/** The user of the session `s` can read the discussion, the thread and the author's posts. */
export function canReceiveItem({ authorId }: StatusChange, threadId: string): Sql {
  const viewerId = sql`s.user_id`;
  const isAuthorVisible = authorId ? isUserVisible(viewerId, sql`${authorId}::uuid`) : sql`true`;
  return sql`${isAuthorVisible} AND EXISTS (
    SELECT FROM insights thread JOIN articles a ON a.id = thread.article_id
    WHERE thread.id = ${threadId}
      AND ${hasDiscussionAccess(viewerId, "a")} AND ${isThreadVisible(viewerId, "thread")})`;
}
