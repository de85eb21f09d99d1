import { MESSAGES } from "./messages";
import { createTranslator } from "./translator";

const english = createTranslator("en");
const hebrew = createTranslator("he");

/** Returns the sorted placeholder names of each message; a plural is represented by "other". */
function getPlaceholders(message) {
  if (typeof message === "string") return [...new Set(message.match(/\{\{\w+\}\}/g))].sort();
  if ("one" in message && "other" in message) return getPlaceholders(message.other);
  return Object.fromEntries(
    Object.entries(message).map(([key, value]) => [key, getPlaceholders(value)]),
  );
}

describe("plurals", () => {
  it.each([
    [1, "עוד תו אחד לפחות"],
    [2, "עוד שני תווים לפחות"],
    [5, "עוד 5 תווים לפחות"],
  ])("selects the Hebrew form for %i", (count, expected) => {
    expect(hebrew.t("common.charactersNeeded", { count })).toBe(expected);
  });

  it("selects the English singular", () => {
    expect(english.t("common.charactersNeeded", { count: 1 })).toBe("Add 1 more character");
  });
});

describe("parameters", () => {
  it("formats a number with separators", () => {
    expect(english.t("common.charactersOver", { count: 1200 })).toBe("1,200 characters too many");
  });

  it("isolates a value of the opposite direction", () => {
    expect(english.t("common.stepProgress", { step: "א", stepCount: 3 })).toBe(
      "Step \u2067א\u2069 of 3",
    );
  });

  it("does not interpret markup in a value", () => {
    const step = "**{{stepCount}}** $&";
    expect(english.tRich("common.stepProgress", { step, stepCount: 3 })).toEqual([
      { text: `Step ${step} of 3`, isBold: false },
    ]);
  });
});

it.each(Object.entries(MESSAGES))(
  "uses the same placeholders in both languages in %s",
  (_, { en, he }) => {
    expect(getPlaceholders(he)).toEqual(getPlaceholders(en));
  },
);
