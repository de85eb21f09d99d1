import type { RuleId } from "../../constants.ts";

export interface Violation {
  /** Null only for text in a script that the check cannot read. */
  ruleId: RuleId | null;
  /** An exact substring of the input, or null when no single span caused the result. */
  matchedText: string | null;
}
