import { randomUUID } from "node:crypto";

import { createTestArticle, createTestUser } from "../../../server/test/support/factories.ts";
import type { AppOptions } from "../../support/app.ts";
import { getFrenchArticle } from "../../support/feed.ts";
import type { Scenes } from "../scene.ts";

function getArticleRoute(articleId: string): AppOptions["route"] {
  return { name: "Article", params: { articleId } };
}

export const scenes: Scenes = {
  async full({ loadSample, openApp, capture, t }) {
    const { article } = await loadSample();
    const app = await openApp({ route: getArticleRoute(article.id) });
    await app.page.getByRole("heading", { name: article.title }).waitFor();
    await capture("article-full");
    await app.goOffline();
    await capture("article-saved");
    await app.goOnline();
    await app.page.getByRole("button", { name: t("insight.send") }).scrollIntoViewIfNeeded();
    await capture("article-takeaway");
  },

  async otherDirection({ loadSample, openApp, capture, language }) {
    const { reader, articles } = await loadSample();
    const article = language === "en" ? articles.moon : articles.mountains;
    const { page } = await openApp({ user: reader, route: getArticleRoute(article.id) });
    await page.getByRole("heading", { name: article.title }).waitFor();
    await capture("article-other-direction");
  },

  async hidden({ server, openApp, capture, language }) {
    const author = await createTestUser(server, { uiLanguage: language });
    const text = getFrenchArticle().translations.find((entry) => entry.language === language);
    for (const status of ["flagged", "removed"] as const) {
      const article = await createTestArticle(server, { ...text, author, status });
      const { page } = await openApp({ user: author, route: getArticleRoute(article.id) });
      await page.getByRole("heading", { name: article.title }).waitFor();
      await capture(`article-${status}`);
    }
  },

  async unavailable({ openApp, capture, t }) {
    const { page } = await openApp({ route: getArticleRoute(randomUUID()) });
    await page.getByText(t("article.unavailableTitle")).waitFor();
    await capture("article-unavailable");
  },

  async renderError({ server, openApp, capture, t }) {
    const { id } = await createTestArticle(server);
    const app = await openApp({ route: getArticleRoute(id), isOffline: true });
    await app.page.route(`**/articles/${id}?*`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), sections: null } });
    });
    await app.goOnline();
    await app.page.getByText(t("common.crashTitle")).waitFor();
    await capture("article-render-error");
  },

  async requestStates({ captureRequestStates }) {
    await captureRequestStates("article", "/articles/*", { route: getArticleRoute(randomUUID()) });
  },
};
