import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getCurrentRouteName, renderScreen, SAMPLE_ARTICLES, SAMPLE_USERS } from "@test/support";

import { createBackendWithDraft, press, typeText } from "./composerSupport";

const { title } = SAMPLE_ARTICLES.health;

function openList(options = {}) {
  return renderScreen("MyArticles", undefined, { user: SAMPLE_USERS.writer, ...options });
}

async function selectMenuItem(itemTitle, label) {
  await press(`More options for ${itemTitle}`);
  fireEvent.press(await screen.findByText(label));
}

it("opens an article's stats", async () => {
  await openList();

  await press(`Stats for ${title}`);

  expect(getCurrentRouteName()).toBe("ArticleStats");
});

it("offers sign-in when there is no session", async () => {
  await openList({ user: undefined });

  await press("Sign in");

  expect(getCurrentRouteName()).toBe("SignIn");
});

it("marks an article whose changes are not published", async () => {
  await openList();
  await press(`Edit ${title}`);
  await screen.findByLabelText("Title");

  typeText("Title", "A new title");
  await press("Close");

  expect(await screen.findByText("Unpublished changes")).toBeOnTheScreen();
});

it("lists a draft that was written offline", async () => {
  const { backend } = await openList({ user: SAMPLE_USERS.member });
  await screen.findByText("Your ideas will collect here");
  act(() => backend.setOnline(false));
  await press("Write an article");
  fireEvent.press(await screen.findByRole("radio", { name: "Food" }));
  await press("Next");

  typeText("Title", "Written offline");
  await press("Close");

  expect(await screen.findByText("Written offline")).toBeOnTheScreen();
});

it("deletes a draft after asking", async () => {
  await openList({ user: SAMPLE_USERS.member, backend: createBackendWithDraft() });

  await selectMenuItem("Stale bread", "Delete draft");
  await press("Delete");

  expect(await screen.findByText("Your ideas will collect here")).toBeOnTheScreen();
});

it("deletes an article after asking", async () => {
  await openList();

  await selectMenuItem(title, "Delete article");
  await press("Delete");

  await waitFor(() => expect(screen.queryByRole("button", { name: `Edit ${title}` })).toBeNull());
});

it("keeps the article and says why when the deletion fails", async () => {
  const { backend } = await openList();
  backend.api.setFault("DELETE /articles/{id}", { type: "fail" });

  await selectMenuItem(title, "Delete article");
  await press("Delete");

  expect(await screen.findByText(/Can't reach Asimon/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: `Edit ${title}` })).toBeOnTheScreen();
});
