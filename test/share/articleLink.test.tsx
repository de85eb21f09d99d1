import { getCurrentRouteName, renderApp, renderScreen, SAMPLE_ARTICLES } from "@test/support";
import { act, screen } from "@testing-library/react-native";

import { navigationRef } from "@/navigation";

const { takeaway } = SAMPLE_ARTICLES.health;

it("opens the linked article", async () => {
  await renderScreen("ArticleLink", { shortCode: "sample1" });

  expect(await screen.findByText(takeaway)).toBeOnTheScreen();
});

it("goes back from the linked article to the feed", async () => {
  await renderScreen("ArticleLink", { shortCode: "sample1" });
  await screen.findByText(takeaway);

  await act(async () => navigationRef.goBack());

  expect(getCurrentRouteName()).toBe("Feed");
});

it("says that the article of an unknown code is unavailable", async () => {
  await renderScreen("ArticleLink", { shortCode: "unknown" });

  expect(await screen.findByText("This article is no longer available")).toBeOnTheScreen();
});

it("opens a link that arrived offline once the connection is back", async () => {
  const { backend } = await renderApp();
  await act(async () => backend.setOnline(false));
  await act(async () => navigationRef.navigate("ArticleLink", { shortCode: "sample1" }));

  await act(async () => backend.setOnline(true));

  expect(await screen.findByText(takeaway)).toBeOnTheScreen();
});
