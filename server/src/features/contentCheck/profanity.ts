import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import type { RuleId } from "../../constants.ts";
import { getSourceText, type TokenizedText } from "./tokenizer.ts";
import type { Violation } from "./violation.ts";

// The entries of obscenity's English list that have no ordinary meaning. The others (sex, rape,
// penis, tit, dyke, chink, Dick, bastard…) occur in biology, history and names.
const RULE_BY_WORD = new Map<string, RuleId>([
  ...mapWordsToRule("hate", "abeed africoon arabush boonga chingchong fag kike nigger tranny"),
  ...mapWordsToRule("harassment", "bitch cuck cunt fuck slut twat wank whore"),
  ...mapWordsToRule("sexual", "blowjob buttplug deepthroat dildo doggystyle gangbang handjob jizz"),
]);
// What may surround a match inside a word. Anything else is another word: Scunthorpe, Fagan.
const ALLOWED_PREFIX = /^(?:mother|mutha|dumb|sand|cluster)?$/;
const ALLOWED_SUFFIX = /^(?:c?k)?(?:e?s|z|e?d|e?rs?|ing?|t?y|g?[oi]ts?|head|face|tard|wit)?$/;
// Names and ordinary words that have the shape of a listed word with a suffix.
const INNOCENT_WORD = /^(?:fag(?:in|ers?|ots?)|fu|fk|fick)$/;

function mapWordsToRule(ruleId: RuleId, words: string): [string, RuleId][] {
  return words.split(" ").map((word) => [word, ruleId]);
}

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf((phrase) => !RULE_BY_WORD.has(phrase.metadata?.originalWord ?? ""));
const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

/** Finds an English slur or obscenity that makes up a whole word of `text`. */
export function findProfanity(text: TokenizedText): Violation | null {
  // The trailing space ends the last word.
  const normalized = `${text.normalized} `;
  for (const match of matcher.getAllMatches(normalized, true)) {
    const start = normalized.lastIndexOf(" ", match.startIndex) + 1;
    const end = normalized.indexOf(" ", match.endIndex);
    const isWholeWord =
      ALLOWED_PREFIX.test(normalized.slice(start, match.startIndex)) &&
      ALLOWED_SUFFIX.test(normalized.slice(match.endIndex + 1, end)) &&
      !INNOCENT_WORD.test(normalized.slice(start, end));
    const word = dataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord;
    const ruleId = RULE_BY_WORD.get(word ?? "");
    if (isWholeWord && ruleId) return { ruleId, matchedText: getSourceText(text, start, end) };
  }
  return null;
}
