import { UI_LANGUAGES, type UiLanguage } from "../../constants.ts";

const LETTERS_BY_LANGUAGE: Record<UiLanguage, RegExp> = { en: /[a-z]+/g, he: /[א-ת]+/g };
const READABLE_LETTERS = /[\p{Script=Latin}\p{Script=Hebrew}]+/gu;
const UNREADABLE_LETTERS = /[^\P{L}\p{Script=Latin}\p{Script=Hebrew}\p{Script=Common}]+/gu;
// Below this count the letters are symbols, as in "π" or "¯\_(ツ)_/¯".
const MIN_UNREADABLE_LETTER_COUNT = 2;

function countLetters(text: string, letters: RegExp): number {
  return text.match(letters)?.join("").length ?? 0;
}

/** Returns the languages whose letters occur in `normalizedText`, most frequent first. */
export function detectLanguages(normalizedText: string): UiLanguage[] {
  return UI_LANGUAGES.map((language) => ({
    language,
    letterCount: countLetters(normalizedText, LETTERS_BY_LANGUAGE[language]),
  }))
    .filter(({ letterCount }) => letterCount > 0)
    .sort((first, second) => second.letterCount - first.letterCount)
    .map(({ language }) => language);
}

/** Returns true when most letters of `text` are neither Latin nor Hebrew. */
export function isUnreadableScript(text: string): boolean {
  const unreadableCount = countLetters(text, UNREADABLE_LETTERS);
  return (
    unreadableCount >= MIN_UNREADABLE_LETTER_COUNT &&
    unreadableCount > countLetters(text, READABLE_LETTERS)
  );
}
