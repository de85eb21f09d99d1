import { act, screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api";
import { refreshDiscussion } from "@/features/discussion/discussionCache";
import { SAMPLE_USERS } from "@test/support";

import { toThread } from "../../dev/fake/discussions";
import { createInsight, getInsights, SAMPLE_INSIGHT } from "../../dev/fake/insights";
import { createReply, getReplies, toReply } from "../../dev/fake/replies";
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

/** Resolves after the refetch that follows the subscription. */
async function openLiveDiscussion(backend = createBackend([createOwnInsight()])) {
  await openDiscussion(backend);
  await waitForDiscussion();
  await waitFor(() => expect(backend.api.getRequests(DISCUSSION_ROUTE)).toHaveLength(2));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return backend;
}

function emitEvent({ socket }, event) {
  return act(async () => socket.emit({ discussionId: ARTICLE_ID, ...event }));
}

function postInsight(backend) {
  const insight = createInsight(2, { userId: writer.id });
  getInsights(backend.state).push(insight);
  const thread = toThread(backend.state, member.id, insight);
  return emitEvent(backend, { type: "insight.posted", insight: thread });
}

function postReply(backend) {
  const reply = createReply(1, { userId: otherMember.id });
  getReplies(backend.state).push(reply);
  return emitEvent(backend, { type: "reply.posted", reply: toReply(backend.state, reply) });
}

it("withholds a new insight until its control is pressed", async () => {
  const backend = await openLiveDiscussion();
  await postInsight(backend);
  await screen.findByText("1 new insight");
  expect(screen.queryByText("Sample insight 2")).toBeNull();

  await pressButton("1 new insight");

  expect(screen.getByText("Sample insight 2")).toBeOnTheScreen();
  expect(screen.getByText("3 insights")).toBeOnTheScreen();
});

it("shows a new insight at once when there is no other", async () => {
  const backend = createBackend([]);
  backend.state.insights = [createOwnInsight()];
  await openLiveDiscussion(backend);

  await postInsight(backend);

  expect(await screen.findByText("Sample insight 2")).toBeOnTheScreen();
});

it("adds a new reply to its thread", async () => {
  const backend = await openLiveDiscussion();

  await postReply(backend);

  expect(await screen.findByText("Sample reply 1")).toBeOnTheScreen();
});

it("keeps a reply that arrives during a refetch", async () => {
  const backend = await openLiveDiscussion();
  let releaseResponse;
  const until = new Promise((resolve) => (releaseResponse = resolve));
  backend.api.setFault(DISCUSSION_ROUTE, { type: "delay", until });
  void refreshDiscussion(ARTICLE_ID);
  await waitFor(() => expect(backend.api.getRequests(DISCUSSION_ROUTE)).toHaveLength(3));

  await postReply(backend);
  releaseResponse();

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await screen.findByText("Sample reply 1")).toBeOnTheScreen();
});

it("removes another member's removed reply", async () => {
  const reply = createReply(1, { userId: otherMember.id });
  const backend = await openLiveDiscussion(createBackend([createOwnInsight()], [reply]));

  await emitEvent(backend, {
    type: "item.status",
    itemType: "reply",
    id: reply.id,
    status: "removed",
  });

  await waitFor(() => expect(screen.queryByText(reply.text)).toBeNull());
});

it("replaces an insight that is being checked again with a placeholder", async () => {
  const backend = await openLiveDiscussion();
  const { id, text } = SAMPLE_INSIGHT;

  await emitEvent(backend, { type: "item.status", itemType: "insight", id, status: "hidden" });

  expect(await screen.findByText("This insight isn't available right now.")).toBeOnTheScreen();
  expect(screen.queryByText(text)).toBeNull();
});

it("shows Offline while the socket is down, then fetches what it missed", async () => {
  const backend = await openLiveDiscussion();

  act(() => backend.socket.dropConnections());
  getReplies(backend.state).push(createReply(1, { userId: otherMember.id }));

  expect(screen.getByText("Offline. Reconnecting…")).toBeOnTheScreen();
  expect(await screen.findByText("Sample reply 1")).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
