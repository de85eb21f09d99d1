import { createTestArticle, createTestUser } from "../../../server/test/support/factories.ts";
import {
  createFrenchArticle,
  importStarterArticles,
  LONGEST_TEXT,
  swipeUp,
} from "../../support/feed.ts";
import type { Scenes } from "../scene.ts";

export const scenes: Scenes = {
  async full({ server, openApp, capture }) {
    await importStarterArticles(server);
    const app = await openApp();
    await app.page.getByTestId("card-pager").waitFor();
    await capture("feed-full");
    await app.goOffline();
    await capture("feed-saved");
  },

  async translated({ server, openApp, capture, t }) {
    await createFrenchArticle(server);
    const { page } = await openApp({ translationsOn: true });
    const card = page.getByRole("button", { name: t("article.translated") });
    await card.waitFor();
    await capture("feed-translated");
    await card.tap();
    await capture("article-translated");
    await page.getByRole("button", { name: t("article.showOriginal") }).tap();
    await capture("article-original");
  },

  async end({ server, openApp, capture, language }) {
    await createTestArticle(server, { language });
    const { page } = await openApp({ topics: ["health"] });
    await swipeUp(page);
    await capture("feed-end");
  },

  async longestText({ server, openApp, capture, language }) {
    await createTestArticle(server, { topicId: "arts", ...LONGEST_TEXT[language] });
    const { page } = await openApp();
    await page.getByText(LONGEST_TEXT[language].title).waitFor();
    await capture("feed-longest-text");
  },

  async empty({ openApp, capture, t }) {
    const { page } = await openApp({ topics: ["arts"] });
    await page.getByText(t("feed.empty.title")).waitFor();
    await capture("feed-empty");
    await page.getByRole("tab", { name: t("feed.following") }).tap();
    await capture("feed-following-guest");
  },

  async following({ server, loadSample, openApp, capture, t, language }) {
    const { reader } = await loadSample();
    const newMember = await createTestUser(server, { uiLanguage: language });
    for (const [name, user] of Object.entries({ full: reader, empty: newMember })) {
      const { page } = await openApp({ user });
      await page.getByRole("tab", { name: t("feed.following") }).tap();
      await capture(`feed-following-${name}`);
    }
  },

  async requestStates({ captureRequestStates }) {
    await captureRequestStates("feed", "/feed/for-you");
  },
};
