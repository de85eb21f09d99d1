import type { RuleId, UiLanguage } from "../../../constants.ts";
import { detectLanguages } from "../script.ts";
import { getSourceText, splitSentences, type TokenizedText } from "../tokenizer.ts";
import type { Violation } from "../violation.ts";
import { extractFeatures, type Features } from "./features.ts";
import { scoreFeatures } from "./linearModel.ts";
import { readModels, type LanguageModels } from "./modelFile.ts";

interface Passage {
  text: TokenizedText;
  language: UiLanguage;
  features: Features;
}

const MODELS: Record<UiLanguage, LanguageModels> = { en: readModels("en"), he: readModels("he") };

/**
 * Log-odds above which text is flagged; docs/content-check.md says how to set them. Each sentence
 * of a long text is another chance of a false flag, so sentences have stricter thresholds.
 */
const THRESHOLDS = {
  post: { en: 0.5, he: -1.2 },
  postSentence: { en: 2, he: 2 },
  profile: { en: 2, he: 2 },
  articleMean: { en: 0.5, he: 0 },
  articleSentence: { en: 4, he: 4 },
  offTopicMean: { en: -1.6, he: -2.4 },
} satisfies Record<string, Record<UiLanguage, number>>;
// Divided by the token count and added to each threshold: scores of a few words are noisy.
const SHORT_TEXT_PENALTY = 2;
// Shorter profile text is a name, about which the models know nothing.
const MIN_BIO_TOKEN_COUNT = 5;

type ThresholdName = keyof typeof THRESHOLDS;

/** Returns no passage for text with no English or Hebrew letter, such as emoji or a number. */
function createPassages(texts: TokenizedText[]): Passage[] {
  return texts.flatMap((text) => {
    const [language] = detectLanguages(text.normalized);
    return language ? [{ text, language, features: extractFeatures(text, language) }] : [];
  });
}

/** Returns by how much the passage's score exceeds the threshold; negative when it does not. */
function getMargin({ text, language, features }: Passage, thresholdName: ThresholdName): number {
  const modelName = thresholdName === "offTopicMean" ? "offTopic" : "violation";
  const threshold = THRESHOLDS[thresholdName][language] + SHORT_TEXT_PENALTY / text.tokens.length;
  return scoreFeatures(MODELS[language][modelName], features) - threshold;
}

/** Tests the mean score of `passages`, weighted by their length. */
function exceedsOnAverage(passages: Passage[], thresholdName: ThresholdName): boolean {
  const weightedMargins = passages.map(
    (passage) => getMargin(passage, thresholdName) * passage.text.tokens.length,
  );
  return weightedMargins.reduce((sum, margin) => sum + margin, 0) > 0;
}

function predictRule({ language, features }: Passage): RuleId {
  const ruleScores = MODELS[language].rules
    .map(({ ruleId, model }) => ({ ruleId, score: scoreFeatures(model, features) }))
    .sort((first, second) => second.score - first.score);
  // Weights trained on rows with no `rule` have no rule models.
  return ruleScores[0]?.ruleId ?? "harassment";
}

function classifyWholeText(text: TokenizedText, thresholdName: ThresholdName): Violation | null {
  const [passage] = createPassages([text]);
  if (!passage || getMargin(passage, thresholdName) <= 0) return null;
  return { ruleId: predictRule(passage), matchedText: null };
}

function classifySentences(sentences: Passage[], thresholdName: ThresholdName): Violation | null {
  const sentence = sentences.find((passage) => getMargin(passage, thresholdName) > 0);
  if (!sentence) return null;
  return { ruleId: predictRule(sentence), matchedText: getSourceText(sentence.text) };
}

export function classifyPost(text: TokenizedText): Violation | null {
  const violation = classifyWholeText(text, "post");
  if (violation) return violation;
  const sentences = splitSentences(text);
  return sentences.length > 1 ? classifySentences(createPassages(sentences), "postSentence") : null;
}

export function classifyProfileText(text: TokenizedText): Violation | null {
  return text.tokens.length < MIN_BIO_TOKEN_COUNT ? null : classifyWholeText(text, "profile");
}

export function classifyArticle(text: TokenizedText): Violation | null {
  const sentences = createPassages(splitSentences(text));
  if (exceedsOnAverage(sentences, "offTopicMean")) return { ruleId: "offTopic", matchedText: null };
  const isAbusiveOverall = exceedsOnAverage(sentences, "articleMean");
  return classifySentences(sentences, isAbusiveOverall ? "articleMean" : "articleSentence");
}
