import { act, waitFor } from "@testing-library/react-native";
import { getCurrentRouteName, renderApp, renderScreen } from "@test/support";
import * as Linking from "expo-linking";
import { AppState } from "react-native";

import { parseArticleLink } from "@/navigation/articleLinks";
import { navigationRef } from "@/navigation/navigationRef";
import { useNavigationStore } from "@/navigation/navigationStore";
import { usePreferencesStore } from "@/stores/preferencesStore";

const ARTICLE_URL = "asimon://a/k3Tq9xWb";
const LINK_ROUTES = [{ name: "Tabs" }, { name: "ArticleLink", params: { shortCode: "k3Tq9xWb" } }];

function getStackRoutes() {
  return navigationRef.getRootState().routes;
}

function setLaunchUrl(url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

// Moving Date.now forward and back would leave the query persister's throttle waiting that long.
function ageSnapshot(ageMs) {
  const { snapshot } = useNavigationStore.getState();
  act(() =>
    useNavigationStore.setState({ snapshot: { ...snapshot, savedAtMs: Date.now() - ageMs } }),
  );
}

async function reloadInHebrew(app) {
  act(() => usePreferencesStore.getState().setUiLanguage("he"));
  await waitFor(() => expect(app.services.layout.reloadApp).toHaveBeenCalled());
  await app.restart();
}

afterEach(() => setLaunchUrl(null));

describe("parseArticleLink", () => {
  it.each([
    ARTICLE_URL,
    "https://asimon.example/a/k3Tq9xWb",
    "https://asimon.example/a/k3Tq9xWb/?from=chat",
  ])("reads the short code of %s", (url) => {
    expect(parseArticleLink(url)).toBe("k3Tq9xWb");
  });

  it.each(["asimon://a/", "asimon://settings", "https://asimon.example/a/k3Tq9xWb/edit"])(
    "ignores %s",
    (url) => {
      expect(parseArticleLink(url)).toBeNull();
    },
  );
});

describe("article links", () => {
  it("opens the launch link above the tabs", async () => {
    setLaunchUrl(ARTICLE_URL);

    await renderApp();

    await waitFor(() => expect(getStackRoutes()).toMatchObject(LINK_ROUTES));
  });

  it("opens a link that arrives while the app runs", async () => {
    await renderApp();
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

    act(() => handleUrl({ url: ARTICLE_URL }));

    expect(getStackRoutes()).toMatchObject(LINK_ROUTES);
  });

  it("opens the launch link after an onboarding that reloaded the app", async () => {
    setLaunchUrl(ARTICLE_URL);
    const app = await renderApp({ isOnboardingComplete: false });
    await reloadInHebrew(app);

    act(() => usePreferencesStore.getState().completeOnboarding());

    await waitFor(() => expect(getStackRoutes()).toMatchObject(LINK_ROUTES));
  });

  it("does not open a repeated launch link over a restored screen", async () => {
    setLaunchUrl(ARTICLE_URL);
    const app = await renderScreen("Rules", undefined);

    await app.restart();

    expect(getCurrentRouteName()).toBe("Rules");
  });

  it("opens a new launch link over a restored screen", async () => {
    const app = await renderScreen("Rules", undefined);
    setLaunchUrl(ARTICLE_URL);

    await app.restart();

    await waitFor(() => expect(getCurrentRouteName()).toBe("ArticleLink"));
  });

  it("does not open the launch link again after a direction reload", async () => {
    const app = await renderScreen("LanguageSettings", undefined);
    setLaunchUrl(ARTICLE_URL);

    await reloadInHebrew(app);

    expect(getStackRoutes()).toMatchObject([{ name: "Tabs" }, { name: "LanguageSettings" }]);
  });
});

describe("state restoration", () => {
  it("resumes on the same screen after a restart", async () => {
    const app = await renderScreen("Rules", undefined);

    await app.restart();

    expect(getCurrentRouteName()).toBe("Rules");
  });

  it("starts at the feed when the saved state is older than 30 minutes", async () => {
    const app = await renderScreen("Rules", undefined);
    ageSnapshot(31 * 60 * 1000);

    await app.restart();

    expect(getCurrentRouteName()).toBe("Feed");
  });

  it("resumes a screen that was open for over 30 minutes before the app was left", async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const app = await renderScreen("Rules", undefined);
    ageSnapshot(31 * 60 * 1000);
    const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
    await act(async () => subscriptions.forEach(([, listener]) => listener("background")));

    await app.restart();

    expect(getCurrentRouteName()).toBe("Rules");
  });
});
