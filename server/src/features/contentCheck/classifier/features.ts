import type { UiLanguage } from "../../../constants.ts";
import { ENGLISH_WORD_CLASSES } from "../en/vocabulary.ts";
import { HEBREW_WORD_CLASSES } from "../he/vocabulary.ts";
import { compileWordPattern } from "../patternSyntax.ts";
import { SENTENCE_END, type TokenizedText } from "../tokenizer.ts";

/**
 * Groups of distinct feature hashes. Each group is scaled to unit length, so that the many
 * character n-grams do not outweigh the few words. Any change here requires retraining.
 */
export type Features = number[][];

interface WordClass {
  hash: number;
  pattern: RegExp;
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const CHARACTER_NGRAM_LENGTHS = { min: 3, max: 5 };
// Seeds that keep a word, a character n-gram and a word class with equal spelling apart.
const WORD_SEED = extendHash(FNV_OFFSET_BASIS, 1);
const NGRAM_SEED = extendHash(FNV_OFFSET_BASIS, 2);
const CLASS_SEED = extendHash(FNV_OFFSET_BASIS, 3);
const GROUP_CLASS_HASH = hashString(CLASS_SEED, "group");

/** One FNV-1a step, followed by a shift that mixes the high bits into the low ones. */
function extendHash(hash: number, value: number): number {
  const product = Math.imul(hash ^ value, FNV_PRIME);
  return (product ^ (product >>> 15)) & 0x3fffffff;
}

function hashString(seed: number, text: string): number {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) {
    hash = extendHash(hash, text.charCodeAt(index));
  }
  return hash;
}

function hashPair(firstHash: number, secondHash: number): number {
  return extendHash(extendHash(firstHash, 0), secondHash);
}

function compileWordClasses(sources: Record<string, string>): WordClass[] {
  return Object.entries(sources).map(([name, source]) => ({
    hash: hashString(CLASS_SEED, name),
    pattern: compileWordPattern([`^(?:${source})`]),
  }));
}

const WORD_CLASSES: Record<UiLanguage, WordClass[]> = {
  en: compileWordClasses(ENGLISH_WORD_CLASSES),
  he: compileWordClasses(HEBREW_WORD_CLASSES),
};

function addCharacterNgrams(features: Set<number>, word: string): void {
  const paddedWord = ` ${word} `;
  for (let start = 0; start < paddedWord.length; start += 1) {
    const end = Math.min(paddedWord.length, start + CHARACTER_NGRAM_LENGTHS.max);
    let hash = NGRAM_SEED;
    for (let index = start; index < end; index += 1) {
      hash = extendHash(hash, paddedWord.charCodeAt(index));
      if (index - start + 1 >= CHARACTER_NGRAM_LENGTHS.min) features.add(hash);
    }
  }
}

/**
 * Hashes each word, its character n-grams, its word class, its bigram with the previous word, and
 * the pairs of word classes in its sentence. A bigram names a classified word by its class, so
 * what is learned about one group or insult applies to the others.
 */
export function extractFeatures(text: TokenizedText, language: UiLanguage): Features {
  const wordFeatures = new Set<number>();
  const ngramFeatures = new Set<number>();
  const classFeatures = new Set<number>();
  const sentenceClassHashes = new Set<number>();
  let previousHash = WORD_SEED;
  for (const { value: word } of text.tokens) {
    if (word === SENTENCE_END) {
      sentenceClassHashes.clear();
      previousHash = WORD_SEED;
      continue;
    }
    const wordHash = hashString(WORD_SEED, word);
    const classHash = WORD_CLASSES[language].find(({ pattern }) => pattern.test(word))?.hash;
    wordFeatures.add(hashPair(previousHash, classHash ?? wordHash));
    // Naming one group rather than another must not change the score.
    if (classHash !== GROUP_CLASS_HASH) {
      wordFeatures.add(wordHash);
      addCharacterNgrams(ngramFeatures, word);
    }
    previousHash = classHash ?? wordHash;
    if (classHash === undefined) continue;
    classFeatures.add(classHash);
    for (const earlierHash of sentenceClassHashes) {
      classFeatures.add(hashPair(CLASS_SEED, hashPair(earlierHash, classHash)));
    }
    sentenceClassHashes.add(classHash);
  }
  return [[...wordFeatures], [...ngramFeatures], [...classFeatures]];
}
