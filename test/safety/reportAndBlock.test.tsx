import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  createFakeBackend,
  getCurrentRouteName,
  pressButton,
  renderScreen,
  SAMPLE_ARTICLES,
  SAMPLE_USERS,
} from "@test/support";

import { getBlocks } from "../../dev/fake/blocks";
import { createInsight, getInsights, SAMPLE_INSIGHT } from "../../dev/fake/insights";
import { getReports } from "../../dev/fake/targets";

const { member: user, writer, otherMember } = SAMPLE_USERS;
const article = SAMPLE_ARTICLES.health;

async function selectMenuItem(title, menuLabel = "More options") {
  await pressButton(menuLabel);
  fireEvent.press(await screen.findByText(title));
}

async function openArticle(options = { user }) {
  const app = await renderScreen("Article", { articleId: article.id }, options);
  await screen.findByRole("heading", { name: article.title });
  return app;
}

async function fillReport(note) {
  const app = await openArticle();
  await selectMenuItem("Report");
  fireEvent.press(await screen.findByRole("radio", { name: "Advertising" }));
  fireEvent.changeText(screen.getByLabelText("Add a note (optional)"), note);
  return app;
}

describe("reporting", () => {
  it("sends the rule and the note, then offers a block", async () => {
    const { backend } = await fillReport("It sells coffee.");

    await pressButton("Send report");

    expect(await screen.findByRole("button", { name: "Block Maya Stern" })).toBeOnTheScreen();
    expect(getReports(backend.state)).toMatchObject([
      { targetId: article.id, ruleId: "advertising", note: "It sells coffee." },
    ]);
  });

  it("disables Send while the note is over the limit", async () => {
    await fillReport("a".repeat(501));

    expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
  });

  it("keeps the note when the request fails", async () => {
    const { backend } = await fillReport("It sells coffee.");
    backend.api.setFault("POST /reports", { type: "refuse", status: 500, code: "internal_error" });

    await pressButton("Send report");

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("It sells coffee.")).toBeOnTheScreen();
  });

  it("asks before closing discards a note", async () => {
    await fillReport("It sells coffee.");

    await pressButton("Close");
    await pressButton("Keep writing");

    expect(await screen.findByDisplayValue("It sells coffee.")).toBeOnTheScreen();
  });

  it("sends a guest to sign-in", async () => {
    await openArticle({});

    await selectMenuItem("Report");

    await waitFor(() => expect(getCurrentRouteName()).toBe("SignIn"));
  });
});

describe("blocking", () => {
  it("closes the blocked writer's article", async () => {
    await openArticle();

    await selectMenuItem("Block Maya Stern");
    await pressButton("Block");

    await waitFor(() => expect(getCurrentRouteName()).toBe("Feed"));
  });

  it("removes the writer from the persisted cache", async () => {
    const getStoredCache = () => AsyncStorage.getItem("asimon.queries");
    await openArticle();
    await waitFor(async () => expect(await getStoredCache()).toContain(writer.id));

    await selectMenuItem("Block Maya Stern");
    await pressButton("Block");

    await waitFor(async () => expect(await getStoredCache()).not.toContain(writer.id));
  });

  it("deletes the downloaded photos", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
    await openArticle();

    await selectMenuItem("Block Maya Stern");
    await pressButton("Block");

    await screen.findByText("You blocked Maya Stern");
    expect(clearDiskCache).toHaveBeenCalled();
  });

  it("hides an insight without waiting for the refetch", async () => {
    const backend = createFakeBackend();
    getInsights(backend.state).push(createInsight(2, { userId: user.id }));
    await renderScreen("Discussion", { articleId: article.id }, { user, backend });
    await selectMenuItem("Block Noam Levi", "Options for the insight by Noam Levi");
    backend.api.setFault("GET /articles/{id}/discussion", {
      type: "delay",
      until: new Promise(() => {}),
    });

    await pressButton("Block");

    await screen.findByText("You blocked Noam Levi");
    await waitFor(() => expect(screen.queryByText(SAMPLE_INSIGHT.text)).toBeNull());
  });

  it("stays on the article and offers Retry while offline", async () => {
    const { backend } = await openArticle();
    await selectMenuItem("Block Maya Stern");
    await act(async () => backend.setOnline(false));

    await pressButton("Block");

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(getCurrentRouteName()).toBe("Article");
  });

  it("unblocks from the blocked list", async () => {
    const backend = createFakeBackend();
    getBlocks(backend.state).push({
      blockerId: user.id,
      blockedId: otherMember.id,
      createdAt: user.createdAt,
    });
    await renderScreen("BlockedUsers", undefined, { user, backend });

    await pressButton("Unblock Noam Levi");

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});
