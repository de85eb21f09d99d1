import { normalizeLine, normalizeParagraphs } from "../../text/normalization.ts";
import { apertiumEngine } from "./apertiumEngine.ts";
import { createLibreTranslateEngine } from "./libreTranslateEngine.ts";
import type { LanguagePair } from "./translationEngine.ts";

export interface Translator {
  /** Empty when no engine is installed. Rejects when the configured server fails. */
  getLanguagePairs(): Promise<LanguagePair[]>;
  /**
   * Returns one translation per text, with the same paragraph breaks; an empty text stays empty.
   * Rejects unless every paragraph has a non-empty translation.
   */
  translateTexts(
    texts: string[],
    source: string,
    target: string,
    signal?: AbortSignal,
  ): Promise<string[]>;
}

const TRANSLATION_TIMEOUT_MS = 2 * 60_000;
const PARAGRAPH_SEPARATOR = "\n\n";

/** Uses the LibreTranslate protocol when `translationUrl` is set, otherwise Apertium. */
export function createTranslator(
  translationUrl: string | undefined,
  timeoutMs: number = TRANSLATION_TIMEOUT_MS,
): Translator {
  const engine = translationUrl ? createLibreTranslateEngine(translationUrl) : apertiumEngine;

  return {
    getLanguagePairs: () => engine.getLanguagePairs(),
    async translateTexts(texts, source, target, abortSignal) {
      const paragraphsByText = texts.map(splitParagraphs);
      const paragraphs = paragraphsByText.flat();
      if (paragraphs.length === 0) return texts.map(() => "");

      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const signal = abortSignal ? AbortSignal.any([abortSignal, timeoutSignal]) : timeoutSignal;
      const output = await engine.translateParagraphs(paragraphs, { source, target }, signal);
      const translations = output.map(normalizeLine);
      assertComplete(translations, paragraphs.length);
      return paragraphsByText.map(({ length }) =>
        translations.splice(0, length).join(PARAGRAPH_SEPARATOR),
      );
    },
  };
}

function splitParagraphs(text: string): string[] {
  return normalizeParagraphs(text).split(PARAGRAPH_SEPARATOR).filter(Boolean);
}

function assertComplete(translations: string[], expectedCount: number): void {
  if (translations.length !== expectedCount) {
    throw new Error(`expected ${expectedCount} translations, received ${translations.length}`);
  }
  const emptyIndex = translations.indexOf("");
  if (emptyIndex !== -1) throw new Error(`translation at index ${emptyIndex} is empty`);
}
