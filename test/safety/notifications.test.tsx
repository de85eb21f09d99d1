import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/navigationRef";
import {
  createFakeBackend,
  getCurrentRouteName,
  renderApp,
  renderScreen,
  SAMPLE_USERS,
} from "@test/support";

import { createInsight, getInsights } from "../../dev/fake/insights";
import { createReply, getReplies } from "../../dev/fake/replies";
import { getUsers } from "../../dev/fake/users";

const { member: user, otherMember } = SAMPLE_USERS;

function createBackendWithReply(displayName = otherMember.displayName) {
  const backend = createFakeBackend();
  const insight = createInsight(2, { userId: user.id });
  getInsights(backend.state).push(insight);
  getReplies(backend.state).push(
    createReply(1, { userId: otherMember.id, insightId: insight.id, text: "Same here." }),
  );
  getUsers(backend.state).find(({ id }) => id === otherMember.id).displayName = displayName;
  return backend;
}

it("clears the bell's dot once the list has been opened", async () => {
  await renderApp({ user, backend: createBackendWithReply() });

  fireEvent.press(await screen.findByRole("button", { name: "Notifications, some unread" }));
  await screen.findByLabelText("Unread");
  await act(async () => navigationRef.goBack());

  expect(await screen.findByRole("button", { name: "Notifications" })).toBeOnTheScreen();
});

it("opens the discussion of a reply", async () => {
  await renderScreen("Notifications", undefined, { user, backend: createBackendWithReply() });

  fireEvent.press(await screen.findByText("Same here."));

  await waitFor(() => expect(getCurrentRouteName()).toBe("Discussion"));
});

it.each([
  ["isolates a Hebrew name", "דנה", "\u200E\u2067דנה\u2069 replied to your insight"],
  ["drops a bidi override from a name", "Test\u202Eabc", "Testabc replied to your insight"],
])("%s in an English sentence", async (_behavior, name, expectedText) => {
  await renderScreen("Notifications", undefined, { user, backend: createBackendWithReply(name) });

  expect(await screen.findByText(expectedText)).toHaveStyle({ writingDirection: "ltr" });
});

it("requests no unread state for a guest", async () => {
  const { backend } = await renderApp();

  await screen.findByRole("button", { name: "Notifications" });

  expect(backend.api.getRequests("GET /notifications/unread")).toEqual([]);
});
