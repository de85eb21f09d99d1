import type { UiLanguage } from "../../constants.ts";
import { classifyArticle, classifyPost, classifyProfileText } from "./classifier/classifier.ts";
import { findContactDetails } from "./contactDetails.ts";
import { findContentPattern, findProfilePattern } from "./patternMatcher.ts";
import { findProfanity } from "./profanity.ts";
import { detectLanguages, isUnreadableScript } from "./script.ts";
import { tokenizeText, type TokenizedText } from "./tokenizer.ts";
import type { Violation } from "./violation.ts";

export type { Violation };

export interface ContentCheck {
  /** Checks an insight or a reply. */
  checkPost(text: string): Violation | null;
  /** Checks the title, teaser, sections, captions and takeaway of an article or a translation. */
  checkArticle(texts: string[]): Violation | null;
  /** Checks a display name or a bio, in any script. */
  checkProfileText(text: string): Violation | null;
}

function findPatternInAnyLanguage(
  text: TokenizedText,
  findPattern: (text: TokenizedText, language: UiLanguage) => Violation | null,
): Violation | null {
  for (const language of detectLanguages(text.normalized)) {
    const violation = findPattern(text, language);
    if (violation) return violation;
  }
  return null;
}

/** Runs the exact detectors, which name a rule more reliably than the classifier does. */
function findExactMatch(text: TokenizedText): Violation | null {
  return (
    findPatternInAnyLanguage(text, findContentPattern) ??
    findProfanity(text) ??
    findContactDetails(text.source)
  );
}

function findUnreadableScript(text: TokenizedText): Violation | null {
  return isUnreadableScript(text.source) ? { ruleId: null, matchedText: null } : null;
}

export const contentCheck: ContentCheck = {
  checkPost(source) {
    const text = tokenizeText(source);
    return findExactMatch(text) ?? findUnreadableScript(text) ?? classifyPost(text);
  },

  checkArticle(sources) {
    // A line break ends a sentence, so no match spans two of the sources.
    const text = tokenizeText(sources.join("\n"));
    return findExactMatch(text) ?? findUnreadableScript(text) ?? classifyArticle(text);
  },

  checkProfileText(source) {
    const text = tokenizeText(source);
    return (
      findPatternInAnyLanguage(text, findProfilePattern) ??
      findExactMatch(text) ??
      classifyProfileText(text)
    );
  },
};
