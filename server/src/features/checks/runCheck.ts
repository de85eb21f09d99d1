import type { Logger } from "pino";
import type { Violation } from "../contentCheck/contentCheck.ts";

/** A flag for a moderator that names no suspected rule. */
export const UNSPECIFIED_VIOLATION: Violation = { ruleId: null, matchedText: null };

/** Runs `check`. It is deterministic, so a failure would repeat: the item is flagged at once. */
export function runCheck(logger: Logger, check: () => Violation | null): Violation | null {
  try {
    return check();
  } catch (err) {
    logger.error({ err }, "content check failed");
    return UNSPECIFIED_VIOLATION;
  }
}
