import { act, screen, waitFor } from "@testing-library/react-native";

import { signOut } from "@/api";
import { enqueueWrite } from "@/features/writeQueue/writeQueueStore";
import { navigationRef } from "@/navigation/navigationRef";
import { hasUnsentWriting } from "@/stores/accountStore";
import { renderApp, SAMPLE_ARTICLES, SAMPLE_USERS, signInAs } from "@test/support";

import { deleteSessions } from "../../dev/fake/auth";
import { createInsight, SAMPLE_INSIGHT } from "../../dev/fake/insights";
import { createReply, getReplies } from "../../dev/fake/replies";
import { getArticles } from "../../dev/fake/sampleArticles";
import {
  ARTICLE_ID,
  confirmDialog,
  createBackend,
  createOwnInsight,
  openDiscussion,
  pressButton,
  selectMenuItem,
  sendReply,
  waitForDiscussion,
} from "../discussion/discussionSteps";

const REPLY_ROUTE = "POST /insights/{id}/replies";
const { member, otherMember } = SAMPLE_USERS;

function listReplyTexts({ state }) {
  return getReplies(state).map(({ text }) => text);
}

async function queueReplyOffline(text) {
  const app = await openDiscussion();
  await waitForDiscussion();
  await act(async () => app.backend.setOnline(false));
  await sendReply(text);
  return app;
}

it("shows progress while the server is slow", async () => {
  const { backend } = await openDiscussion();
  await waitForDiscussion();
  backend.api.setFault(REPLY_ROUTE, { type: "delay", until: new Promise(() => undefined) });

  await sendReply("Agreed.");

  expect(await screen.findByText("Sending…")).toBeOnTheScreen();
});

it("stores a reply once when its response is lost", async () => {
  const { backend } = await openDiscussion();
  await waitForDiscussion();
  backend.api.setFault(REPLY_ROUTE, { type: "dropResponse" });
  await sendReply("Agreed.");
  await screen.findByText(/Not sent yet/);

  backend.api.clearFault(REPLY_ROUTE);

  await waitFor(() => expect(hasUnsentWriting()).toBe(false));
  expect(listReplyTexts(backend)).toEqual(["Agreed."]);
  expect(screen.getAllByText("Agreed.")).toHaveLength(1);
});

it("shows a queued reply in the cached discussion after an offline restart", async () => {
  const { restart } = await queueReplyOffline("Agreed.");

  await restart();

  expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
  expect(screen.getByText("Agreed.")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
});

it("deletes a queued reply without a request", async () => {
  await queueReplyOffline("Agreed.");

  await selectMenuItem("Options for your reply", "Delete");
  await confirmDialog("Delete your reply?", "Delete");

  expect(screen.queryByText("Agreed.")).toBeNull();
  expect(hasUnsentWriting()).toBe(false);
});

it("sends a refused reply on Retry", async () => {
  const { backend } = await openDiscussion();
  backend.api.setFault(REPLY_ROUTE, { type: "refuse", status: 403, code: "account_suspended" });
  await sendReply("Agreed.");
  await screen.findByText(/Your account is suspended/);
  backend.api.clearFault(REPLY_ROUTE);

  await pressButton("Retry");

  await waitFor(() => expect(listReplyTexts(backend)).toEqual(["Agreed."]));
});

it("sends the replies around a refused one, and keeps its text", async () => {
  const articleId = SAMPLE_ARTICLES.psychology.id;
  const hiddenInsight = createInsight(2, { userId: member.id, articleId });
  const storedReply = createReply(1, { userId: member.id, text: "Stored." });
  const backend = createBackend([createOwnInsight(), hiddenInsight], [storedReply]);
  getArticles(backend.state).find(({ id }) => id === articleId).status = "removed";
  await renderApp({ backend, user: member });
  const reply = { type: "reply", articleId: ARTICLE_ID, insightId: SAMPLE_INSIGHT.id };

  await act(async () => {
    enqueueWrite({ ...reply, id: storedReply.id, text: "Stored." });
    enqueueWrite({ ...reply, id: "b", text: "Refused.", articleId, insightId: hiddenInsight.id });
    enqueueWrite({ ...reply, id: "c", text: "Valid." });
  });

  await waitFor(() => expect(listReplyTexts(backend)).toEqual(["Stored.", "Valid."]));
  await pressButton("View");
  expect(await screen.findByText("Refused.")).toBeOnTheScreen();
  expect(screen.getByText("This article is no longer available.")).toBeOnTheScreen();
});

it("sends a queued reply when its account signs in again", async () => {
  const { backend } = await queueReplyOffline("Agreed.");
  deleteSessions(backend.state, member.id);
  await act(async () => backend.setOnline(true));
  await screen.findByRole("heading", { name: "Sign in again" });

  await act(() => signInAs(backend, member));

  await waitFor(() => expect(listReplyTexts(backend)).toEqual(["Agreed."]));
});

it("neither shows nor sends anything of the previous account", async () => {
  const { backend } = await openDiscussion();
  backend.api.setFault(REPLY_ROUTE, { type: "fail" });
  await sendReply("Agreed.");
  let releaseJournal;
  const until = new Promise((resolve) => (releaseJournal = resolve));
  backend.api.setFault("GET /journal", { type: "delay", until });
  await act(async () => navigationRef.navigate("Tabs", { screen: "Journal" }));
  await waitFor(() => expect(backend.api.getRequests("GET /journal")).toHaveLength(1));

  await act(signOut);
  backend.api.clearFault(REPLY_ROUTE);
  await act(() => signInAs(backend, otherMember));
  releaseJournal();

  expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
  expect(screen.queryByText(createOwnInsight().text)).toBeNull();
  expect(hasUnsentWriting()).toBe(false);
  expect(backend.api.getRequests(REPLY_ROUTE)).toEqual([]);
});
