import { randomUUID } from "node:crypto";

import { expect, type Locator } from "@playwright/test";

import type { TestClient } from "../../server/test/support/client.ts";
import type { TestApp } from "./app.ts";

export function getComposerRoute(draftId: string) {
  return { name: "Composer", params: { draftId } } as const;
}

/** Saves a draft as another device would, and returns its id. */
export async function saveServerDraft(author: TestClient, content: object): Promise<string> {
  const id = randomUUID();
  await author.put(`/drafts/${id}`, { ...content, revision: 0 }).expect(200);
  return id;
}

export function getButton({ page }: TestApp, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getSectionInput({ page, t }: TestApp, number: number): Locator {
  return page.getByRole("textbox", { name: t("composer.section.label", { number }) });
}

export function getLineInput(
  { page, t }: TestApp,
  field: "title" | "teaser" | "takeaway",
): Locator {
  return page.getByRole("textbox", { name: t(`composer.fields.${field}`) });
}

export async function goForward(app: TestApp, stepCount = 1): Promise<void> {
  for (let index = 0; index < stepCount; index += 1) {
    await getButton(app, app.t("common.next")).tap();
  }
}

export async function addPhoto(app: TestApp, buffer: Buffer): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await getButton(app, app.t("composer.photo.add")).first().tap();
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

export function tapSpeakIt({ page, t }: TestApp): Promise<void> {
  return page.getByRole("button", { name: t("speech.title") }).tap();
}

/** Starts recording on the Speak screen, and waits until the timer shows `seconds` (up to 9). */
export async function recordUntil(app: TestApp, seconds: number): Promise<void> {
  await app.page.getByRole("button", { name: app.t("speech.record.start") }).tap();
  await expect(app.page.getByRole("timer")).not.toHaveText(new RegExp(`0:0[0-${seconds - 1}]`));
}

export function finishRecording({ page, t }: TestApp): Promise<void> {
  return page.getByRole("button", { name: t("speech.record.finish") }).tap();
}

export function waitForSave({ page, t }: TestApp): Promise<void> {
  return page.getByText(t("composer.save.saved"), { exact: true }).waitFor();
}
