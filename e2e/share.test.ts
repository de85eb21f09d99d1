import { readFile } from "node:fs/promises";

import type { Locator } from "@playwright/test";

import { createTestArticle, createTestUser } from "../server/test/support/factories.ts";
import { createJournalEntry } from "../server/test/support/journal.ts";
import { SMALL_PHONE_VIEWPORT } from "./support/browser.ts";
import { expect, test } from "./support/fixtures.ts";

async function createShareOptions(server, entry = {}) {
  const user = await createTestUser(server);
  const { id, articleId } = await createJournalEntry(server, user, entry);
  return { user, route: { name: "ShareInsight", params: { insightId: id, articleId } } as const };
}

function isInsideParent(text: Locator) {
  return text.evaluate((element: HTMLElement) => {
    const { clientWidth, clientHeight } = element.parentElement;
    return element.scrollWidth <= clientWidth && element.offsetHeight <= clientHeight;
  });
}

test("Share image produces a 4:5 PNG", async ({ server, openApp }) => {
  const { page } = await openApp(await createShareOptions(server));
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Share image" }).tap();

  const png = await readFile(await (await download).path());
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(width / height).toBeCloseTo(4 / 5);
});

for (const [description, character] of [
  ["wide Latin letters", "W"],
  ["wide Hebrew letters", "ש"],
  ["emoji", "👨‍👩‍👧‍👦"],
]) {
  test(`the longest insight and title of ${description} fit the image`, async ({
    server,
    openApp,
  }) => {
    const [text, title] = [character.repeat(200), `1${character.repeat(89)}`];
    const options = await createShareOptions(server, { text, title });

    const { page } = await openApp({ ...options, viewport: SMALL_PHONE_VIEWPORT });

    await expect.poll(() => isInsideParent(page.getByText(text))).toBe(true);
    await expect.poll(() => isInsideParent(page.getByText(title).last())).toBe(true);
  });
}

test("a link on a first launch opens its article after onboarding", async ({ server, openApp }) => {
  const article = await createTestArticle(server);
  const { page } = await openApp({ isOnboarded: false });
  // In the preview, the page's address is the launch URL.
  const previewUrl = page.url();
  await page.route(/\/a\//, (route) => route.continue({ url: previewUrl }));
  await page.goto(`/a/${article.shortCode}?api=${server.url}`);

  await page.getByRole("button", { name: "Continue" }).tap();
  await page.getByRole("button", { name: "I'm 16 or older" }).tap();
  await page.getByRole("checkbox", { name: "Arts" }).tap();
  await page.getByRole("button", { name: "Start reading" }).tap();

  await expect(page.getByText(article.takeaway)).toBeVisible();
});

test("the public page loads its style and fonts under the content security policy", async ({
  server,
  page,
}) => {
  const article = await createTestArticle(server);
  const errors: string[] = [];
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));

  await page.goto(`${server.url}/a/${article.shortCode}`, { waitUntil: "networkidle" });

  await expect(page.getByRole("heading", { level: 1 })).toHaveCSS("font-family", /^Literata/);
  expect(errors).toEqual([]);
});
