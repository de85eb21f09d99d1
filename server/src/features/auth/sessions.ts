import { randomBytes } from "node:crypto";
import sql from "sql-template-tag";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Queryable } from "../../database/database.ts";
import { hashSecret } from "../../http/authentication.ts";

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await database.execute(sql`
    INSERT INTO sessions (token_hash, user_id, expires_at)
    VALUES (${hashSecret(token)}, ${userId}, ${addMilliseconds(now, SESSION_LIFETIME_MS)})`);
  return token;
}

/** Restarts the session's lifetime, writing at most once a day. */
export async function renewSession(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await database.execute(sql`
    UPDATE sessions SET expires_at = ${expiresAt}
    WHERE token_hash = ${tokenHash} AND expires_at < ${addMilliseconds(expiresAt, -DAY_MS)}`);
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}
