import { createTestUser } from "../../../server/test/support/factories.ts";
import { requestSignInCode } from "../../support/signIn.ts";
import type { Scenes } from "../scene.ts";

const route = { name: "SignIn" } as const;

export const scenes: Scenes = {
  async newAccount({ server, openApp, capture, t }) {
    const app = await openApp({ route, stores: { signIn: { keptText: "insight" } } });
    const codeInput = app.page.getByRole("textbox", { name: t("signIn.code.label") });
    await capture("sign-in-email");

    const code = await requestSignInCode(app, server, "dana@example.com");
    await codeInput.fill("407");
    await capture("sign-in-code");

    await codeInput.fill(code === "000000" ? "111111" : "000000");
    await app.page.getByText(t("errors.remainingTries", { count: 4 })).waitFor();
    await capture("sign-in-code-wrong");

    await codeInput.fill(code);
    await app.page.getByRole("textbox", { name: t("signIn.name.label") }).waitFor();
    await capture("sign-in-name");
  },

  async invalidEmail({ openApp, capture, t }) {
    const { page } = await openApp({ route });
    await page.getByRole("textbox", { name: t("signIn.email.label") }).fill("dana@example");
    await page.getByRole("button", { name: t("signIn.email.submit") }).tap();
    await page.getByText(t("signIn.email.invalid")).waitFor();
    await capture("sign-in-email-invalid");
  },

  async restore({ server, openApp, capture }) {
    const { me } = await createTestUser(server);
    const restorableUntil = new Date(Date.now() + 5 * 24 * 60 * 60 * 1000).toISOString();
    await openApp({ route, stores: { signIn: { pendingUser: { ...me, restorableUntil } } } });
    await capture("sign-in-restore");
  },

  async expiredSession({ openApp, capture, t }) {
    const { page } = await openApp({
      route: { name: "Rules" },
      stores: { session: { accountId: "expired-account" } },
    });
    await page.getByRole("button", { name: t("common.signIn") }).tap();
    await page.getByText(t("signIn.sessionExpired")).nth(1).waitFor({ state: "detached" });
    await capture("sign-in-expired");
  },

  async offline({ openApp, capture, t }) {
    const { page } = await openApp({ route, isOffline: true });
    await page.getByText(t("signIn.unavailable")).waitFor();
    await capture("sign-in-offline");
  },
};
