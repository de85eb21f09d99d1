import type { Violation } from "../contentCheck/contentCheck.ts";

const MAX_ATTEMPT_COUNT = 3;

/** A flag for a moderator that names no suspected rule. */
export const UNSPECIFIED_VIOLATION: Violation = { ruleId: null, matchedText: null };

/** Runs `check`. An error is rethrown for a retry, and on the last attempt flags the item. */
export function runCheck(check: () => Violation | null, attemptNumber: number): Violation | null {
  try {
    return check();
  } catch (error) {
    if (attemptNumber < MAX_ATTEMPT_COUNT) throw error;
    return UNSPECIFIED_VIOLATION;
  }
}
