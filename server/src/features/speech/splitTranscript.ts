import { countGraphemes } from "unicode-segmenter/grapheme";
import { TEXT_LIMITS, type Range } from "../../constants.ts";
import { countWords, normalizeLine } from "../../text/normalization.ts";

interface TranscriptParts {
  title: string;
  teaser: string;
  /** Paragraphs separated by one blank line. */
  body: string;
  takeaway: string;
}

// A paragraph ends at the first phrase boundary at or after this word count.
const PARAGRAPH_WORD_COUNT = 50;
// A shorter final phrase, such as "that's all", is a fragment of the takeaway.
const SPOKEN_TAKEAWAY_LIMITS: Range = { min: 20, max: TEXT_LIMITS.takeaway.max };

/**
 * Assigns the opening phrases to the title and teaser, the closing ones to the takeaway, and the
 * rest to the body. The parts, concatenated in that order, contain every word exactly once.
 * A phrase is never cut: a part that no whole phrases fit stays empty. When nothing would remain
 * for the body, the whole transcript is the body.
 */
export function splitTranscript(phrases: string[]): TranscriptParts {
  const lines = phrases.map(normalizeLine).filter(Boolean);

  const titleEnd = countFittingPhrases(lines, TEXT_LIMITS.title);
  const bodyStart = titleEnd + countFittingPhrases(lines.slice(titleEnd), TEXT_LIMITS.teaser);
  const bodyEnd = lines.length - countFittingPhrases(lines.toReversed(), SPOKEN_TAKEAWAY_LIMITS);
  if (bodyEnd <= bodyStart) {
    return { title: "", teaser: "", body: formatParagraphs(lines), takeaway: "" };
  }
  return {
    title: lines.slice(0, titleEnd).join(" "),
    teaser: lines.slice(titleEnd, bodyStart).join(" "),
    body: formatParagraphs(lines.slice(bodyStart, bodyEnd)),
    takeaway: lines.slice(bodyEnd).join(" "),
  };
}

/** Returns the fewest leading phrases whose joined length is within `limits`, or 0 if none is. */
function countFittingPhrases(phrases: string[], limits: Range): number {
  for (let phraseCount = 1; phraseCount <= phrases.length; phraseCount += 1) {
    const length = countGraphemes(phrases.slice(0, phraseCount).join(" "));
    if (length >= limits.min) return length <= limits.max ? phraseCount : 0;
  }
  return 0;
}

function formatParagraphs(phrases: string[]): string {
  const paragraphs: string[] = [];
  for (const phrase of phrases) {
    const lastParagraph = paragraphs.at(-1);
    if (lastParagraph && countWords(lastParagraph) < PARAGRAPH_WORD_COUNT) {
      paragraphs[paragraphs.length - 1] = `${lastParagraph} ${phrase}`;
    } else {
      paragraphs.push(phrase);
    }
  }
  return paragraphs.join("\n\n");
}
