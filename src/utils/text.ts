// Normalization and counts must equal the server's; both test suites read one fixture file.
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

import type { Range } from "@/constants";

// C0 and C1 controls (PostgreSQL rejects NUL), bidi embeddings, overrides and isolates, the
// zero-width space, the byte-order mark and unpaired surrogates. Whitespace controls are kept.
const FORBIDDEN_CHARACTERS =
  /(?![\t\n\v\f\r\u0085])[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;
const WHITESPACE = /[\s\u0085]+/g;
// Letters, numbers, punctuation and symbols, except Hangul fillers and the blank Braille cell.
const VISIBLE_CHARACTER = /(?![\u115F\u1160\u2800\u3164\uFFA0])[\p{L}\p{N}\p{P}\p{S}]/u;

/** Returns `text` as one trimmed line, or "" when it has no visible character. */
export function normalizeLine(text: string): string {
  const line = text.replace(FORBIDDEN_CHARACTERS, "").replace(WHITESPACE, " ").trim();
  return VISIBLE_CHARACTER.test(line) ? line : "";
}

/** Returns `text` as normalized paragraphs separated by one blank line. */
export function normalizeParagraphs(text: string): string {
  return text.split(LINE_BREAKS).map(normalizeLine).filter(Boolean).join("\n\n");
}

/** Counts whitespace-separated tokens. */
export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export type TextFormat = "line" | "paragraphs";

/** Counts the graphemes that the server stores for `text` in a field of the given `format`. */
export function countCharacters(text: string, format: TextFormat = "line"): number {
  return countGraphemes(format === "line" ? normalizeLine(text) : normalizeParagraphs(text));
}

export function isLengthValid(text: string, limits: Range, format: TextFormat = "line"): boolean {
  const characterCount = countCharacters(text, format);
  return characterCount >= limits.min && characterCount <= limits.max;
}

/** Returns the first visible grapheme of `name` in uppercase, or "" when it has none. */
export function getInitial(name: string): string {
  const graphemes = [...splitGraphemes(name)];
  return graphemes.find((grapheme) => VISIBLE_CHARACTER.test(grapheme))?.toUpperCase() ?? "";
}
