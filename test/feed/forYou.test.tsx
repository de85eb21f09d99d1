import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { queryClient } from "@/api";
import { recordReadEvent } from "@/features/article/readEvents";
import {
  createArticle,
  getCurrentRouteName,
  renderApp,
  SAMPLE_ARTICLES,
  SAMPLE_USERS,
  signInAs,
} from "@test/support";

import {
  createFeedBackend,
  getCardTitles,
  getReadHistory,
  pullToRefresh,
  scrollToCard,
} from "./feedSteps";

const NEWEST_ARTICLE = createArticle(999, {
  title: "Newest idea.",
  publishedAt: "2027-01-01T09:00:00.000Z",
});
const NEVER = new Promise(() => {});

async function renderFeed(count) {
  const { backend, articles } = createFeedBackend(count);
  const app = await renderApp({ backend });
  await screen.findByTestId("card-pager");
  return { ...app, articles };
}

function waitForPrefetch(backend, articleCount) {
  return waitFor(() => {
    expect(backend.api.getRequests("GET /articles/{id}")).toHaveLength(articleCount);
    expect(queryClient.isFetching()).toBe(0);
  });
}

describe("cards", () => {
  it("opens a prefetched article without waiting for the network", async () => {
    const { backend } = await renderFeed(2);
    await waitForPrefetch(backend, 2);
    backend.api.setFault("GET /articles/{id}", { type: "delay", until: NEVER });

    fireEvent.press(screen.getByText("Idea 1."));

    expect(screen.getByRole("heading", { name: "Idea 1." })).toBeOnTheScreen();
  });

  it("records only the current card as seen", async () => {
    const { articles } = await renderFeed(3);

    await scrollToCard(1);

    expect(getReadHistory().seen).toEqual([articles[1].id, articles[0].id]);
  });

  it("marks a card whose article was finished", async () => {
    const { articles } = await renderFeed(1);

    act(() => recordReadEvent(articles[0].id, "finished"));

    expect(screen.getByText("You've read this")).toBeOnTheScreen();
  });

  it("loads the next page before the reader reaches the last card", async () => {
    await renderFeed(15);

    await scrollToCard(5);

    await waitFor(() => expect(getCardTitles()).toHaveLength(15));
  });

  it("moves a screen reader's focus to the next card on its paging action", async () => {
    const sendEvent = jest.spyOn(AccessibilityInfo, "sendAccessibilityEvent");
    await renderFeed(3);

    fireEvent(screen.getByRole("button", { name: /Idea 1\./ }), "accessibilityAction", {
      nativeEvent: { actionName: "next" },
    });

    expect(sendEvent).toHaveBeenCalledWith(expect.anything(), "focus");
  });

  it("sends a guest's finished articles with the request", async () => {
    const { backend, articles } = await renderFeed(3);
    act(() => recordReadEvent(articles[0].id, "finished"));

    await pullToRefresh();

    expect(backend.api.getRequests("POST /feed/for-you").at(-1).body.guest).toMatchObject({
      finishedArticleIds: [articles[0].id],
    });
  });
});

describe("position", () => {
  it("keeps the cards up to the next one when signing in refetches the feed", async () => {
    const { backend } = await renderFeed(4);
    await scrollToCard(1);
    backend.state.articles.push(NEWEST_ARTICLE);

    await act(() => signInAs(backend, SAMPLE_USERS.member));

    await waitFor(() =>
      expect(getCardTitles()).toEqual(["Idea 1.", "Idea 2.", "Idea 3.", "Newest idea.", "Idea 4."]),
    );
  });

  it("returns to the same card after a visit to Following", async () => {
    await renderFeed(4);
    await scrollToCard(2);

    fireEvent.press(screen.getByRole("tab", { name: "Following" }));
    fireEvent.press(screen.getByRole("tab", { name: "For You" }));

    expect(screen.getByText("Idea 3.")).toBeOnTheScreen();
    expect(screen.queryByText("Idea 1.")).toBeNull();
  });

  it("starts from the newest card after a refresh", async () => {
    const { backend } = await renderFeed(2);
    backend.state.articles.push(NEWEST_ARTICLE);

    await pullToRefresh();

    await waitFor(() => expect(getCardTitles()[0]).toBe("Newest idea."));
  });

  it("keeps the cards when a refresh fails", async () => {
    const { backend } = await renderFeed(2);
    backend.api.setFault("POST /feed/for-you", { type: "fail" });

    await pullToRefresh();

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
    expect(getCardTitles()).toEqual(["Idea 1.", "Idea 2."]);
  });
});

describe("cold start", () => {
  it("shows cached cards without a response, unseen ones first", async () => {
    const { backend, restart } = await renderFeed(3);
    await waitForPrefetch(backend, 3);
    backend.api.setFault("POST /feed/for-you", { type: "delay", until: NEVER });

    await restart();

    expect(getCardTitles()).toEqual(["Idea 2.", "Idea 3.", "Idea 1."]);
  });

  it("leaves out cached cards whose articles were finished", async () => {
    const { backend, articles, restart } = await renderFeed(2);
    await waitForPrefetch(backend, 2);
    act(() => recordReadEvent(articles[0].id, "finished"));

    await restart();

    expect(getCardTitles()).toEqual(["Idea 2."]);
  });

  it("keeps the last 30 cards", async () => {
    const { backend, restart } = await renderFeed(40);
    for (const cardCount of [20, 30, 40]) {
      await scrollToCard(cardCount - 11);
      await waitFor(() => expect(getCardTitles()).toHaveLength(cardCount));
    }
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    act(() => backend.setOnline(false));

    await restart();

    expect(getCardTitles()).toHaveLength(30);
    expect(getCardTitles()).not.toContain("Idea 10.");
  });
});

describe("an empty feed", () => {
  it("offers more topics", async () => {
    await renderApp({ backend: createFeedBackend(0).backend });

    fireEvent.press(await screen.findByRole("button", { name: "Add topics" }));

    expect(getCurrentRouteName()).toBe("TopicSettings");
  });

  it("shows translated cards once translations are turned on", async () => {
    const { backend } = createFeedBackend(0);
    backend.state.articles.push(SAMPLE_ARTICLES.translated);
    await renderApp({ backend });

    fireEvent.press(await screen.findByRole("button", { name: "Turn on translations" }));

    expect(await screen.findByText("Why ice floats")).toBeOnTheScreen();
    expect(screen.getByText("Translated")).toBeOnTheScreen();
  });

  it("does not claim to show saved ideas when offline", async () => {
    const { backend } = await renderApp({ backend: createFeedBackend(0).backend });
    await screen.findByRole("button", { name: "Add topics" });

    act(() => backend.setOnline(false));

    expect(screen.queryByText(/Showing saved ideas/)).toBeNull();
  });

  it("loads the cards on Retry after a failure", async () => {
    const { backend } = createFeedBackend(1);
    backend.api.setFault("POST /feed/for-you", { type: "fail" });
    await renderApp({ backend });
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    backend.api.clearFault("POST /feed/for-you");

    fireEvent.press(retryButton);

    expect(await screen.findByText("Idea 1.")).toBeOnTheScreen();
  });
});
