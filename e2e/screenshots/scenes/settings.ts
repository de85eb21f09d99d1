import type { Locator, Page } from "@playwright/test";

import { createTestUser } from "../../../server/test/support/factories.ts";
import type { Scenes } from "../scene.ts";

const route = { name: "Settings" } as const;
const NAMES = { en: "Dana Amir", he: "נועה לוי" };
const EMAIL = "dana@example.com";

function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export const scenes: Scenes = {
  async member({ server, language, openApp, capture, t }) {
    const user = await createTestUser(server, { displayName: NAMES[language], email: EMAIL });
    const app = await openApp({
      user,
      route,
      topics: ["science", "health", "nature", "language"],
      translationsOn: true,
    });
    const { page } = app;
    await capture("settings-member");

    await page.getByText(EMAIL).scrollIntoViewIfNeeded();
    await capture("settings-member-end");

    await getButton(page, t("account.signOut.allDevices.action")).tap();
    await capture("settings-sign-out");
    await getButton(page, t("common.cancel")).tap();

    const exportRequest = app.holdRoute("/export");
    await getButton(page, t("account.export.action")).tap();
    await exportRequest.waitForRequest();
    await capture("settings-exporting");
  },

  async unsentWriting({ server, openApp, capture, t }) {
    const { page } = await openApp({
      user: await createTestUser(server),
      route,
      stores: { insightDrafts: { textsByKey: { article: "Timing matters more than effort." } } },
    });
    await getButton(page, t("account.signOut.thisDevice.action")).tap();
    await page.getByText(t("account.signOut.unsentWriting")).waitFor();
    await capture("settings-sign-out-unsent");
  },

  async guest({ openApp, capture }) {
    await openApp({ route });
    await capture("settings-guest");
  },

  async expiredSession({ openApp, capture, t }) {
    const { page } = await openApp({
      route,
      stores: { session: { accountId: "expired-account" } },
    });
    await page.getByText(t("settings.expiredMessage")).waitFor();
    await capture("settings-expired");
  },

  async offlineModerator({ server, openApp, capture, t }) {
    const displayName = "Alexandra Montgomery-Rosenblatt of Haifa";
    const user = await createTestUser(server, { displayName, role: "moderator" });
    const { page } = await openApp({ user, route, isOffline: true });
    await page.getByText(t("settings.offline")).waitFor();
    await capture("settings-offline-moderator");
  },

  async suspended({ server, openApp, capture }) {
    const options = { email: EMAIL, displayName: null, suspensionRuleId: "advertising" } as const;
    await openApp({ user: await createTestUser(server, options), route });
    await capture("settings-suspended");
  },

  async language({ openApp, capture }) {
    await openApp({ route: { name: "LanguageSettings" } });
    await capture("settings-language");
  },

  async topics({ openApp, capture, t }) {
    const { page } = await openApp({ route: { name: "TopicSettings" }, topics: ["health"] });
    await capture("settings-topics");

    await page.getByRole("checkbox", { name: t("topics.health") }).tap();
    await capture("settings-topics-empty");
  },

  async privacy({ openApp, capture }) {
    await openApp({ route: { name: "Privacy" } });
    await capture("settings-privacy");
  },

  async licences({ openApp, capture }) {
    const { page } = await openApp({ route: { name: "Licences" } });
    await capture("settings-licences");

    await page.getByRole("button", { name: /^Heebo/ }).tap();
    await capture("settings-licences-expanded");
  },

  async deletion({ server, openApp, capture, t }) {
    const user = await createTestUser(server);
    const app = await openApp({ user, route: [route, { name: "DeleteAccount" }] });
    const deleteButton = getButton(app.page, t("account.deletion.action"));
    const confirmButton = getButton(app.page, t("account.deletion.confirm"));
    await capture("delete-account");

    await deleteButton.tap();
    await capture("delete-account-confirm");

    const failure = app.failRoute("DELETE /me", "service_unavailable");
    await confirmButton.tap();
    await app.page.getByText(t("errors.codes.service_unavailable")).waitFor();
    await capture("delete-account-error");

    failure.release();
    await deleteButton.tap();
    await confirmButton.tap();
    await app.page.getByText(t("account.deletion.done")).waitFor();
    await capture("delete-account-done");
  },

  async offlineDeletion({ server, openApp, capture, t }) {
    const user = await createTestUser(server);
    const { page } = await openApp({ user, route: { name: "DeleteAccount" }, isOffline: true });
    await page.getByText(t("account.deletion.offline")).waitFor();
    await capture("delete-account-offline");
  },

  async deletionPage({ server, openApp, capture }) {
    const { page } = await openApp();
    await page.goto(`${server.url}/delete-account`);
    await capture("delete-account-page");
  },
};
