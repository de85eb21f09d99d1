import type { Locator } from "@playwright/test";

import type { TestApp } from "./app.ts";

export function getInsightInput({ page, t }: TestApp): Locator {
  return page.getByRole("textbox", { name: t("insight.yourInsight") });
}

export function getReplyInput({ page, t }: TestApp): Locator {
  return page.getByRole("textbox", { name: t("discussion.reply.placeholder") });
}

/** Skips the screens below the top one, which stay in the DOM. */
export function getVisibleText({ page }: TestApp, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function sendInsight(app: TestApp, text: string): Promise<void> {
  await getInsightInput(app).fill(text);
  await app.page.getByRole("button", { name: app.t("insight.send") }).tap();
}

export async function sendReply(app: TestApp, text: string): Promise<void> {
  await getReplyInput(app).fill(text);
  await app.page.getByRole("button", { name: app.t("discussion.reply.send") }).tap();
}
