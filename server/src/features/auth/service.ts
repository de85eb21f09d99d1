import sql from "sql-template-tag";
import type { UiLanguage } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import type { Services } from "../../services.ts";
import { purgeExpiredAccount } from "../account/deletion.ts";
import { getMe } from "../me/queries.ts";
import { moveGuestReadings } from "../readEvents/readers.ts";
import type { Session } from "./schemas.ts";
import { createSession } from "./sessions.ts";

/** An email address whose ownership the user has proved. */
interface Identity {
  email: string;
  googleSubject?: string;
  language?: UiLanguage;
}

interface Account {
  id: string;
  isNewAccount: boolean;
}

/** A Google subject stays with its account even when the Google email changes. */
async function findOrCreateAccount(
  transaction: Queryable,
  { email, googleSubject, language = "en" }: Identity,
  now: Date,
): Promise<Account> {
  // The purge job may not have reached an account that can no longer be restored.
  await purgeExpiredAccount(transaction, now, sql`google_subject = ${googleSubject}`);
  await purgeExpiredAccount(transaction, now, sql`email = ${email}`);

  const linkedAccount = await transaction.queryRow<Account>(sql`
    SELECT id, false AS "isNewAccount" FROM users WHERE google_subject = ${googleSubject}`);
  if (linkedAccount) return linkedAccount;

  // xmax is 0 for an inserted row and non-zero for an updated one.
  return transaction.queryRequiredRow(sql`
    INSERT INTO users (email, google_subject, ui_language, created_at)
    VALUES (${email}, ${googleSubject}, ${language}, ${now})
    ON CONFLICT (email) DO UPDATE
      SET google_subject = coalesce(excluded.google_subject, users.google_subject)
    RETURNING id, xmax = 0 AS "isNewAccount"`);
}

export function signIn(
  { database, clock }: Services,
  identity: Identity,
  deviceId: string | null,
): Promise<Session> {
  const now = clock.getNow();
  return database.runTransaction(async (transaction) => {
    const { id, isNewAccount } = await findOrCreateAccount(transaction, identity, now);
    if (isNewAccount && deviceId) await moveGuestReadings(transaction, deviceId, id);
    const token = await createSession(transaction, id, now);
    return { token, user: await getMe(transaction, id), isNewAccount };
  });
}
