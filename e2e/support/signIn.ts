import { SESSION_LIFETIME_MS } from "../../server/src/features/auth/sessions.ts";
import type { TestServer } from "../../server/test/support/testServer.ts";
import type { TestApp } from "./app.ts";

/** Submits `email` on the open sign-in screen, and returns the code that the server mailed. */
export async function requestSignInCode(
  { page, t }: TestApp,
  server: TestServer,
  email: string,
): Promise<string> {
  await page.getByRole("textbox", { name: t("signIn.email.label") }).fill(email);
  await page.getByRole("button", { name: t("signIn.email.submit") }).tap();
  await page.getByRole("textbox", { name: t("signIn.code.label") }).waitFor();
  return server.mailServer.getLatestCode(email);
}

/** Completes the open sign-in screen. Pass `newDisplayName` only for a new account. */
export async function signIn(
  app: TestApp,
  server: TestServer,
  { email, newDisplayName }: { email: string; newDisplayName?: string },
): Promise<void> {
  const { page, t } = app;
  const codeInput = page.getByRole("textbox", { name: t("signIn.code.label") });
  await codeInput.fill(await requestSignInCode(app, server, email));
  await codeInput.waitFor({ state: "hidden" });

  if (newDisplayName) {
    const nameInput = page.getByRole("textbox", { name: t("signIn.name.label") });
    await nameInput.fill(newDisplayName);
    await page.getByRole("button", { name: t("common.continue") }).tap();
    await nameInput.waitFor({ state: "hidden" });
  }
}

/** Ends every session on the server without telling the app, as their expiry does. */
export function expireSessions(server: TestServer): void {
  server.clock.advance(SESSION_LIFETIME_MS + 1);
}
