import { findContactDetails } from "./contactDetails.ts";
import { findProfanity } from "./profanity.ts";
import { isUnreadableScript } from "./script.ts";
import { tokenizeText } from "./tokenizer.ts";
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

function checkProfileText(text: string): Violation | null {
  return findProfanity(text, tokenizeText(text)) ?? findContactDetails(text);
}

function checkPost(text: string): Violation | null {
  if (isUnreadableScript(text)) return { ruleId: null, matchedText: null };
  return checkProfileText(text);
}

export const contentCheck: ContentCheck = {
  checkPost,
  checkArticle: (texts) => checkPost(texts.join("\n")),
  checkProfileText,
};
