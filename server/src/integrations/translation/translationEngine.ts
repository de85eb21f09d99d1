/** ISO 639-1 codes. */
export interface LanguagePair {
  source: string;
  target: string;
}

export interface TranslationEngine {
  getLanguagePairs(): Promise<LanguagePair[]>;
  /** Translates non-empty single-line paragraphs. The caller validates the output. */
  translateParagraphs(
    paragraphs: string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<string[]>;
}
