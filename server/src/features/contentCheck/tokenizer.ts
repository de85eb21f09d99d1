interface Token {
  /** The normalized word, or `SENTENCE_END`. */
  value: string;
  /** UTF-16 offsets in the source text; `end` is exclusive. */
  start: number;
  end: number;
}

export interface TokenizedText {
  source: string;
  tokens: Token[];
  /** The token values, separated by single spaces. */
  normalized: string;
}

export const SENTENCE_END = ".";

// A word may contain apostrophes, Hebrew abbreviation marks and the symbols that mask letters.
const WORD_OR_SENTENCE_END =
  /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*(?:(?:['’"׳״@$]|\*{1,3}|(?<=\p{Ll})!(?=\p{Ll}))[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*)*|([.!?;\n]+)/gu;
const PLAIN_WORD = /^[a-zא-ת]+$/;
// NFKD can produce spaces and periods, which a token value must not contain.
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}"״׳ .]|(?<=[א-ת])['’]/gu;
const ELONGATION = /(\p{L})\1{2,}/gu;
const HEBREW_FINAL_LETTER = /[ךםןףץ]/g;
// Digits, symbols, and Cyrillic and Greek homoglyphs, in the order of LOOKALIKE_LETTERS. They are
// replaced only between Latin letters, so that "b12" and "1st" keep their digits.
const LOOKALIKES = "013@$!аеорсухіο";
const LOOKALIKE = new RegExp(`(?<=[a-z])[${LOOKALIKES}](?=[a-z])`, "g");
const LOOKALIKE_LETTERS = "oieasiaeopcyxio";
const MIN_SPELLED_WORD_LENGTH = 4;

/** Replaces Hebrew final letters with their regular forms, so that a stem matches its plural. */
export function foldFinalLetters(text: string): string {
  // Unicode encodes each final letter directly before its regular form.
  return text.replace(HEBREW_FINAL_LETTER, (letter) =>
    String.fromCharCode(letter.charCodeAt(0) + 1),
  );
}

function normalizeWord(word: string): string {
  let value = word.toLowerCase();
  if (!PLAIN_WORD.test(value)) {
    value = value
      .normalize("NFKD")
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, "")
      .replaceAll("’", "'")
      .replace(LOOKALIKE, (character) => LOOKALIKE_LETTERS.charAt(LOOKALIKES.indexOf(character)));
  }
  // "killll" and "stuuupid": l, o and s are usually double in the intended word.
  return foldFinalLetters(value).replace(ELONGATION, (_run, letter: string) =>
    "los".includes(letter) ? letter + letter : letter,
  );
}

function countSpelledLetters(tokens: Token[], firstIndex: number): number {
  let letterCount = 0;
  for (let token = tokens[firstIndex]; token; token = tokens[firstIndex + letterCount]) {
    if (token.value.length !== 1 || !PLAIN_WORD.test(token.value)) break;
    letterCount += 1;
  }
  return letterCount;
}

/** Joins runs of single letters, such as "i d i o t", into one token. */
function joinSpelledWords(tokens: Token[]): Token[] {
  const joinedTokens: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const letterCount = countSpelledLetters(tokens, index);
    if (letterCount < MIN_SPELLED_WORD_LENGTH) {
      joinedTokens.push(token);
      return;
    }
    nextIndex = index + letterCount;
    const letters = tokens.slice(index, nextIndex);
    const value = letters.map((letter) => letter.value).join("");
    joinedTokens.push({ value, start: token.start, end: letters.at(-1)?.end ?? token.end });
  });
  return joinedTokens;
}

function createTokenizedText(source: string, tokens: Token[]): TokenizedText {
  return { source, tokens, normalized: tokens.map((token) => token.value).join(" ") };
}

/** Splits `text` into lowercase words without accents, niqqud or simple obfuscation. */
export function tokenizeText(text: string): TokenizedText {
  const tokens: Token[] = [];
  for (const match of text.matchAll(WORD_OR_SENTENCE_END)) {
    const start = match.index;
    const end = start + match[0].length;
    if (match[1] === undefined) {
      tokens.push({ value: normalizeWord(match[0]), start, end });
    } else if (match[0] !== "." || text[end] === " ") {
      // A period with no space after it is part of a number, a domain or "i.d.i.o.t".
      tokens.push({ value: SENTENCE_END, start, end });
    }
  }
  return createTokenizedText(text, joinSpelledWords(tokens));
}

/** Returns the sentences of `text` that have at least one word. */
export function splitSentences(text: TokenizedText): TokenizedText[] {
  const sentences: Token[][] = [[]];
  for (const token of text.tokens) {
    if (token.value === SENTENCE_END) sentences.push([]);
    else sentences.at(-1)?.push(token);
  }
  return sentences
    .filter((tokens) => tokens.length > 0)
    .map((tokens) => createTokenizedText(text.source, tokens));
}

/** Returns the source of the tokens that `text.normalized.slice(start, end)` overlaps. */
export function getSourceText(
  text: TokenizedText,
  start = 0,
  end = text.normalized.length,
): string {
  const getTokenAt = (offset: number): Token | undefined =>
    text.tokens[text.normalized.slice(0, offset).split(" ").length - 1];
  return text.source.slice(getTokenAt(start)?.start, getTokenAt(end - 1)?.end);
}
