import { expect, test } from "./support/fixtures.ts";

test("a new reader reaches the feed and is not onboarded again", async ({ openApp }) => {
  const { page, restart } = await openApp({ isOnboarded: false });

  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "I'm 16 or older" }).click();
  await page.getByRole("checkbox", { name: "Health" }).click();
  await page.getByRole("button", { name: "Start reading" }).click();
  await page.getByRole("tab", { name: "Feed" }).waitFor();
  await restart();

  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
});

test("choosing Hebrew on an English phone mirrors the layout", async ({ openApp }) => {
  const { page } = await openApp({ isOnboarded: false, language: "en" });

  await page.getByRole("radio", { name: "עברית" }).click();

  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await expect(page.getByRole("radio", { name: "עברית" })).toBeChecked();
});

test("choosing English on a Hebrew phone restores left to right", async ({ openApp }) => {
  const { page } = await openApp({ isOnboarded: false, language: "he" });
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");

  await page.getByRole("radio", { name: "English" }).click();

  await expect(page.locator("html")).toHaveAttribute("dir", "ltr");
  await expect(page.getByRole("radio", { name: "English" })).toBeChecked();
});
