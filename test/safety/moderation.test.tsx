import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { expireSession } from "@/api/session";
import { useSessionStore } from "@/stores/sessionStore";
import {
  createFakeBackend,
  getCurrentRouteName,
  pressButton,
  renderScreen,
  SAMPLE_ARTICLES,
  SAMPLE_USERS,
} from "@test/support";

import { createInsight, getInsights } from "../../dev/fake/insights";
import { getAppeals } from "../../dev/fake/targets";

const { member, moderator } = SAMPLE_USERS;

function createBackendWithInsight(fields) {
  const backend = createFakeBackend();
  const insight = createInsight(2, {
    userId: member.id,
    text: "Buy it at www.shop.example",
    ...fields,
  });
  getInsights(backend.state).push(insight);
  return { backend, insight, target: { targetType: "insight", targetId: insight.id } };
}

describe("the review queue", () => {
  async function openQueue(user = moderator) {
    const context = createBackendWithInsight({ status: "flagged" });
    await renderScreen("ModerationQueue", undefined, { user, backend: context.backend });
    return context;
  }

  it("posts an approved insight and drops it from the queue", async () => {
    const { insight } = await openQueue();

    await pressButton("Approve");

    expect(await screen.findByText("All clear")).toBeOnTheScreen();
    expect(insight.status).toBe("posted");
  });

  it("removes under the chosen rule instead of the suspected one", async () => {
    const { insight } = await openQueue();
    await pressButton("Remove…");

    fireEvent.press(await screen.findByRole("radio", { name: "Threats" }));
    await pressButton("Remove insight");

    expect(await screen.findByText("All clear")).toBeOnTheScreen();
    expect(insight).toMatchObject({ status: "removed", removalRuleId: "threats" });
  });

  it("shows the new text when the item changed before the decision", async () => {
    const { insight } = await openQueue();
    await screen.findByRole("button", { name: "Approve" });
    Object.assign(insight, { text: "An edited sentence.", revision: 2 });

    await pressButton("Approve");

    expect(await screen.findByText("An edited sentence.")).toBeOnTheScreen();
    expect(insight.status).toBe("flagged");
  });

  it("does not reopen when a decision finishes after the moderator has left", async () => {
    const { backend } = await openQueue();
    let releaseResponse;
    const until = new Promise((resolve) => (releaseResponse = resolve));
    backend.api.setFault("POST /moderation/decisions", { type: "delay", until });
    await pressButton("Approve");
    await pressButton("Back");

    releaseResponse();

    await screen.findByText("Approved");
    expect(getCurrentRouteName()).toBe("Feed");
  });

  it("shows a member the server's refusal", async () => {
    await openQueue(member);

    expect(await screen.findByText("Only moderators can do this.")).toBeOnTheScreen();
  });

  it("restores an appealed insight", async () => {
    const { backend, insight, target } = createBackendWithInsight({
      status: "removed",
      removalRuleId: "hate",
    });
    getAppeals(backend.state).push({
      ...target,
      text: "A mistake.",
      status: "open",
      createdAt: insight.createdAt,
    });
    await renderScreen("ModerationQueue", undefined, { user: moderator, backend });

    fireEvent.press(await screen.findByRole("tab", { name: "Appeals 1" }));
    await pressButton("Restore");

    await screen.findByText("Restored. The author was told.");
    expect(insight.status).toBe("posted");
  });
});

describe("an appeal", () => {
  async function fillAppeal() {
    const { backend, target } = createBackendWithInsight({
      status: "removed",
      removalRuleId: "advertising",
    });
    await renderScreen("Appeal", target, { user: member, backend });
    fireEvent.changeText(await screen.findByLabelText("Your appeal"), "It was only a tip.");
    return backend;
  }

  it("replaces the form with its state once sent", async () => {
    await fillAppeal();

    await pressButton("Send appeal");

    expect(await screen.findByText("Appeal under review")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send appeal" })).toBeNull();
  });

  it("keeps its text when the request fails", async () => {
    const backend = await fillAppeal();
    backend.api.setFault("POST /appeals", { type: "refuse", status: 500, code: "internal_error" });

    await pressButton("Send appeal");

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByDisplayValue("It was only a tip.")).toBeOnTheScreen();
  });

  it("opens sign-in when the session has expired", async () => {
    await fillAppeal();
    await act(() => expireSession(useSessionStore.getState().token));

    await pressButton("Send appeal");

    await waitFor(() => expect(getCurrentRouteName()).toBe("SignIn"));
  });

  it("shows the stored appeal when a retry follows a lost response", async () => {
    const backend = await fillAppeal();
    const { id: targetId, createdAt } = getInsights(backend.state).at(-1);
    getAppeals(backend.state).push({
      targetType: "insight",
      targetId,
      text: "It was only a tip.",
      status: "open",
      createdAt,
    });

    await pressButton("Send appeal");

    expect(await screen.findByText("Appeal under review")).toBeOnTheScreen();
  });
});

it("tells a suspended writer on their own article", async () => {
  const user = { ...SAMPLE_USERS.writer, suspensionRuleId: "advertising" };
  const article = SAMPLE_ARTICLES.health;

  await renderScreen("Article", { articleId: article.id }, { user });

  await screen.findByRole("heading", { name: article.title });
  // One notice is above the article, and one replaces the insight box.
  expect(screen.getAllByText(/Your writing is suspended/)).toHaveLength(2);
});
