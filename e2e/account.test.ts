import { readFile } from "node:fs/promises";

import { DAY_MS } from "../server/src/clock.ts";
import { createClient } from "../server/test/support/client.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestUser,
} from "../server/test/support/factories.ts";
import type { TestApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { signIn } from "./support/signIn.ts";

const route = { name: "Settings" } as const;

function getButton({ page }: TestApp, name: string) {
  return page.getByRole("button", { name, exact: true });
}

test("the export is a JSON file with the member's journal", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server);
  const { text } = await createTestInsight(server, { article, user });
  const app = await openApp({ user, route });

  const download = app.page.waitForEvent("download");
  await getButton(app, app.t("account.export.action")).tap();

  const { journal } = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(journal).toMatchObject([{ text, articleTitle: article.title }]);
});

test("deleting the account signs out and hides its articles", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server, { author: user });
  const app = await openApp({ user, route });

  await getButton(app, app.t("account.deletion.title")).tap();
  await getButton(app, app.t("account.deletion.action")).tap();
  await app.page
    .getByRole("alertdialog")
    .getByRole("button", { name: app.t("account.deletion.confirm") })
    .tap();

  await expect(app.page.getByText(app.t("account.deletion.done"))).toBeVisible();
  await expect(app.page.getByText(app.t("settings.guestTitle"))).toBeVisible();
  await createClient(server).get(`/articles/${article.id}`).expect(404);
});

test("signing in within seven days restores the account's articles", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server, { author: user });
  await user.delete("/me").expect(204);
  server.clock.advance(6 * DAY_MS);
  const app = await openApp({ route: [route, { name: "SignIn" }] });

  await signIn(app, server, { email: user.email });
  await getButton(app, app.t("signIn.restore.confirm")).tap();
  await app.page.getByRole("textbox", { name: app.t("signIn.name.label") }).fill("Dana");
  await getButton(app, app.t("common.continue")).tap();

  await app.page.getByRole("button", { name: app.t("settings.profile") }).tap();
  await expect(app.page.getByRole("button", { name: article.title })).toBeVisible();
});

test("Google creates an account, which is asked for a name", async ({ openApp }) => {
  const app = await openApp({ route });

  await getButton(app, app.t("common.signIn")).tap();
  await app.page.getByRole("button", { name: app.t("signIn.email.google") }).tap();
  await app.page.getByRole("textbox", { name: app.t("signIn.name.label") }).fill("Tamar Gal");
  await getButton(app, app.t("common.continue")).tap();

  await expect(app.page.getByRole("button", { name: "Tamar Gal" })).toBeVisible();
  await expect(app.page.getByText("google.reader@example.com")).toBeVisible();
});

test("signing out on all devices ends another device's session", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const app = await openApp({ user, route });

  await getButton(app, app.t("account.signOut.allDevices.action")).tap();
  await app.page
    .getByRole("alertdialog")
    .getByRole("button", { name: app.t("account.signOut.confirm") })
    .tap();

  await expect(app.page.getByText(app.t("account.signOut.allDevices.done"))).toBeVisible();
  await user.get("/me").expect(401);
});
