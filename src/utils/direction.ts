export type Direction = "ltr" | "rtl";

// "iw" is the legacy code for Hebrew that Android still reports.
const RTL_LANGUAGES = new Set(["he", "iw", "ar", "fa", "ur", "yi"]);
// The Hebrew, Arabic, Syriac and Thaana blocks and their presentation forms.
const RTL_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const WORD = /\p{L}[\p{L}\p{M}]*/gu;
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const ISOLATED_RUN = /[\u2066\u2067][^\u2069]*\u2069/g;

const DIRECTION_MARKS = { ltr: "\u200E", rtl: "\u200F" };
const ISOLATE_INITIATORS = { ltr: "\u2066", rtl: "\u2067" };
const ISOLATE_TERMINATOR = "\u2069";

function getWordDirections(text: string): Direction[] {
  return (text.match(WORD) ?? []).map((word) =>
    RTL_CHARACTER.test(word.charAt(0)) ? "rtl" : "ltr",
  );
}

function getMajorityDirection(text: string): Direction | undefined {
  const directions = getWordDirections(text);
  const rtlCount = directions.filter((direction) => direction === "rtl").length;
  const ltrCount = directions.length - rtlCount;
  if (rtlCount === ltrCount) return directions[0];
  return rtlCount > ltrCount ? "rtl" : "ltr";
}

/** Returns the direction of a language tag such as "he" or "en-US". */
export function getLanguageDirection(language: string): Direction {
  return RTL_LANGUAGES.has(language.toLowerCase().replace(/[-_].*/, "")) ? "rtl" : "ltr";
}

/**
 * Returns the direction of most words in `text`, or undefined when it has no letter. Isolated runs
 * are not counted, so an interpolated title does not reverse the sentence around it.
 */
export function getTextDirection(text: string): Direction | undefined {
  return getMajorityDirection(text.replace(ISOLATED_RUN, " ")) ?? getMajorityDirection(text);
}

/** Wraps `text` in a bidi isolate when it could reorder a sentence of `sentenceDirection`. */
export function isolateText(text: string, sentenceDirection: Direction): string {
  const plainText = text.replace(BIDI_CONTROLS, "");
  if (getWordDirections(plainText).every((direction) => direction === sentenceDirection)) {
    return plainText;
  }
  const direction = getMajorityDirection(plainText) ?? sentenceDirection;
  return ISOLATE_INITIATORS[direction] + plainText + ISOLATE_TERMINATOR;
}

/**
 * Returns the LRM or RLM that gives `paragraph` the base `direction`, or "" when its first letter
 * already does. Android ignores `writingDirection` and uses the first strong character.
 */
export function getDirectionMark(paragraph: string, direction: Direction): string {
  const firstDirection = getWordDirections(paragraph)[0] ?? "ltr";
  return firstDirection === direction ? "" : DIRECTION_MARKS[direction];
}

/** Prefixes each paragraph of `text` with its `getDirectionMark`. */
export function addDirectionMarks(text: string, direction: Direction): string {
  return text.replace(/^.+$/gm, (paragraph) => getDirectionMark(paragraph, direction) + paragraph);
}
