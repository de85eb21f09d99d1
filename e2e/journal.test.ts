import type { Page } from "@playwright/test";

import { eraseArticles } from "../server/src/features/articles/service.ts";
import { createTestArticle, createTestUser } from "../server/test/support/factories.ts";
import { createJournalEntry } from "../server/test/support/journal.ts";
import { expect, test } from "./support/fixtures.ts";

const INSIGHT_TEXT = "I don't need a workout, I need better timing.";
const JOURNAL = { name: "Journal" } as const;

function getEntry(page: Page, text = INSIGHT_TEXT) {
  return page.getByText(text).filter({ visible: true });
}

async function writeInsightAndReturn(page: Page) {
  await page.getByRole("textbox", { name: "Your insight" }).fill(INSIGHT_TEXT);
  await page.getByRole("button", { name: "Save and join the discussion" }).tap();
  await page.getByRole("heading", { name: "Discussion", exact: true }).waitFor();
  await page.getByRole("button", { name: "Back" }).tap();
  await page.getByRole("button", { name: "Open the discussion" }).waitFor();
  await page.getByRole("button", { name: "Back" }).tap();
}

test("a new insight is listed under this month and counted in the topic bar", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server, { topicId: "health" });
  const route = [JOURNAL, { name: "Article", params: { articleId: article.id } } as const];
  const { page } = await openApp({ user, route });

  await writeInsightAndReturn(page);

  const month = new Date().toLocaleString("en", { month: "long" });
  await expect(page.getByRole("heading", { name: month })).toBeVisible();
  await expect(getEntry(page)).toBeVisible();
  await expect(page.getByRole("img", { name: "Health: 1" })).toBeVisible();
});

test("an insight written offline waits in the journal, then is listed once", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server);
  const route = [JOURNAL, { name: "Article", params: { articleId: article.id } } as const];
  const { page, goOffline, goOnline } = await openApp({ user, route });
  await page.getByText(article.takeaway).waitFor();
  await goOffline();
  await writeInsightAndReturn(page);
  await expect(page.getByText("Waiting to send")).toBeVisible();

  await goOnline();

  await expect(page.getByText(/Waiting to send|Sending…|Checking…/)).toHaveCount(0);
  await expect(getEntry(page)).toHaveCount(1);
  await expect(page.getByRole("img", { name: "Health: 1" })).toBeVisible();
});

test("the journal is readable after an offline cold start, although it was never opened", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const { id } = await createJournalEntry(server, user, { text: INSIGHT_TEXT });
  const { page, goOffline, restart } = await openApp({ user });
  await page.waitForFunction((id) => localStorage.getItem("asimon.queries")?.includes(id), id);
  await goOffline();

  await restart();
  await page.getByRole("tab", { name: "Journal" }).tap();

  await expect(getEntry(page)).toBeVisible();
  await expect(page.getByText("You're offline. This is your saved journal.")).toBeVisible();
});

test("earlier months follow as the member scrolls", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  await createJournalEntry(server, user, { localDate: "2025-03-01", text: "The very first idea." });
  for (let index = 0; index < 45; index++) await createJournalEntry(server, user);
  const { page } = await openApp({ user, route: JOURNAL });
  await page.getByText("45 ideas · 1 topic").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("The very first idea.")).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByRole("heading", { name: "March 2025" })).toBeVisible();
});

test("an entry outlives its article", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const { articleId } = await createJournalEntry(server, user, { text: INSIGHT_TEXT });
  await eraseArticles(server.database, [articleId]);

  const { page } = await openApp({ user, route: JOURNAL });

  await expect(getEntry(page)).toBeVisible();
  await expect(page.getByText("Article no longer available")).toBeVisible();
});
