import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getCachedDiscussion } from "@/features/discussion/discussionCache";
import { getCurrentRouteName, renderScreen, SAMPLE_USERS } from "@test/support";

import { getInsights, SAMPLE_INSIGHT } from "../../dev/fake/insights";
import {
  ARTICLE_ID,
  confirmDialog,
  createBackend,
  createOwnInsight,
  openDiscussion,
  pressButton,
  selectMenuItem,
  waitForDiscussion,
} from "../discussion/discussionSteps";

const NEW_TEXT = "Tiredness is a bill that arrives later.";

async function openOwnInsight(fields) {
  const insight = createOwnInsight(fields);
  const app = await openDiscussion(createBackend([insight]));
  await screen.findByText(insight.text);
  return { ...app, insight };
}

async function typeEdit() {
  await pressButton("Edit");
  fireEvent.changeText(screen.getByLabelText("Your insight"), NEW_TEXT);
}

function emitStatus({ socket }, insight, fields) {
  const { id, status } = Object.assign(insight, fields);
  const event = { type: "item.status", discussionId: ARTICLE_ID, itemType: "insight", id, status };
  return act(async () => socket.emit(event));
}

it("checks an edited insight again", async () => {
  const { insight } = await openOwnInsight();
  await typeEdit();

  await pressButton("Save");

  expect(await screen.findByText("Checking…")).toBeOnTheScreen();
  expect(screen.getByText(NEW_TEXT)).toBeOnTheScreen();
  expect(insight).toMatchObject({ text: NEW_TEXT, revision: 2 });
});

it("keeps the edited text when saving fails", async () => {
  const { backend } = await openOwnInsight();
  backend.api.setFault("PATCH /insights/{id}", { type: "fail" });
  await typeEdit();

  await pressButton("Save");

  expect(await screen.findByText(/Can't reach Asimon/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NEW_TEXT)).toBeOnTheScreen();
});

it("offers to copy an unsaved edit whose window has closed", async () => {
  const { insight, restart } = await openOwnInsight();
  await typeEdit();
  insight.editableUntil = "2026-01-01T00:00:00.000Z";

  await restart();

  expect(await screen.findByRole("button", { name: "Copy" })).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NEW_TEXT)).toBeOnTheScreen();
});

it("sends the edited text of an insight that was queued offline", async () => {
  const user = SAMPLE_USERS.member;
  const { backend } = await renderScreen("Article", { articleId: ARTICLE_ID }, { user });
  fireEvent.changeText(await screen.findByLabelText("Your insight"), "A first version.");
  await act(async () => backend.setOnline(false));
  await pressButton("Save and join the discussion");
  await typeEdit();
  await pressButton("Save");

  await act(async () => backend.setOnline(true));

  await waitFor(() => expect(getInsights(backend.state).at(-1).text).toBe(NEW_TEXT));
});

it("offers Share instead of Edit after ten minutes", async () => {
  await openOwnInsight({ createdAt: new Date(Date.now() - 11 * 60_000).toISOString() });
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();

  await pressButton("Share");

  expect(getCurrentRouteName()).toBe("ShareInsight");
});

it("locks the discussion after the insight is deleted", async () => {
  await openOwnInsight();
  await waitForDiscussion();

  await selectMenuItem("Options for your insight", "Delete");
  await confirmDialog("Delete your insight?", "Delete");

  expect(await screen.findByText("Write your insight to join.")).toBeOnTheScreen();
  expect(getCachedDiscussion(ARTICLE_ID)).toBeUndefined();
});

it("ends access and names the rule when the insight is removed", async () => {
  const { backend, insight } = await openOwnInsight();
  await waitForDiscussion();

  await emitStatus(backend, insight, { status: "removed", removalRuleId: "advertising" });

  expect(await screen.findByText(/Advertising/)).toBeOnTheScreen();
  expect(screen.getByText(insight.text)).toBeOnTheScreen();
  expect(getCachedDiscussion(ARTICLE_ID)).toBeUndefined();
});

it("drops the cached discussion when access ended while the socket was closed", async () => {
  const { backend, insight } = await openOwnInsight();
  await waitForDiscussion();
  await act(async () => backend.setOnline(false));
  insight.status = "flagged";

  await act(async () => backend.setOnline(true));

  expect(await screen.findByText("Waiting for review")).toBeOnTheScreen();
  expect(getCachedDiscussion(ARTICLE_ID)).toBeUndefined();
});

it("opens the discussion when a flagged insight is approved", async () => {
  const { backend, insight } = await openOwnInsight({ status: "flagged" });
  await screen.findByText("The discussion opens after review");

  await emitStatus(backend, insight, { status: "posted" });

  expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
});

it("clears Checking… when the check's event was missed", async () => {
  const { insight } = await openOwnInsight({ status: "pending" });
  await waitForDiscussion();

  insight.status = "posted";

  await waitFor(() => expect(screen.queryByText("Checking…")).toBeNull());
});
