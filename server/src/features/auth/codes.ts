import { randomInt } from "node:crypto";
import sql from "sql-template-tag";
import { addMilliseconds, MINUTE_MS } from "../../clock.ts";
import type { UiLanguage } from "../../constants.ts";
import { hashSecret } from "../../http/authentication.ts";
import { ApiError } from "../../http/errors.ts";
import { consumeRateLimit, refundRateLimit, type RateLimit } from "../../http/rateLimits.ts";
import type { Services } from "../../services.ts";
import { createCodeMail } from "./codeMail.ts";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_EMAIL: RateLimit = { name: "codesPerEmail", maxCount: 5, windowSeconds: 15 * 60 };
// Bounds guessing across codes, since each new code has five attempts of its own.
const FAILURES_PER_EMAIL: RateLimit = {
  name: "failuresPerEmail",
  maxCount: 20,
  windowSeconds: 6 * 60 * 60,
};

function hashCode(email: string, code: string): Buffer {
  return hashSecret(`${email} ${code}`);
}

/** Mails a new code, which replaces the previous one once the mail server has accepted it. */
export async function sendCode(
  services: Services,
  email: string,
  language: UiLanguage,
): Promise<void> {
  const { database, clock, mailer } = services;
  await consumeRateLimit(services, CODES_PER_EMAIL, email);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  try {
    await mailer.sendMail(createCodeMail(email, code, language));
  } catch (error) {
    await refundRateLimit(services, CODES_PER_EMAIL, email);
    throw error;
  }
  await database.execute(sql`
    INSERT INTO sign_in_codes (email, code_hash, language, expires_at)
    VALUES (${email}, ${hashCode(email, code)}, ${language},
      ${addMilliseconds(clock.getNow(), CODE_LIFETIME_MS)})
    ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, attempt_count = 0,
      language = excluded.language, expires_at = excluded.expires_at`);
}

/** Uses up the code, and returns the language in which it was requested. */
export async function redeemCode(
  services: Services,
  email: string,
  code: string,
): Promise<UiLanguage> {
  const { database, clock } = services;
  // Counting the attempt first keeps concurrent guesses within MAX_ATTEMPT_COUNT.
  const attempt = await database.queryRow<{ attemptCount: number }>(sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND expires_at > ${clock.getNow()} AND attempt_count < ${MAX_ATTEMPT_COUNT}
    RETURNING attempt_count AS "attemptCount"`);
  if (!attempt) throw new ApiError("code_expired", "no usable code exists; request a new one");

  await consumeRateLimit(services, FAILURES_PER_EMAIL, email);
  const redeemedCode = await database.queryRow<{ language: UiLanguage }>(sql`
    DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${hashCode(email, code)}
    RETURNING language`);
  if (!redeemedCode) {
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - attempt.attemptCount;
    throw new ApiError("code_invalid", "code does not match", { remainingAttemptCount });
  }
  await refundRateLimit(services, FAILURES_PER_EMAIL, email);
  return redeemedCode.language;
}
