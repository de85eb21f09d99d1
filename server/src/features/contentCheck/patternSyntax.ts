import type { RuleId } from "../../constants.ts";
import { foldFinalLetters } from "./tokenizer.ts";

/**
 * Regular expression sources over normalized text: lowercase words separated by single spaces,
 * with "." as the word between sentences. A source matches whole words. Every quantifier that
 * spans words must be bounded, which keeps matching linear in the length of the text.
 */
export type RulePatterns = Partial<Record<RuleId, string[]>>;

export interface LanguagePatterns {
  /** Violations in any context. */
  unconditional: RulePatterns;
  /** Violations unless `reportedSpeech` precedes them in the sentence. */
  quotable: RulePatterns;
  /** Violations in a display name or a bio only. */
  profile: RulePatterns;
  /** Words that attribute or deny the rest of a sentence. */
  reportedSpeech: string;
}

/** Joins a comma-separated list of sources into one alternation. */
export function matchAny(list: string): string {
  const sources = list.split(/,\s/).map((source) => source.trim());
  return `(?:${sources.join("|")})`;
}

/** Matches a space, then up to `maxWordCount` words of the same sentence. */
export function skipWords(maxWordCount: number): string {
  return ` (?:[^ .]+ ){0,${maxWordCount}}`;
}

/** Compiles `sources` into one expression that matches whole words. */
export function compileWordPattern(sources: string[], flags = ""): RegExp {
  return new RegExp(`(?<![^ ])(?:${foldFinalLetters(sources.join("|"))})(?![^ ])`, flags);
}
