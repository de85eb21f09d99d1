import {
  createTestArticle,
  createTestUser,
  type TestUser,
} from "../server/test/support/factories.ts";
import type { TestApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";

const route = { name: "Settings" } as const;

function getSwitch({ page, t }: TestApp) {
  return page.getByRole("switch", { name: t("settings.translations") });
}

async function waitForAccount(user: TestUser, fields: Record<string, unknown>) {
  await expect.poll(async () => (await user.get("/me")).body).toMatchObject(fields);
}

test("a change reaches the member's other device", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const firstDevice = await openApp({ user, route });
  const secondDevice = await openApp({ user, route });

  await getSwitch(firstDevice).tap();
  await waitForAccount(user, { translationsOn: true });
  await secondDevice.restart();

  await expect(getSwitch(secondDevice)).toBeChecked();
});

test("a language chosen offline survives the reload and is sent later", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const app = await openApp({
    user,
    route: [route, { name: "LanguageSettings" }],
    isOffline: true,
  });

  await app.page.getByRole("radio", { name: "עברית" }).tap();
  await expect(app.page.locator("html")).toHaveAttribute("dir", "rtl");
  await expect(app.page.getByRole("radio", { name: "עברית" })).toBeChecked();
  await app.goOnline();

  await waitForAccount(user, { uiLanguage: "he" });
});

test("the feed shows a new topic once the server has it", async ({ server, openApp }) => {
  const user = await createTestUser(server, { topics: ["arts"] });
  const article = await createTestArticle(server, { topicId: "health" });
  const app = await openApp({ user });
  const { page, t } = app;
  const update = app.holdRoute("PATCH /me");
  await page.getByRole("button", { name: t("feed.addTopics") }).tap();
  await page.getByRole("checkbox", { name: t("topics.health") }).tap();
  await page.getByRole("button", { name: t("common.save") }).tap();
  await update.waitForRequest();

  update.release();

  await expect(page.getByText(article.title)).toBeVisible();
});
