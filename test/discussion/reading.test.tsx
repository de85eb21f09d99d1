import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { navigationRef } from "@/navigation/navigationRef";
import { renderScreen, SAMPLE_USERS } from "@test/support";

import { isFollowing } from "../../dev/fake/follows";
import { createInsight, SAMPLE_INSIGHT } from "../../dev/fake/insights";
import { createReply } from "../../dev/fake/replies";
import {
  ARTICLE_ID,
  createBackend,
  createOwnInsight,
  openDiscussion,
  pressButton,
  waitForDiscussion,
} from "./discussionSteps";

const DISCUSSION_ROUTE = "GET /articles/{id}/discussion";
const { member, otherMember, writer } = SAMPLE_USERS;

function createInsights(count) {
  return Array.from({ length: count }, (_, index) =>
    createInsight(index + 2, { userId: otherMember.id }),
  );
}

function createReplies(count) {
  return Array.from({ length: count }, (_, index) =>
    createReply(index + 1, { userId: otherMember.id }),
  );
}

function getList() {
  return screen.UNSAFE_getAllByType(FlatList).at(-1);
}

it("is locked for a guest, with the count of insights", async () => {
  await renderScreen("Discussion", { articleId: ARTICLE_ID });

  expect(await screen.findByText(/1 reader has written theirs/)).toBeOnTheScreen();
  expect(screen.queryByText(SAMPLE_INSIGHT.text)).toBeNull();
});

it("leads from the locked state to the insight box", async () => {
  await openDiscussion(createBackend([]));

  await pressButton("Write my insight");

  expect(await screen.findByLabelText("Your insight")).toBeOnTheScreen();
});

it("lets the writer read without an insight, but not reply", async () => {
  await openDiscussion(createBackend([]), writer);

  expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Write a reply")).toBeNull();
  expect(screen.queryByText("Reply")).toBeNull();
});

it("lists the viewer's insight first, then the newest", async () => {
  const ownInsight = createOwnInsight({ sequenceNumber: 0, text: "Sample insight of mine" });
  await openDiscussion(createBackend([ownInsight, ...createInsights(2)]));

  await waitForDiscussion();

  expect(screen.getAllByText(/^Sample insight/).map(({ props }) => props.children)).toEqual([
    "Sample insight of mine",
    "Sample insight 3",
    "Sample insight 2",
  ]);
});

it("labels the writer's reply", async () => {
  const insights = [createOwnInsight(), createInsight(2, { userId: writer.id, status: "flagged" })];

  await openDiscussion(createBackend(insights, [createReply(1, { userId: writer.id })]));

  expect(await screen.findByText("Writer")).toBeOnTheScreen();
});

it("keeps a withdrawing author's reply under a placeholder, marked", async () => {
  const withdrawn = createInsight(2, { userId: writer.id, status: "withdrawn" });
  const reply = createReply(1, { userId: writer.id, insightId: withdrawn.id });

  await openDiscussion(createBackend([createOwnInsight(), withdrawn], [reply]));

  expect(await screen.findByText("This insight was withdrawn.")).toBeOnTheScreen();
  expect(screen.getByText(reply.text)).toBeOnTheScreen();
  expect(screen.getByText("insight withdrawn")).toBeOnTheScreen();
});

it("mounts only the first rows of a long discussion", async () => {
  await openDiscussion(createBackend([createOwnInsight(), ...createInsights(20)]));

  expect(await screen.findByText("Sample insight 21")).toBeOnTheScreen();
  expect(screen.queryByText("Sample insight 2")).toBeNull();
});

it("loads older insights at the end of the list", async () => {
  await openDiscussion(createBackend([createOwnInsight(), ...createInsights(20)]));
  await waitForDiscussion();

  await act(async () => fireEvent(getList(), "endReached"));

  await waitFor(() => expect(getList().props.data.at(-1).thread.id).toBe(SAMPLE_INSIGHT.id));
});

it("loads more replies on request", async () => {
  await openDiscussion(createBackend([createOwnInsight()], createReplies(5)));

  await pressButton("Show more replies");

  expect(await screen.findByText("Sample reply 5")).toBeOnTheScreen();
  expect(screen.queryByText("Show more replies")).toBeNull();
});

it("keeps a thread expanded when the discussion is refetched", async () => {
  const replies = createReplies(5);
  const { backend } = await openDiscussion(createBackend([createOwnInsight()], replies));
  await pressButton("Show more replies");
  await screen.findByText("Sample reply 5");
  await act(async () => backend.setOnline(false));
  replies[3].status = "deleted";

  await act(async () => backend.setOnline(true));

  await waitFor(() => expect(screen.queryByText("Sample reply 4")).toBeNull());
  expect(screen.getByText("Sample reply 5")).toBeOnTheScreen();
});

it("loads on Retry after a failure", async () => {
  const backend = createBackend([createOwnInsight()]);
  backend.api.setFault(DISCUSSION_ROUTE, { type: "refuse", status: 500, code: "internal_error" });
  await openDiscussion(backend);
  await screen.findByText("That didn't load");
  backend.api.clearFault(DISCUSSION_ROUTE);

  await pressButton("Retry");

  expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
});

it("follows and unfollows the discussion", async () => {
  const { backend } = await openDiscussion();

  await pressButton("Follow");
  await waitFor(() => expect(isFollowing(backend.state, member.id, ARTICLE_ID)).toBe(true));
  await pressButton("Following");

  await waitFor(() => expect(isFollowing(backend.state, member.id, ARTICLE_ID)).toBe(false));
});

it("records the visit on opening and on leaving", async () => {
  const { backend } = await openDiscussion();
  const listRequests = () => backend.api.getRequests("PUT /articles/{id}/discussion/opened");
  await waitFor(() => expect(listRequests()).toHaveLength(1));

  await act(async () => navigationRef.goBack());

  await waitFor(() => expect(listRequests()).toHaveLength(2));
});
