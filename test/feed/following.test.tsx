import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api";
import { createArticle, getCurrentRouteName, renderApp, SAMPLE_USERS } from "@test/support";

import { addFollow } from "../../dev/fake/follows";
import { createFeedBackend, getCardTitles } from "./feedSteps";

const { member, writer } = SAMPLE_USERS;

async function openFollowing(options) {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByRole("tab", { name: "Following" }));
  return app;
}

it("asks a guest to sign in", async () => {
  await openFollowing({});

  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(getCurrentRouteName()).toBe("SignIn");
});

it("leads a member who follows nobody back to For You", async () => {
  await openFollowing({ user: member });

  fireEvent.press(await screen.findByRole("button", { name: "Browse For You" }));

  expect(screen.getByRole("tab", { name: "For You" })).toBeSelected();
});

it("puts a newer article first only when the reader asks for it", async () => {
  const { backend } = createFeedBackend(2);
  addFollow(backend.state, member.id, writer.id);
  await openFollowing({ user: member, backend });
  await screen.findByText("Idea 1.");
  const publishedAt = "2027-01-01T09:00:00.000Z";
  backend.state.articles.push(createArticle(999, { title: "Newest idea.", publishedAt }));
  await act(() => queryClient.invalidateQueries({ queryKey: ["feed"] }));
  const newArticlesButton = await screen.findByRole("button", { name: "New articles" });
  expect(getCardTitles()[0]).toBe("Idea 1.");

  fireEvent.press(newArticlesButton);

  await waitFor(() => expect(getCardTitles()).toEqual(["Newest idea.", "Idea 1.", "Idea 2."]));
});
