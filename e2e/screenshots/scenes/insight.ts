import type { Locator } from "@playwright/test";

import { createTestInsight, createTestUser } from "../../../server/test/support/factories.ts";
import { getInsightInput } from "../../support/discussion.ts";
import type { Scenes } from "../scene.ts";

const TEXTS = {
  en: { short: "Roots", full: "What looks solid is only moving too slowly for me to notice." },
  he: { short: "ירח", full: "מה שנראה לי קבוע פשוט זז לאט מכדי שאשים לב." },
};

/** A capture resizes the page, which would leave the end of the article off screen. */
async function keepInView(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    new ResizeObserver(() => element.scrollIntoView()).observe(document.body);
  });
}

export const scenes: Scenes = {
  async box({ server, loadSample, openApp, capture, language, t }) {
    const { article } = await loadSample();
    const user = await createTestUser(server, { uiLanguage: language });
    const app = await openApp({
      user,
      route: { name: "Article", params: { articleId: article.id } },
    });
    const sendButton = app.page.getByRole("button", { name: t("insight.send") });
    const states = {
      empty: "",
      short: TEXTS[language].short,
      ready: TEXTS[language].full,
      over: `${TEXTS[language].full} `.repeat(5),
    };
    for (const [name, text] of Object.entries(states)) {
      await getInsightInput(app).fill(text);
      await keepInView(sendButton);
      await capture(`insight-${name}`);
    }
  },

  async suspended({ server, loadSample, openApp, capture, language, t }) {
    const { article } = await loadSample();
    const user = await createTestUser(server, {
      uiLanguage: language,
      suspensionRuleId: "advertising",
    });
    const params = { articleId: article.id };
    const { page } = await openApp({ user, route: { name: "Article", params } });
    await keepInView(page.getByText(t("rules.advertising.name")));
    await capture("insight-suspended");
  },

  async written({ server, loadSample, openApp, capture, language, t }) {
    const { article } = await loadSample();
    for (const status of ["posted", "flagged", "removed"] as const) {
      const user = await createTestUser(server, { uiLanguage: language });
      await createTestInsight(server, { article, user, status, text: TEXTS[language].full });
      const params = { articleId: article.id, focusInsight: true };
      const { page } = await openApp({ user, route: { name: "Article", params } });
      await keepInView(page.getByText(t("insight.savedToJournal")));
      await capture(`insight-${status}`);
      await page.close();
    }
  },
};
