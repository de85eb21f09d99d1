import { createClient } from "../../../server/test/support/client.ts";
import type { Scenes } from "../scene.ts";

const route = { name: "ArticleLink", params: { shortCode: "k3Tq9xWb" } } as const;

export const scenes: Scenes = {
  async app({ openApp, capture, captureRequestStates, t }) {
    await captureRequestStates("link", "/links/*", { route });

    const { page } = await openApp({ route });
    await page.getByText(t("article.unavailableTitle")).waitFor();
    await capture("link-unavailable");
  },

  async publicPage({ server, loadSample, openApp, capture }) {
    const { article } = await loadSample();
    const { body } = await createClient(server).get(`/articles/${article.id}`);
    const { page } = await openApp();
    await page.goto(`${server.url}${new URL(body.url).pathname}`);
    await capture("page-article");

    await page.getByRole("link").last().scrollIntoViewIfNeeded();
    await capture("page-article-end");

    await page.goto(`${server.url}/a/${route.params.shortCode}`);
    await capture("page-unavailable");
  },
};
