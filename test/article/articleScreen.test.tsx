import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { queryClient } from "@/api";
import { navigationRef } from "@/navigation";
import {
  createFakeBackend,
  getCurrentRouteName,
  renderScreen,
  SAMPLE_ARTICLES,
  SAMPLE_USERS,
} from "@test/support";

import { getReadEvents } from "../../dev/fake/feed";
import { isFollowing } from "../../dev/fake/follows";
import { getReadHistory } from "../feed/feedSteps";

const { health, hebrew, translated } = SAMPLE_ARTICLES;
const { member, writer } = SAMPLE_USERS;
const VIEWPORT_HEIGHT = 700;

async function openArticle(article, options = {}) {
  const backend = createFakeBackend();
  backend.state.articles = [{ ...article }];
  const app = await renderScreen("Article", { articleId: article.id }, { backend, ...options });
  await screen.findByTestId("article-content");
  return app;
}

function layOutArticle(contentHeight) {
  for (const [testId, height] of [
    ["article-scroll-view", VIEWPORT_HEIGHT],
    ["article-content", contentHeight],
  ]) {
    fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout: { y: 0, height } } });
  }
}

describe("read events", () => {
  it("uploads the opening", async () => {
    const { backend } = await openArticle(health, { user: member });

    await waitFor(() =>
      expect(getReadEvents(backend.state)).toContainEqual({
        readerId: member.id,
        articleId: health.id,
        kind: "opened",
      }),
    );
  });

  it("does not record a finish while the takeaway is off screen", async () => {
    await openArticle(health);

    layOutArticle(2000);

    expect(getReadHistory().finished).toEqual([]);
  });

  it("records a finish when the takeaway scrolls into view", async () => {
    await openArticle(health);
    layOutArticle(2000);

    fireEvent.scroll(screen.getByTestId("article-scroll-view"), {
      nativeEvent: { contentOffset: { y: 2000 - VIEWPORT_HEIGHT } },
    });

    expect(getReadHistory().finished).toEqual([health.id]);
  });

  it("records a finish without scrolling when the article fits the screen", async () => {
    await openArticle(health);

    layOutArticle(600);

    expect(getReadHistory().finished).toEqual([health.id]);
  });
});

describe("language", () => {
  it.each([
    ["en", hebrew, "rtl"],
    ["he", health, "ltr"],
  ])(
    "keeps the article's own direction in the %s interface",
    async (language, article, expected) => {
      await openArticle(article, { language });

      expect(screen.getByText(article.takeaway)).toHaveStyle({ writingDirection: expected });
    },
  );

  it("switches from the translation to the original", async () => {
    await openArticle(translated, { user: { ...member, translationsOn: true } });
    expect(screen.getByText(translated.translation.takeaway)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("button", { name: "Show original" }));

    expect(screen.getByText(translated.takeaway)).toBeOnTheScreen();
  });

  it("opens the original while translations are off", async () => {
    await openArticle(translated);

    expect(screen.getByText(translated.takeaway)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Show translation" })).toBeOnTheScreen();
  });
});

describe("following the writer", () => {
  it("stores the follow", async () => {
    const { backend } = await openArticle(health, { user: member });

    fireEvent.press(screen.getByRole("button", { name: "Follow" }));

    expect(await screen.findByRole("button", { name: "Following" })).toBeOnTheScreen();
    await waitFor(() => expect(isFollowing(backend.state, member.id, writer.id)).toBe(true));
  });

  it("reverts and says why when the request fails", async () => {
    const { backend } = await openArticle(health, { user: member });
    backend.api.setFault("PUT /follows/{targetType}/{targetId}", { type: "fail" });

    fireEvent.press(screen.getByRole("button", { name: "Follow" }));

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Follow" })).toBeOnTheScreen();
  });

  it("asks a guest to sign in", async () => {
    await openArticle(health);

    fireEvent.press(screen.getByRole("button", { name: "Follow" }));

    expect(getCurrentRouteName()).toBe("SignIn");
  });
});

describe("the author's view", () => {
  it("offers stats in place of Follow", async () => {
    await openArticle(health, { user: writer });

    expect(screen.getByRole("button", { name: "Stats" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Follow" })).toBeNull();
  });

  it("says that a flagged article waits for review", async () => {
    await openArticle({ ...health, status: "flagged" }, { user: writer });

    expect(screen.getByText(/Waiting for review/)).toBeOnTheScreen();
  });

  it("names the rule that a removed article broke", async () => {
    const article = { ...health, status: "removed", removalRuleId: "advertising" };
    await openArticle(article, { user: writer });

    expect(screen.getByText(/advertising/i)).toBeOnTheScreen();
  });
});

describe("the focusInsight parameter", () => {
  async function requestInsightFocus() {
    const params = { articleId: health.id, focusInsight: true };
    await act(async () => navigationRef.navigate("Article", params));
  }

  async function openLaidOutArticle() {
    await openArticle(health, { user: member });
    fireEvent(screen.getByTestId("article-scroll-view"), "contentSizeChange", 390, 2000);
  }

  const { focus } = TextInput.prototype;
  beforeEach(() => jest.mocked(focus).mockClear());

  it("leaves the insight box unfocused when it is absent", async () => {
    await openLaidOutArticle();

    expect(focus).not.toHaveBeenCalled();
  });

  it("focuses the insight box on each navigation", async () => {
    await openLaidOutArticle();

    await requestInsightFocus();
    await requestInsightFocus();

    expect(focus).toHaveBeenCalledTimes(2);
  });
});

it("opens the writer's profile once on a double tap", async () => {
  await openArticle(health);
  const byline = screen.getByText(writer.displayName);

  await act(async () => {
    fireEvent.press(byline);
    fireEvent.press(byline);
  });

  const routeNames = navigationRef.getRootState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(["Tabs", "Article", "Profile"]);
});

it("shares the article's link from the menu", async () => {
  const { services } = await openArticle(health);

  fireEvent.press(screen.getByLabelText("More options"));
  fireEvent.press(await screen.findByText("Share link"));

  expect(services.sharing.shareLink).toHaveBeenCalledWith({ url: health.url, title: health.title });
});

it("stops showing a cached article once the server hides it", async () => {
  const { backend } = await openArticle(health);
  backend.state.articles[0].status = "removed";

  await act(() => queryClient.invalidateQueries({ queryKey: ["article"] }));

  expect(await screen.findByText("This article is no longer available")).toBeOnTheScreen();
  expect(screen.queryByText(health.takeaway)).toBeNull();
});

it("keeps a typed insight reachable after the server hides its article", async () => {
  const { backend } = await openArticle(health, { user: member });
  fireEvent.changeText(screen.getByDisplayValue(""), "Timing matters more than effort.");
  backend.state.articles[0].status = "removed";

  await act(() => queryClient.invalidateQueries({ queryKey: ["article"] }));

  await screen.findByText("This article is no longer available");
  expect(screen.getByText("Timing matters more than effort.")).toBeOnTheScreen();
});
