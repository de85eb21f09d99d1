export interface Recognizer {
  /** ISO 639-1 codes. */
  languages: string[];
  /** Returns the phrases of a 16 kHz mono WAV file, in spoken order. */
  recognizePhrases(wavPath: string, language: string, signal: AbortSignal): Promise<string[]>;
}
