import { readFileSync } from "node:fs";

import { TEXT_LIMITS } from "@/constants";

import {
  countCharacters,
  countWords,
  getInitial,
  isLengthValid,
  normalizeLine,
  normalizeParagraphs,
} from "./text";

const fixtures = JSON.parse(readFileSync("server/test/fixtures/texts.json", "utf8"));

describe.each(fixtures)("the server's fixture: $name", (fixture) => {
  it("normalizes to the same line", () => {
    expect(normalizeLine(fixture.input)).toBe(fixture.line);
  });

  it("normalizes to the same paragraphs", () => {
    expect(normalizeParagraphs(fixture.input)).toBe(fixture.paragraphs);
  });

  it("has the same grapheme count", () => {
    expect(countCharacters(fixture.input)).toBe(fixture.graphemeCount);
  });

  it("has the same word count", () => {
    expect(countWords(normalizeLine(fixture.input))).toBe(fixture.wordCount);
  });
});

describe("isLengthValid", () => {
  it("accepts an insight whose 200th grapheme is a family emoji", () => {
    expect(isLengthValid("a".repeat(199) + "👨‍👩‍👧‍👦", TEXT_LIMITS.insight)).toBe(true);
  });

  it("rejects an insight of 201 graphemes", () => {
    expect(isLengthValid("a".repeat(200) + "👨‍👩‍👧‍👦", TEXT_LIMITS.insight)).toBe(false);
  });

  it("does not count surrounding whitespace toward the minimum", () => {
    expect(isLengthValid("   short     ", TEXT_LIMITS.insight)).toBe(false);
  });
});

describe("getInitial", () => {
  it.each([
    ["maya", "M"],
    ["\u200F דנה", "ד"],
    ["👩‍🔬 Ada", "👩‍🔬"],
    ["", ""],
  ])("returns the first visible grapheme of %j", (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});
