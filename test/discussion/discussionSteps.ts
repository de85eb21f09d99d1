import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeBackend, renderScreen, SAMPLE_ARTICLES, SAMPLE_USERS } from "@test/support";

import { createInsight, getInsights, type FakeInsight } from "../../dev/fake/insights";
import { getReplies, type FakeReply } from "../../dev/fake/replies";

export const ARTICLE_ID = SAMPLE_ARTICLES.health.id;

/** The member's insight, with an open edit window. */
export function createOwnInsight(fields: Partial<FakeInsight> = {}) {
  return createInsight(1000, {
    userId: SAMPLE_USERS.member.id,
    text: "Tiredness is a message, not a fault.",
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

/** A backend that has these posts in addition to the sample insight. */
export function createBackend(insights: FakeInsight[], replies: FakeReply[] = []) {
  const backend = createFakeBackend();
  getInsights(backend.state).push(...insights);
  getReplies(backend.state).push(...replies);
  return backend;
}

export function openDiscussion(
  backend = createBackend([createOwnInsight()]),
  user = SAMPLE_USERS.member,
) {
  return renderScreen("Discussion", { articleId: ARTICLE_ID }, { backend, user });
}

export async function pressButton(name: string) {
  const button = await screen.findByRole("button", { name });
  // The handler's promise is not awaited, since it can wait for a dialog.
  await act(async () => void fireEvent.press(button));
}

export async function selectMenuItem(menuLabel: string, title: string) {
  await pressButton(menuLabel);
  const item = await screen.findByRole("menuitem", { name: title });
  await act(async () => fireEvent.press(item));
}

/** Presses a dialog's button, which is rendered after any button of that name on the screen. */
export async function confirmDialog(title: string, buttonName: string) {
  await screen.findByText(title);
  const buttons = screen.getAllByRole("button", { name: buttonName });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function typeReply(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Write a reply"), text);
}

export async function sendReply(text: string) {
  await typeReply(text);
  await pressButton("Send reply");
}

export function waitForDiscussion() {
  return screen.findByRole("button", { name: /^Follow/ });
}
