import fc from "fast-check";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { describe, expect, it } from "vitest";
import { TEXT_LIMITS } from "../../src/constants.ts";
import { splitTranscript } from "../../src/features/speech/splitTranscript.ts";

const TITLE = "Why bees dance";
const TEASER = "A hive has no map, yet finds every flower.";
const BODY = "A scout returns and walks a figure eight.";
const TAKEAWAY = "Movement can be a language.";

function repeatWord(wordCount) {
  return Array(wordCount).fill("word").join(" ");
}

describe("splitTranscript", () => {
  it("assigns phrases to the four parts in spoken order", () => {
    expect(splitTranscript([TITLE, TEASER, BODY, TAKEAWAY])).toEqual({
      title: TITLE,
      teaser: TEASER,
      body: BODY,
      takeaway: TAKEAWAY,
    });
  });

  it("joins opening phrases until the title reaches its minimum length", () => {
    expect(splitTranscript(["so", TITLE, TEASER, BODY, TAKEAWAY]).title).toBe(`so ${TITLE}`);
  });

  it("joins a short final phrase to the takeaway", () => {
    const { takeaway } = splitTranscript([TITLE, TEASER, BODY, TAKEAWAY, "Truly."]);
    expect(takeaway).toBe(`${TAKEAWAY} Truly.`);
  });

  it("uses an opening phrase that exceeds the title limit as the teaser", () => {
    const opening = repeatWord(25);
    expect(splitTranscript([opening, BODY, TAKEAWAY])).toMatchObject({
      title: "",
      teaser: opening,
    });
  });

  it("leaves a final phrase that exceeds the takeaway limit in the body", () => {
    const ending = repeatWord(45);
    const parts = splitTranscript([TITLE, TEASER, BODY, ending]);
    expect(parts).toMatchObject({ body: `${BODY} ${ending}`, takeaway: "" });
  });

  it("measures the title in graphemes", () => {
    const title = "שָׁ".repeat(TEXT_LIMITS.title.max);
    expect(splitTranscript([title, TEASER, BODY, TAKEAWAY]).title).toBe(title);
  });

  it("starts a paragraph at the first phrase boundary after 50 words", () => {
    const { body } = splitTranscript([
      TITLE,
      TEASER,
      repeatWord(30),
      repeatWord(30),
      BODY,
      TAKEAWAY,
    ]);
    expect(body).toBe(`${repeatWord(60)}\n\n${BODY}`);
  });

  it.each([
    ["has too few phrases", [TITLE, TEASER, TAKEAWAY]],
    ["has no pause", [repeatWord(300)]],
    ["is empty", []],
  ])("returns only a body when the transcript %s", (_name, phrases) => {
    const body = phrases.join(" ");
    expect(splitTranscript(phrases)).toEqual({ title: "", teaser: "", body, takeaway: "" });
  });
});

describe("splitTranscript properties", () => {
  const word = fc.oneof(fc.stringMatching(/^[a-zא-ת]{1,12}[.,?]?$/), fc.constant("👨‍👩‍👧‍👦"));
  const phrase = fc.array(word, { maxLength: 40, size: "medium" }).map((words) => words.join(" "));
  const transcript = fc.array(phrase, { maxLength: 12 });
  const options = { seed: 1, numRuns: 300 };

  function listWords(texts) {
    return texts.join(" ").split(/\s+/).filter(Boolean);
  }

  it("keeps every word once and in order", () => {
    const property = fc.property(transcript, (phrases) => {
      const { title, teaser, body, takeaway } = splitTranscript(phrases);
      expect(listWords([title, teaser, body, takeaway])).toEqual(listWords(phrases));
    });
    fc.assert(property, options);
  });

  it.each(["title", "teaser", "takeaway"])(
    "returns a %s that is empty or within limits",
    (part) => {
      const { min, max } = TEXT_LIMITS[part];
      const property = fc.property(transcript, (phrases) => {
        const length = countGraphemes(splitTranscript(phrases)[part]);
        expect(length === 0 || (length >= min && length <= max)).toBe(true);
      });
      fc.assert(property, options);
    },
  );
});
