import type { Locator } from "@playwright/test";

import { createTranslator } from "../server/src/integrations/translation/translator.ts";
import { createTestDraft, publishTestDraft } from "../server/test/support/drafts.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestUser,
} from "../server/test/support/factories.ts";
import { createTranslator as createUiTranslator } from "./support/appModules.ts";
import { getCard, getFrenchArticle } from "./support/feed.ts";
import { expect, test } from "./support/fixtures.ts";

function getLeftEdge(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().left);
}

test("shows a French article only with translations on", async ({ server, openApp }) => {
  const article = getFrenchArticle();
  await createTestArticle(server, article);
  const { page, t } = await openApp({ user: await createTestUser(server, { topics: ["health"] }) });
  await expect(page.getByText(t("feed.empty.title"))).toBeVisible();

  await page.getByRole("tab", { name: t("common.tabs.settings") }).tap();
  await page.getByRole("switch").tap();
  await page.getByRole("tab", { name: t("common.tabs.feed") }).tap();

  await getCard(page, t("article.translated")).tap();
  await expect(page.getByRole("heading", { name: article.translations[0]?.title })).toBeVisible();
  await page.getByRole("button", { name: t("article.showOriginal") }).tap();
  await expect(page.getByText(article.takeaway)).toBeVisible();
});

test.describe("with Apertium", () => {
  test.use({ runsWorker: false });

  test("translates a newly published French article", async ({ server, openApp }) => {
    server.services.translator = createTranslator(undefined);
    const author = await createTestUser(server);
    const { language, title, teaser, sections, takeaway } = getFrenchArticle();
    const content = { language, title, teaser, sections: sections.map(({ text }) => ({ text })) };
    const draft = await createTestDraft(author, { ...content, takeaway });
    await publishTestDraft(author, draft).expect(200);
    await server.runJobs();
    const { page, t } = await openApp({ topics: ["health"] });

    await page.getByRole("button", { name: t("feed.turnOnTranslations") }).tap();

    await getCard(page, t("article.translated")).tap();
    await expect(page.getByRole("heading", { name: /rain/i })).toBeVisible();
    await page.getByRole("button", { name: t("article.showOriginal") }).tap();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
  });
});

test("mirrors the layout after a switch to Hebrew, but not an English article", async ({
  server,
  openApp,
}) => {
  const article = await createTestArticle(server);
  const user = await createTestUser(server);
  await createTestInsight(server, { article, user });
  const app = await openApp({ user, route: { name: "Settings" } });
  const { page } = app;
  const { t } = createUiTranslator("he");

  await page.getByRole("button", { name: app.t("common.language") }).tap();
  await page.getByRole("radio", { name: t("common.languageNames.he") }).tap();
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await page.getByRole("button", { name: t("common.back") }).tap();
  await page.getByRole("tab", { name: t("common.tabs.journal") }).tap();
  await page.getByRole("button", { name: article.title }).tap();

  await expect(page.getByRole("heading", { name: article.title })).toHaveCSS("direction", "ltr");
  await expect(page.getByText(article.takeaway)).toHaveCSS("direction", "ltr");
  const backButton = page.getByRole("button", { name: t("common.back") });
  const menuButton = page.getByRole("button", { name: t("common.moreOptions") });
  expect(await getLeftEdge(backButton)).toBeGreaterThan(await getLeftEdge(menuButton));
});

test("counts three readers who open an article and one who finishes", async ({
  server,
  openApp,
}) => {
  const author = await createTestUser(server);
  const draft = await createTestDraft(author, { wordCount: 500 });
  await publishTestDraft(author, draft).expect(200);
  for (const lastEventKind of ["opened", "opened", "finished"]) {
    const { page } = await openApp({ user: await createTestUser(server) });
    const upload = page.waitForResponse(
      (response) => response.request().postData()?.includes(`"${lastEventKind}"`) ?? false,
    );
    await getCard(page, draft.title).tap();
    if (lastEventKind === "finished") await page.getByText(draft.takeaway).scrollIntoViewIfNeeded();
    await upload;
    await page.close();
  }
  const route = { name: "Article", params: { articleId: draft.id } } as const;
  const { page, t } = await openApp({ user: author, route });

  await page.getByRole("button", { name: t("article.stats") }).tap();

  await expect(page.getByLabel(`${t("stats.funnel.openedCount")}: 3`)).toBeVisible();
  await expect(page.getByLabel(`${t("stats.funnel.finishedCount")}: 1`)).toBeVisible();
});
