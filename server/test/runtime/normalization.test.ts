import { countGraphemes } from "unicode-segmenter/grapheme";
import { expect, it } from "vitest";
import { countWords, normalizeLine, normalizeParagraphs } from "../../src/text/normalization.ts";
import fixtures from "../fixtures/texts.json" with { type: "json" };

// The app's tests read the same fixtures, which keeps both sides' counts equal.
it.each(fixtures)("normalizes and counts $name", (fixture) => {
  const line = normalizeLine(fixture.input);
  expect(fixture).toMatchObject({
    line,
    paragraphs: normalizeParagraphs(fixture.input),
    graphemeCount: countGraphemes(line),
    wordCount: countWords(line),
  });
});
