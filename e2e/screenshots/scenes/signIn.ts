import { requestSignInCode } from "../../support/signIn.ts";
import type { Scenes } from "../scene.ts";

const route = { name: "SignIn" } as const;

export const scenes: Scenes = {
  async newAccount({ server, openApp, capture, t }) {
    const app = await openApp({ route });
    await capture("sign-in-email");

    const code = await requestSignInCode(app, server, "dana@example.com");
    await capture("sign-in-code");

    await app.page.getByRole("textbox", { name: t("signIn.code.label") }).fill(code);
    await app.page.getByRole("textbox", { name: t("signIn.name.label") }).waitFor();
    await capture("sign-in-name");
  },

  async offline({ openApp, capture, t }) {
    const { page } = await openApp({ route, isOffline: true });
    await page.getByText(t("signIn.unavailable")).waitFor();
    await capture("sign-in-offline");
  },
};
