import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import type { RuleId } from "../../constants.ts";
import type { Token } from "./tokenizer.ts";
import type { Violation } from "./violation.ts";

// The entries of obscenity's English list that have no ordinary meaning. The others (sex, rape,
// penis, tit, dyke, chink, Dick, bastard…) occur in biology, history and names.
const RULE_BY_WORD = new Map<string, RuleId>([
  ...mapWordsToRule("hate", "abeed africoon arabush boonga chingchong fag kike nigger tranny"),
  ...mapWordsToRule("harassment", "bitch cuck cunt fuck slut twat wank whore"),
  ...mapWordsToRule("sexual", "blowjob buttplug deepthroat dildo doggystyle gangbang handjob jizz"),
]);
// What may surround a match inside a word. Anything else is another word: Scunthorpe, Fagin.
const ALLOWED_PREFIX = /^(?:mother|mutha|dumb|sand|cluster)?$/;
const ALLOWED_SUFFIX = /^(?:c?k)?(?:e?s|z|e?d|e?rs?|ing?|t?y|g?[oi]ts?|head|face|tard|wit)?$/;

function mapWordsToRule(ruleId: RuleId, words: string): [string, RuleId][] {
  return words.split(" ").map((word) => [word, ruleId]);
}

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf((phrase) => !RULE_BY_WORD.has(phrase.metadata?.originalWord ?? ""));
const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

/** Finds an English slur or obscenity that makes up a whole word of `text`. */
export function findProfanity(text: string, tokens: Token[]): Violation | null {
  const words = tokens.map((token) => token.value).join(" ");
  for (const match of matcher.getAllMatches(words, true)) {
    const precedingWords = words.slice(0, match.startIndex).split(" ");
    const suffix = words.slice(match.endIndex + 1).split(" ", 1)[0] ?? "";
    if (!ALLOWED_PREFIX.test(precedingWords.at(-1) ?? "") || !ALLOWED_SUFFIX.test(suffix)) continue;
    const word = dataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord;
    const ruleId = RULE_BY_WORD.get(word ?? "");
    const token = tokens[precedingWords.length - 1];
    if (ruleId && token) return { ruleId, matchedText: text.slice(token.start, token.end) };
  }
  return null;
}
