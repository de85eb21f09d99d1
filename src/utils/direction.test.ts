import {
  addDirectionMarks,
  getLanguageDirection,
  getTextDirection,
  isolateText,
} from "./direction";

describe("getLanguageDirection", () => {
  it.each([
    ["he", "rtl"],
    ["iw-IL", "rtl"],
    ["ar", "rtl"],
    ["en-US", "ltr"],
    ["fr", "ltr"],
  ])("maps %s to %s", (language, expected) => {
    expect(getLanguageDirection(language)).toBe(expected);
  });
});

describe("getTextDirection", () => {
  it("follows the majority script, not the first letter", () => {
    expect(getTextDirection("DNA הוא לא גורל, נכון?")).toBe("rtl");
  });

  it("follows the first word on a tie", () => {
    expect(getTextDirection("עם Google")).toBe("rtl");
  });

  it("counts a word with vowel points once", () => {
    expect(getTextDirection("בְּרֵאשִׁית means beginning")).toBe("ltr");
  });

  it("returns undefined for text without letters", () => {
    expect(getTextDirection("45 / 200 🙂")).toBeUndefined();
  });

  it("does not count an isolated run", () => {
    expect(getTextDirection(`על ${isolateText("Why the sky is blue", "rtl")}`)).toBe("rtl");
  });
});

describe("isolateText", () => {
  it("isolates text of the opposite direction", () => {
    expect(isolateText("דנה", "ltr")).toBe("\u2067דנה\u2069");
  });

  it("leaves text of the sentence's direction unchanged", () => {
    expect(isolateText("Dana", "ltr")).toBe("Dana");
  });

  it("removes a bidi override", () => {
    expect(isolateText("Test\u202Eabc", "ltr")).toBe("Testabc");
  });
});

describe("addDirectionMarks", () => {
  it("marks only the paragraphs whose first letter has the other direction", () => {
    expect(addDirectionMarks("שלום לכולם\n\nDNA הוא קוד", "rtl")).toBe(
      "שלום לכולם\n\n\u200FDNA הוא קוד",
    );
  });
});
