import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import * as discussionRows from "@/features/discussion/discussionRows";
import { SAMPLE_USERS } from "@test/support";

import { SAMPLE_INSIGHT } from "../../dev/fake/insights";
import { createReply, getReplies } from "../../dev/fake/replies";
import {
  confirmDialog,
  createBackend,
  createOwnInsight,
  openDiscussion,
  pressButton,
  selectMenuItem,
  sendReply,
  typeReply,
  waitForDiscussion,
} from "./discussionSteps";

function expectReplyUnder({ state }, insight) {
  return waitFor(() => expect(getReplies(state)).toMatchObject([{ insightId: insight.id }]));
}

function openWithOwnReply(fields) {
  const reply = createReply(1, { userId: SAMPLE_USERS.member.id, ...fields });
  return openDiscussion(createBackend([createOwnInsight()], [reply]));
}

it("replies under the viewer's own insight by default", async () => {
  const { backend } = await openDiscussion();

  await sendReply("One more thing.");

  await expectReplyUnder(backend, createOwnInsight());
});

it("replies under the insight whose Reply was tapped", async () => {
  const { backend } = await openDiscussion();

  await pressButton("Reply to Noam Levi");
  await sendReply("Well put.");

  await expectReplyUnder(backend, SAMPLE_INSIGHT);
  expect(screen.getByText("Well put.")).toBeOnTheScreen();
});

it("keeps the text when the target is cleared", async () => {
  const { backend } = await openDiscussion();
  await pressButton("Reply to Noam Levi");
  await typeReply("Well put.");

  await pressButton("Reply under your own insight instead");
  await pressButton("Send reply");

  await expectReplyUnder(backend, createOwnInsight());
});

it("keeps the draft and its target across a restart", async () => {
  const { restart } = await openDiscussion();
  await pressButton("Reply to Noam Levi");
  await typeReply("Half a thought");

  await restart();

  expect(await screen.findByText("Replying to Noam Levi")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
});

it.each([
  ["only whitespace", " \n\u200B "],
  ["1,001 characters", "a".repeat(1001)],
])("disables Send for %s", async (_name, text) => {
  await openDiscussion();

  await typeReply(text);

  expect(screen.getByRole("button", { name: "Send reply" })).toBeDisabled();
});

it("does not render the list while the user types", async () => {
  await openDiscussion();
  await waitForDiscussion();
  const listRows = jest.spyOn(discussionRows, "listDiscussionRows");
  const input = screen.getByLabelText("Write a reply");

  fireEvent.changeText(input, "Half a thought");

  expect(input).toHaveDisplayValue("Half a thought");
  expect(listRows).not.toHaveBeenCalled();
});

it("tells a suspended member why, in place of the reply box", async () => {
  const user = { ...SAMPLE_USERS.member, suspensionRuleId: "advertising" };

  await openDiscussion(createBackend([createOwnInsight()]), user);

  expect(await screen.findByText(/Your writing is suspended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Write a reply")).toBeNull();
});

it("offers no Reply while the viewer edits their insight", async () => {
  await openDiscussion();
  await waitForDiscussion();

  await pressButton("Edit");

  expect(screen.queryByRole("button", { name: "Reply to Noam Levi" })).toBeNull();
});

it("tells the author that a flagged reply waits for review", async () => {
  await openDiscussion();
  await waitForDiscussion();

  await sendReply("See www.example.com");

  expect(await screen.findByText("Waiting for review")).toBeOnTheScreen();
});

it("shows the author a removed reply with its rule", async () => {
  await openWithOwnReply({ status: "removed", removalRuleId: "advertising" });

  expect(await screen.findByText(/Advertising/)).toBeOnTheScreen();
  expect(screen.getByText("Sample reply 1")).toBeOnTheScreen();
});

it("deletes the viewer's reply after confirmation", async () => {
  const { backend } = await openWithOwnReply();

  await selectMenuItem("Options for your reply", "Delete");
  await confirmDialog("Delete your reply?", "Delete");

  await waitFor(() => expect(screen.queryByText("Sample reply 1")).toBeNull());
  expect(getReplies(backend.state)).toMatchObject([{ status: "deleted" }]);
});
