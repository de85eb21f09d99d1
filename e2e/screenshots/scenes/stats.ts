import { createTestArticle, createTestUser } from "../../../server/test/support/factories.ts";
import type { AppOptions } from "../../support/app.ts";
import type { Scenes } from "../scene.ts";

function getStatsRoute(articleId: string): AppOptions["route"] {
  return { name: "ArticleStats", params: { articleId } };
}

export const scenes: Scenes = {
  async full({ loadSample, openApp, capture, t }) {
    const { reader, ownArticle } = await loadSample();
    const { page } = await openApp({ user: reader, route: getStatsRoute(ownArticle.id) });
    await page.getByText(t("stats.insights")).waitFor();
    await capture("stats-full");
  },

  async empty({ server, openApp, capture, t, language }) {
    const author = await createTestUser(server, { uiLanguage: language });
    const article = await createTestArticle(server, { author });
    const { page } = await openApp({ user: author, route: getStatsRoute(article.id) });
    await page.getByText(t("stats.noInsightsTitle")).waitFor();
    await capture("stats-empty");
  },

  async requestStates({ server, captureRequestStates, language }) {
    const author = await createTestUser(server, { uiLanguage: language });
    const article = await createTestArticle(server, { author });
    await captureRequestStates("stats", "/articles/*/stats", {
      user: author,
      route: getStatsRoute(article.id),
    });
  },
};
