import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { createAccountDeletedError } from "../../http/authentication.ts";
import type { Me, MeUpdate } from "./schemas.ts";

/** Days after deletion in which an account can be restored. */
export const RESTORE_PERIOD_DAYS = 7;

const meColumns = sql`
  id, email, display_name AS "displayName", bio, ui_language AS "uiLanguage", topics,
  translations_on AS "translationsOn", role, suspension_rule_id AS "suspensionRuleId",
  deleted_at + make_interval(days => ${RESTORE_PERIOD_DAYS}) AS "restorableUntil",
  created_at AS "createdAt"`;

export function getMe(database: Queryable, userId: string): Promise<Me> {
  return database.queryRequiredRow(sql`SELECT ${meColumns} FROM users WHERE id = ${userId}`);
}

/**
 * Selects the user's row unless the account is deleted. The lock makes a deletion wait for the
 * caller's write, so that it erases that too.
 */
export function lockActiveUser(userId: string): Sql {
  return sql`SELECT FROM users WHERE id = ${userId} AND deleted_at IS NULL FOR SHARE`;
}

export async function updateMe(database: Queryable, userId: string, update: MeUpdate): Promise<Me> {
  const me = await database.queryRow<Me>(sql`
    UPDATE users SET
      display_name = coalesce(${update.displayName}, display_name),
      bio = coalesce(${update.bio}, bio),
      ui_language = coalesce(${update.uiLanguage}, ui_language),
      topics = coalesce(${update.topics}, topics),
      translations_on = coalesce(${update.translationsOn}, translations_on)
    WHERE id = ${userId} AND deleted_at IS NULL
    RETURNING ${meColumns}`);
  if (!me) throw createAccountDeletedError();
  return me;
}

/** Returns undefined when the restore period has ended. */
export function restoreMe(database: Queryable, userId: string, now: Date): Promise<Me | undefined> {
  return database.queryRow(sql`
    UPDATE users SET deleted_at = NULL
    WHERE id = ${userId} AND (deleted_at IS NULL
      OR deleted_at + make_interval(days => ${RESTORE_PERIOD_DAYS}) > ${now})
    RETURNING ${meColumns}`);
}

/** Yields a user's `Author` object. */
export function selectAuthor(userId: Sql): Sql {
  return sql`(SELECT json_build_object('id', author.id, 'displayName', coalesce(author.display_name, ''))
    FROM users author WHERE author.id = ${userId})`;
}
