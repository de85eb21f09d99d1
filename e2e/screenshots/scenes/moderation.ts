import { createTestUser } from "../../../server/test/support/factories.ts";
import { toTarget } from "../../../server/test/support/moderation.ts";
import type { Scenes } from "../scene.ts";

export const scenes: Scenes = {
  async queue({ server, loadSample, openApp, capture, t, language }) {
    await loadSample();
    const user = await createTestUser(server, { role: "moderator", uiLanguage: language });
    const { page } = await openApp({ user, route: { name: "ModerationQueue" } });
    const getButton = (name: string) => page.getByRole("button", { name, exact: true }).first();
    await getButton(t("moderation.actions.approve")).waitFor();
    await capture("queue-flagged");

    await getButton(t("moderation.actions.remove")).tap();
    await page.getByRole("heading", { name: t("moderation.removeTitle") }).waitFor();
    await capture("queue-remove");
    await getButton(t("common.close")).tap();

    await page.getByRole("tab", { name: t("moderation.queues.appeals.name") }).tap();
    await getButton(t("moderation.actions.reverse")).waitFor();
    await capture("queue-appeals");

    await page.getByRole("tab", { name: t("moderation.queues.reports.name") }).tap();
    await getButton(t("moderation.review")).waitFor();
    await capture("queue-reports");

    await getButton(t("moderation.review")).tap();
    await page.getByText(t("moderation.history"), { exact: true }).waitFor();
    await capture("review-profile");
  },

  async article({ server, loadSample, openApp, capture, t, language }) {
    const { articles } = await loadSample();
    const user = await createTestUser(server, { role: "moderator", uiLanguage: language });
    const params = toTarget("article", articles.mountains);
    const { page } = await openApp({ user, route: { name: "ModerationItem", params } });
    await page.getByText(t("moderation.history"), { exact: true }).waitFor();
    await capture("review-article");

    await page.getByTestId("article-content").locator("img").first().scrollIntoViewIfNeeded();
    await capture("review-article-body");
  },

  async queueStates({ server, openApp, capture, captureRequestStates, t, language }) {
    const user = await createTestUser(server, { role: "moderator", uiLanguage: language });
    const options = { user, route: { name: "ModerationQueue" } } as const;
    await captureRequestStates("queue", "/moderation/queue", options);

    const { page } = await openApp(options);
    await page.getByText(t("moderation.emptyTitle")).waitFor();
    await capture("queue-empty");
  },

  async itemStates({ server, captureRequestStates, language }) {
    const user = await createTestUser(server, { role: "moderator", uiLanguage: language });
    const route = { name: "ModerationItem", params: toTarget("user", user) } as const;
    await captureRequestStates("review", "/moderation/items/*/*", { user, route });
  },
};
