import sql from "sql-template-tag";
import type { Database, Queryable } from "../../database/database.ts";
import { ApiError } from "../../http/errors.ts";
import { PAGE_SIZE, type TimePosition } from "../../http/pagination.ts";
import { selectAuthor } from "../me/queries.ts";
import type { Block } from "./schemas.ts";

export async function blockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError("invalid_request", "userId must not be the viewer's own id");
  }
  await database.runTransaction(async (transaction) => {
    // The no-op update makes a repeated block count as an affected row.
    const rowCount = await transaction.execute(sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at)
      SELECT ${blockerId}, id, ${now} FROM users WHERE id = ${blockedId}
      ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at`);
    if (rowCount === 0) throw new ApiError("not_found", `user ${blockedId} does not exist`);
    // One statement, so that two people who block each other lock both rows in the same order.
    await transaction.execute(sql`
      DELETE FROM writer_follows
      WHERE follower_id = ANY(${[blockerId, blockedId]}) AND writer_id = ANY(${[blockerId, blockedId]})`);
  });
}

export async function unblockUser(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
}

export function listBlocks(
  database: Queryable,
  blockerId: string,
  [time, id]: TimePosition,
): Promise<Block[]> {
  return database.queryRows(sql`
    SELECT ${selectAuthor(sql`b.blocked_id`)} AS "user", b.created_at AS "createdAt" FROM blocks b
    WHERE b.blocker_id = ${blockerId} AND (b.created_at, b.blocked_id) < (${time}, ${id})
    ORDER BY b.created_at DESC, b.blocked_id DESC LIMIT ${PAGE_SIZE + 1}`);
}
