import { randomUUID } from "node:crypto";

import { createTestUser } from "../../../server/test/support/factories.ts";
import { TEAM_USER_ID } from "../../../server/src/features/articles/importArticles.ts";
import type { AppOptions } from "../../support/app.ts";
import type { Scenes } from "../scene.ts";

function getProfileRoute(userId: string): AppOptions["route"] {
  return { name: "Profile", params: { userId } };
}

export const scenes: Scenes = {
  async full({ loadSample, openApp, capture, t }) {
    const { reader, writer } = await loadSample();
    const userIds = { full: TEAM_USER_ID, following: writer.id, own: reader.id };
    for (const [name, userId] of Object.entries(userIds)) {
      const { page } = await openApp({ user: reader, route: getProfileRoute(userId) });
      await page.getByRole("heading", { name: t("profile.articles"), exact: true }).waitFor();
      await capture(`profile-${name}`);
    }
  },

  async empty({ server, openApp, capture, t }) {
    const writer = await createTestUser(server);
    const { page } = await openApp({ route: getProfileRoute(writer.id) });
    await page.getByText(t("profile.emptyTitle")).waitFor();
    await capture("profile-empty");
  },

  async unavailable({ openApp, capture, t }) {
    const { page } = await openApp({ route: getProfileRoute(randomUUID()) });
    await page.getByText(t("profile.unavailableTitle")).waitFor();
    await capture("profile-unavailable");
  },

  async edit({ loadSample, openApp, capture, t }) {
    const { reader } = await loadSample();
    const { page } = await openApp({ user: reader, route: { name: "EditProfile" } });
    const bioInput = page.getByRole("textbox", { name: t("profile.edit.bio") });
    await bioInput.waitFor();
    await capture("profile-edit");
    await bioInput.fill("Get 40% off step counters at https://shop.example/steps");
    await page.getByRole("button", { name: t("common.save") }).tap();
    await page.getByRole("alert").waitFor();
    await capture("profile-edit-refused");
  },

  async requestStates({ captureRequestStates }) {
    await captureRequestStates("profile", "/users/*", { route: getProfileRoute(randomUUID()) });
  },
};
