import { expect, type Locator, type Page } from "@playwright/test";

import starterArticles from "../../server/content/starter-articles.json" with { type: "json" };
import { STARTER_ARTICLES_PATH } from "../../server/dev/sampleData/loadSampleData.ts";
import { importArticles } from "../../server/src/features/articles/importArticles.ts";
import type { ArticleText } from "../../server/src/features/articles/schemas.ts";
import { createTestArticle, createTestUser } from "../../server/test/support/factories.ts";
import type { TestServer } from "../../server/test/support/testServer.ts";

// The height of the next card that shows under the current one.
const NEXT_CARD_EDGE = 14;

/** A title of 90 characters and a teaser of 160, which are the limits. */
export const LONGEST_TEXT = {
  en: {
    language: "en",
    title:
      "Why medieval cathedral builders trusted hanging chains more than their own measuring tools",
    teaser:
      "A chain finds the one curve in which every link only pulls. Turn that curve upside down, and you have an arch in which every stone only pushes against the next.",
  },
  he: {
    language: "he",
    title:
      "למה בוני הקתדרלות של ימי הביניים סמכו על שרשראות תלויות יותר מאשר על כלי המדידה שבידיהם אז",
    teaser:
      "שרשרת תלויה מוצאת את העקומה היחידה שבה כל חוליה רק נמשכת. כשהופכים את העקומה הזאת על ראשה, מקבלים קשת שבה כל אבן רק דוחפת את שכנתה, ושום דבר בה לא מתכופף לעולם.",
  },
};

export async function importStarterArticles(server: TestServer): Promise<void> {
  await importArticles(server.database, STARTER_ARTICLES_PATH, server.clock.getNow());
}

function toArticleText(
  text: Omit<ArticleText, "sections"> & { sections: { text: string }[] },
): ArticleText {
  const { language, title, teaser, sections, takeaway } = text;
  const textSections = sections.map((section) => ({ text: section.text, photo: null }));
  return { language, title, teaser, sections: textSections, takeaway };
}

/** Returns a French starter article and its English and Hebrew translations. */
export function getFrenchArticle(): ArticleText & { translations: ArticleText[] } {
  const article = starterArticles.find(({ language }) => language === "fr");
  if (!article?.translations) throw new Error("the starter articles have no translated French one");
  return { ...toArticleText(article), translations: article.translations.map(toArticleText) };
}

export async function createFrenchArticle(server: TestServer): Promise<void> {
  const author = await createTestUser(server, { displayName: "Claire Morel" });
  await createTestArticle(server, { author, topicId: "science", ...getFrenchArticle() });
}

/** Returns the card whose text contains `text`. */
export function getCard(page: Page, text: string): Locator {
  return page.getByTestId("card-pager").getByRole("button", { name: text });
}

export async function expectCurrentCard(page: Page, text: string): Promise<void> {
  await expect(getCard(page, text)).toBeInViewport({ ratio: 0.99 });
}

/** Drags a finger up over most of the card, and waits for the pager to settle on the next page. */
export async function swipeUp(page: Page): Promise<void> {
  const pager = page.getByTestId("card-pager");
  const { scrollTop, height } = await pager.evaluate((element) => ({
    scrollTop: element.scrollTop,
    height: element.clientHeight,
  }));
  // Playwright's touchscreen can only tap. The timestamps describe a finger that rests before it
  // lifts, because the length of a fling would depend on the machine's load.
  const session = await page.context().newCDPSession(page);
  const endTime = Date.now() / 1000;
  for (const [index, fraction] of [1, 0.9, 0.7, 0.5, 0.35].entries()) {
    await session.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: 160, y: height * fraction }],
      timestamp: endTime - 0.4 + index * 0.05,
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: endTime,
  });
  await session.detach();
  await expect
    .poll(() => pager.evaluate((element) => element.scrollTop))
    .toBe(scrollTop + height - NEXT_CARD_EDGE);
}
