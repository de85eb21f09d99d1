import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { isUserVisible } from "../../database/visibility.ts";

export async function followDiscussion(
  database: Queryable,
  followerId: string,
  articleId: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO discussion_follows (follower_id, article_id, created_at, last_opened_at)
    VALUES (${followerId}, ${articleId}, ${now}, ${now})
    ON CONFLICT DO NOTHING`);
}

export async function unfollowDiscussion(
  database: Queryable,
  followerId: string,
  articleId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM discussion_follows WHERE follower_id = ${followerId} AND article_id = ${articleId}`);
}

export async function markDiscussionOpened(
  database: Queryable,
  followerId: string,
  articleId: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE discussion_follows SET last_opened_at = ${now}
    WHERE follower_id = ${followerId} AND article_id = ${articleId}`);
}

/** Returns false when the writer does not exist, is hidden or is the follower. */
export async function followWriter(
  database: Queryable,
  followerId: string,
  writerId: string,
  now: Date,
): Promise<boolean> {
  // The no-op update makes a repeated follow count as an affected row.
  const rowCount = await database.execute(sql`
    INSERT INTO writer_follows (follower_id, writer_id, created_at)
    SELECT ${followerId}, u.id, ${now} FROM users u
    WHERE u.id = ${writerId} AND u.id <> ${followerId} AND ${isUserVisible(followerId, sql`u.id`)}
    ON CONFLICT (follower_id, writer_id) DO UPDATE SET created_at = writer_follows.created_at`);
  return rowCount > 0;
}

export async function unfollowWriter(
  database: Queryable,
  followerId: string,
  writerId: string,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM writer_follows WHERE follower_id = ${followerId} AND writer_id = ${writerId}`);
}
