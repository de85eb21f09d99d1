import { createClient } from "../server/test/support/client.ts";
import { createTestUser } from "../server/test/support/factories.ts";
import type { AppOptions, TestApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { requestSignInCode, signIn } from "./support/signIn.ts";

const EMAIL = "dana@example.com";
const FROM_JOURNAL: AppOptions = { route: [{ name: "Journal" }, { name: "SignIn" }] };

function getCodeInput({ page, t }: TestApp) {
  return page.getByRole("textbox", { name: t("signIn.code.label") });
}

function getSelectedTab({ page }: TestApp) {
  return page.getByRole("tab", { selected: true });
}

test("a new account gets its name and the guest's topics", async ({ server, openApp }) => {
  const app = await openApp({ ...FROM_JOURNAL, topics: ["food", "arts"] });

  await signIn(app, server, { email: EMAIL, newDisplayName: "Dana Amir" });

  await expect(getSelectedTab(app)).toContainText("Journal");
  const token = await app.page.evaluate(() => localStorage["asimon.dev.token"]);
  const { body } = await createClient(server, token).get("/me");
  expect(body).toMatchObject({
    displayName: "Dana Amir",
    topics: ["food", "arts"],
  });
});

test("a pasted code with spaces and a newline signs in", async ({ server, openApp }) => {
  await createTestUser(server, { email: EMAIL });
  const app = await openApp(FROM_JOURNAL);
  const code = await requestSignInCode(app, server, EMAIL);

  await getCodeInput(app).fill(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  await expect(getSelectedTab(app)).toContainText("Journal");
});

test("code entry resumes after the app is killed", async ({ server, openApp }) => {
  await createTestUser(server, { email: EMAIL });
  const app = await openApp(FROM_JOURNAL);
  const code = await requestSignInCode(app, server, EMAIL);

  await app.restart();
  await getCodeInput(app).fill(code);

  await expect(getSelectedTab(app)).toContainText("Journal");
});

test("an expired code is explained", async ({ server, openApp }) => {
  const app = await openApp(FROM_JOURNAL);
  const code = await requestSignInCode(app, server, EMAIL);
  server.clock.advance(11 * 60 * 1000);

  await getCodeInput(app).fill(code);

  await expect(app.page.getByText(app.t("errors.codes.code_expired"))).toBeVisible();
});

test("a Hebrew account returns to the same screen, mirrored", async ({ server, openApp }) => {
  await createTestUser(server, { email: EMAIL, uiLanguage: "he" });
  const app = await openApp(FROM_JOURNAL);

  await getCodeInput(app).fill(await requestSignInCode(app, server, EMAIL));

  await expect(app.page.locator("html")).toHaveAttribute("dir", "rtl");
  await expect(getSelectedTab(app)).toContainText("יומן");
});

test("Google signs in to the account with the same email", async ({ server, openApp }) => {
  await createTestUser(server, { email: "google.reader@example.com" });
  const app = await openApp(FROM_JOURNAL);

  await app.page.getByRole("button", { name: app.t("signIn.email.google") }).tap();

  await expect(getSelectedTab(app)).toContainText("Journal");
});

test("sign-in is unavailable until the server can be reached", async ({ openApp }) => {
  const app = await openApp({ ...FROM_JOURNAL, isOffline: true });
  await expect(app.page.getByText(app.t("signIn.unavailable"))).toBeVisible();

  await app.goOnline();

  await expect(app.page.getByRole("button", { name: app.t("signIn.email.submit") })).toBeEnabled();
});
