import type { Page } from "@playwright/test";

import { TOPIC_IDS } from "../server/src/constants.ts";
import { createMany, createTestArticle, createTestUser } from "../server/test/support/factories.ts";
import type { TestServer } from "../server/test/support/testServer.ts";
import { SMALL_PHONE_VIEWPORT } from "./support/browser.ts";
import { expectCurrentCard, getCard, LONGEST_TEXT, swipeUp } from "./support/feed.ts";
import { expect, test } from "./support/fixtures.ts";

const TAKEAWAY = "When you move can matter as much as how much you move.";

/** Creates "Idea 1." to "Idea <count>." in one topic, so the feed lists them in that order. */
async function createNumberedArticles(server: TestServer, count: number) {
  const author = await createTestUser(server);
  return createMany(count, (index) =>
    createTestArticle(server, {
      author,
      title: `Idea ${index + 1}.`,
      takeaway: TAKEAWAY,
      publishedAt: new Date(Date.now() - (index + 1) * 60_000),
    }),
  );
}

async function swipeToCard(page: Page, cardNumber: number) {
  await expectCurrentCard(page, "Idea 1.");
  for (let swipeCount = 1; swipeCount < cardNumber; swipeCount += 1) await swipeUp(page);
}

/** Doubles each text's size, as a phone's largest standard setting does. */
async function doubleTextSize(page: Page) {
  await page.addStyleTag({ content: '#root [style*="line-height"] { zoom: 2; }' });
}

test("returns to the same card after finishing its article", async ({ server, openApp }) => {
  await createNumberedArticles(server, 14);
  const { page, t } = await openApp({ user: await createTestUser(server) });
  await swipeToCard(page, 12);
  await getCard(page, "Idea 12.").tap();
  const finishUpload = page.waitForResponse(
    (response) => response.request().postData()?.includes('"finished"') ?? false,
  );
  await page.getByText(TAKEAWAY).scrollIntoViewIfNeeded();
  await finishUpload;

  await page.getByRole("button", { name: t("common.back") }).tap();

  await expectCurrentCard(page, "Idea 12.");
  await swipeUp(page);
  await expectCurrentCard(page, "Idea 13.");
});

test("stays on the same card when the offline banner appears", async ({ server, openApp }) => {
  await createNumberedArticles(server, 6);
  const app = await openApp();
  await swipeToCard(app.page, 5);

  await app.goOffline();

  await expect(app.page.getByText(app.t("feed.offline"))).toBeVisible();
  await expectCurrentCard(app.page, "Idea 5.");
});

test("reads an unopened card's article after an offline cold start", async ({
  server,
  openApp,
}) => {
  const articles = await createNumberedArticles(server, 3);
  const app = await openApp();
  const { page, t } = app;
  await page.waitForFunction(
    (articleId) => localStorage.getItem("asimon.queries")?.includes(`["article","${articleId}"`),
    articles[2]?.id,
  );
  await app.goOffline();

  await app.restart();

  await expect(page.getByText(t("feed.offline"))).toBeVisible();
  await getCard(page, "Idea 3.").tap();
  await expect(page.getByText(TAKEAWAY)).toBeVisible();
});

test("lists a writer in Following after Follow on their article", async ({ server, openApp }) => {
  const { title } = await createTestArticle(server);
  const { page, t } = await openApp({ user: await createTestUser(server) });
  await getCard(page, title).tap();
  await page.getByRole("button", { name: t("profile.follow"), exact: true }).tap();
  await page.getByRole("button", { name: t("common.back") }).tap();

  await page.getByRole("tab", { name: t("feed.following") }).tap();

  await expectCurrentCard(page, title);
});

for (const language of ["en", "he"] as const) {
  test(`reaches all of the longest card at 200% text in ${language}`, async ({
    server,
    openApp,
  }) => {
    const { title, teaser } = await createTestArticle(server, LONGEST_TEXT[language]);
    const { page, t } = await openApp({ language, viewport: SMALL_PHONE_VIEWPORT });
    await expectCurrentCard(page, title);

    await doubleTextSize(page);

    await expect(getCard(page, title)).not.toBeInViewport({ ratio: 0.99 });
    for (const text of [title, teaser, t("common.readingTime", { count: 1 })]) {
      // Retried, because the pager remounts when the larger header changes its height.
      await expect(async () => {
        await page.getByText(text).scrollIntoViewIfNeeded();
        await expect(page.getByText(text)).toBeInViewport({ ratio: 0.5, timeout: 1000 });
      }).toPass();
    }
  });

  test(`reaches all twelve topics at 200% text in ${language}`, async ({ openApp }) => {
    const route = { name: "TopicSettings" } as const;
    const { page, t } = await openApp({ language, route, viewport: SMALL_PHONE_VIEWPORT });
    await expect(page.getByRole("checkbox")).toHaveCount(TOPIC_IDS.length);

    await doubleTextSize(page);

    for (const topicId of TOPIC_IDS) {
      const label = page.getByRole("checkbox").getByText(t(`topics.${topicId}`), { exact: true });
      await label.scrollIntoViewIfNeeded();
      await expect(label).toBeInViewport({ ratio: 0.95 });
    }
  });
}
