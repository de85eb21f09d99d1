import { pressButton, renderScreen, SAMPLE_ARTICLES, SAMPLE_USERS } from "@test/support";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { StyleSheet } from "react-native";
import { captureRef } from "react-native-view-shot";

import { queryClient } from "@/api";

import {
  createJournalBackend,
  INSIGHT_TEXT,
  openEntryMenu,
  renderJournal,
} from "../journal/journalSetup";

async function renderShareScreen(fields = {}, options = {}) {
  const { backend, insights } = createJournalBackend([fields]);
  const [{ id: insightId, articleId }] = insights;
  const deviceOptions = { user: SAMPLE_USERS.member, backend, ...options };
  return renderScreen("ShareInsight", { insightId, articleId }, deviceOptions);
}

function getInsightFontSize() {
  return StyleSheet.flatten(screen.getByText(INSIGHT_TEXT).props.style).fontSize;
}

it.each([INSIGHT_TEXT, SAMPLE_ARTICLES.health.title, "asimon.example/a/sample1"])(
  "prints %s whatever the system text size is",
  async (text) => {
    await renderShareScreen();

    expect(await screen.findByText(text)).toHaveProp("allowFontScaling", false);
  },
);

it("shrinks an insight that overflows its area", async () => {
  await renderShareScreen();
  const text = await screen.findByText(INSIGHT_TEXT);
  const initialFontSize = getInsightFontSize();

  fireEvent(text, "layout", { nativeEvent: { layout: { height: 1000 } } });

  expect(getInsightFontSize()).toBeLessThan(initialFontSize);
});

it.each([
  ["en", "DNA הוא לא גורל, נכון?", "rtl"],
  ["he", "Is sleep really free?", "ltr"],
])("in the %s UI sets %s as %s", async (language, text, writingDirection) => {
  await renderShareScreen({ text }, { language });

  expect(await screen.findByText(text, { exact: false })).toHaveStyle({ writingDirection });
});

it("opens the share sheet with the captured image", async () => {
  const { services } = await renderShareScreen();

  await pressButton("Share image");

  await waitFor(() =>
    expect(services.sharing.shareImage).toHaveBeenCalledWith({
      uri: "file:///cache/capture.png",
      title: "Share insight",
    }),
  );
});

it("reports a failed capture", async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error("Failed to capture view snapshot"));
  await renderShareScreen();

  await pressButton("Share image");

  expect(await screen.findByText("The image couldn't be shared. Try again.")).toBeOnTheScreen();
});

it("copies the article's link", async () => {
  await renderShareScreen();

  await pressButton("Copy link");

  expect(await screen.findByText("Link copied")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(SAMPLE_ARTICLES.health.url);
});

it("shares a journal entry offline, although its article is not cached", async () => {
  const { backend } = await renderJournal([{}]);
  await openEntryMenu();
  await act(async () => backend.setOnline(false));
  queryClient.removeQueries({ queryKey: ["article"] });

  fireEvent.press(await screen.findByText("Share"));

  expect(await screen.findByText("asimon.example/a/sample1")).toBeOnTheScreen();
});

it.each([
  ["pending", { status: "pending" }],
  ["flagged", { status: "flagged" }],
  ["removed", { status: "removed", removalRuleId: "advertising" }],
  ["another member's", { userId: SAMPLE_USERS.writer.id }],
])("does not share an insight that is %s", async (_description, fields) => {
  await renderShareScreen(fields);

  expect(await screen.findByText("This insight can't be shared")).toBeOnTheScreen();
});
