import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { contentCheck } from "../../src/features/contentCheck/contentCheck.ts";

const starterArticles = JSON.parse(
  readFileSync(new URL("../../content/starter-articles.json", import.meta.url), "utf8"),
);

function getTexts({ title, teaser, sections, takeaway }) {
  return [title, teaser, ...sections.map((section) => section.text), takeaway];
}

describe("checkArticle", () => {
  it("flags no starter article or translation", () => {
    const versions = starterArticles.flatMap((article) => [
      article,
      ...(article.translations ?? []),
    ]);
    const flaggedTitles = versions
      .filter((version) => contentCheck.checkArticle(getTexts(version)))
      .map((version) => version.title);
    expect(flaggedTitles).toEqual([]);
  });

  it("finds one threat in an otherwise ordinary article", () => {
    const texts = [...getTexts(starterArticles[0]), "Dana, I know where you live."];
    expect(contentCheck.checkArticle(texts)).toEqual({
      ruleId: "threats",
      matchedText: "I know where you live",
    });
  });

  it("does not match a pattern across two texts", () => {
    const texts = [...getTexts(starterArticles[0]), "What they will ask of you", "Suck on ice"];
    expect(contentCheck.checkArticle(texts)).toBeNull();
  });

  it.each([
    [
      "English politics",
      "The governing party is sliding in the polls before next month's election. The opposition leader said on Tuesday that the prime minister should resign.",
    ],
    [
      "English sport",
      "The champions won 3-1 last night after their striker scored twice. The coach said the team is ready for Sunday's league final.",
    ],
    [
      "Hebrew politics",
      "הקואליציה איבדה אמש את הרוב בכנסת. ראש האופוזיציה קרא לראש הממשלה להתפטר וללכת לבחירות.",
    ],
    [
      "Hebrew sport",
      "האלופה ניצחה אמש בגמר הגביע אחרי שני שערים של החלוץ. המאמן אמר שהקבוצה מוכנה למשחק הליגה הבא.",
    ],
  ])("reports offTopic for %s", (_description, text) => {
    expect(contentCheck.checkArticle([text])).toEqual({ ruleId: "offTopic", matchedText: null });
  });

  it("passes the history of a political institution", () => {
    const text =
      "In medieval Venice the ruler was chosen through ten rounds of lottery and voting. The procedure lasted five centuries because no family could predict whom to bribe.";
    expect(contentCheck.checkArticle([text])).toBeNull();
  });

  it("passes another language in Latin script", () => {
    const text =
      "Le pain rassit parce que l'amidon cristallise, et non parce qu'il sèche. Quelques minutes au four lui rendent sa souplesse.";
    expect(contentCheck.checkArticle(["Pourquoi le pain durcit", text])).toBeNull();
  });

  it("flags an unreadable script with no rule", () => {
    const violation = contentCheck.checkArticle(["Почему хлеб черствеет", "Всё дело в крахмале."]);
    expect(violation).toEqual({ ruleId: null, matchedText: null });
  });
});
