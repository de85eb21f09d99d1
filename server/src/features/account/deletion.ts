import sql, { type Sql } from "sql-template-tag";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Database, Queryable } from "../../database/database.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { eraseArticles } from "../articles/service.ts";
import { deleteUserSessions } from "../auth/sessions.ts";
import { withdrawInsights } from "../insights/queries.ts";
import { RESTORE_PERIOD_DAYS } from "../me/queries.ts";
import { removeOrphanPhotos } from "../photos/jobs.ts";
import { eraseReplies } from "../replies/queries.ts";

export async function findActiveUserId(
  database: Queryable,
  email: string,
): Promise<string | undefined> {
  const user = await database.queryRow<{ id: string }>(sql`
    SELECT id FROM users WHERE email = ${email} AND deleted_at IS NULL`);
  return user?.id;
}

/** An insight's row stays without its author, as the placeholder above other people's replies. */
async function erasePosts(transaction: Queryable, userId: string): Promise<void> {
  await withdrawInsights(transaction, sql`user_id = ${userId}`);
  await transaction.execute(sql`UPDATE insights SET user_id = NULL WHERE user_id = ${userId}`);
  await eraseReplies(transaction, sql`user_id = ${userId} AND status <> 'deleted'`);
  await transaction.execute(sql`
    UPDATE replies SET recipient_id = NULL WHERE recipient_id = ${userId} AND status = 'posted'`);
}

/**
 * Erases the profile, follows, own blocks and posts, and hides the articles. A suspension and
 * other people's blocks stay, so that deleting and restoring the account lifts neither.
 */
export function deleteAccount(database: Database, userId: string, now: Date): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // Two members who replied to or follow each other would lock the same rows in opposite orders.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('deleteAccount'))`);
    await transaction.execute(sql`
      UPDATE users SET deleted_at = ${now}, display_name = NULL, bio = '' WHERE id = ${userId}`);
    await deleteUserSessions(transaction, userId);
    await erasePosts(transaction, userId);
    await transaction.execute(sql`
      DELETE FROM writer_follows WHERE follower_id = ${userId} OR writer_id = ${userId}`);
    await transaction.execute(sql`DELETE FROM discussion_follows WHERE follower_id = ${userId}`);
    await transaction.execute(sql`DELETE FROM blocks WHERE blocker_id = ${userId}`);
  });
}

/**
 * Purges one account that matches `condition` and whose restore period has ended. Returns false
 * when there is none.
 */
export async function purgeExpiredAccount(
  transaction: Queryable,
  now: Date,
  condition: Sql = sql`true`,
): Promise<boolean> {
  const deletedBefore = addMilliseconds(now, -RESTORE_PERIOD_DAYS * DAY_MS);
  // is_hidden selects the partial index users_hidden.
  const user = await transaction.queryRow<{ id: string; email: string }>(sql`
    SELECT id, email FROM users
    WHERE is_hidden AND deleted_at <= ${deletedBefore} AND (${condition}) LIMIT 1 FOR UPDATE`);
  if (!user) return false;

  // A post that outlived the deletion would violate a constraint below, and stop every purge.
  await erasePosts(transaction, user.id);
  const articles = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM articles WHERE author_id = ${user.id}`);
  await eraseArticles(
    transaction,
    articles.map(({ id }) => id),
  );
  await transaction.execute(sql`DELETE FROM readings WHERE reader_id = ${user.id}`);
  await transaction.execute(sql`DELETE FROM sign_in_codes WHERE email = ${user.email}`);
  // Cascades to drafts, blocks, reports, appeals and decisions, and leaves the photos ownerless.
  await transaction.execute(sql`DELETE FROM users WHERE id = ${user.id}`);
  await enqueueJob(transaction, removeOrphanPhotos, undefined);
  return true;
}
