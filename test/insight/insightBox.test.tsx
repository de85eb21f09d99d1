import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { impactAsync } from "expo-haptics";

import * as viewerInsight from "@/features/insight/useViewerInsight";
import { navigationRef } from "@/navigation/navigationRef";
import { getCurrentRouteName, renderScreen, SAMPLE_USERS, signInAs } from "@test/support";

import { getInsights, SAMPLE_INSIGHT } from "../../dev/fake/insights";
import {
  ARTICLE_ID,
  confirmDialog,
  createBackend,
  createOwnInsight,
  pressButton,
} from "../discussion/discussionSteps";

jest.mock("expo-haptics", () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const INSIGHT_ROUTE = "POST /articles/{id}/insights";
const SEND_LABEL = "Save and join the discussion";
const TEXT = "Coffee borrows from my evening.";
const LONGEST_TEXT = `${"a".repeat(199)}👨‍👩‍👧‍👦`;

function openArticle(options = { user: SAMPLE_USERS.member }) {
  return renderScreen("Article", { articleId: ARTICLE_ID }, options);
}

function findInput() {
  return screen.findByLabelText("Your insight");
}

async function typeInsight(text) {
  fireEvent.changeText(await findInput(), text);
}

async function sendInsight(text = TEXT) {
  await typeInsight(text);
  await pressButton(SEND_LABEL);
}

async function focusInput() {
  const input = await findInput();
  await act(async () => fireEvent(input, "focus"));
}

async function sendSecondInsight() {
  const { backend } = await openArticle();
  await findInput();
  getInsights(backend.state).push(createOwnInsight());
  await sendInsight();
  await screen.findByText(createOwnInsight().text);
}

describe("for a guest", () => {
  it("opens sign-in on the first tap", async () => {
    await openArticle({});

    await focusInput();

    expect(getCurrentRouteName()).toBe("SignIn");
  });

  it("allows typing after sign-in was closed", async () => {
    await openArticle({});
    await focusInput();
    await act(async () => navigationRef.goBack());

    await focusInput();

    expect(getCurrentRouteName()).toBe("Article");
  });

  it("shows the draft beside the insight of the account that signs in", async () => {
    const backend = createBackend([createOwnInsight()]);
    await openArticle({ backend });
    await sendInsight();

    await act(() => signInAs(backend, SAMPLE_USERS.member));

    expect(await screen.findByText(createOwnInsight().text)).toBeOnTheScreen();
    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });
});

it.each([
  ["9 characters between spaces", "  too short  ", false],
  ["10 characters", "just right", true],
  ["200 graphemes", LONGEST_TEXT, true],
  ["201 graphemes", `${LONGEST_TEXT}a`, false],
])("validates %s without changing the text", async (_name, text, isValid) => {
  await openArticle();

  await typeInsight(text);

  expect(await findInput()).toHaveProp("value", text);
  expect(screen.getByRole("button", { name: SEND_LABEL, disabled: !isValid })).toBeOnTheScreen();
});

it("does not render the section around the box while the user types", async () => {
  await openArticle();
  const input = await findInput();
  const useViewerInsight = jest.spyOn(viewerInsight, "useViewerInsight");

  fireEvent.changeText(input, TEXT);

  expect(input).toHaveDisplayValue(TEXT);
  expect(useViewerInsight).not.toHaveBeenCalled();
});

it("tells a suspended member why, in place of the box", async () => {
  await openArticle({ user: { ...SAMPLE_USERS.member, suspensionRuleId: "advertising" } });

  expect(await screen.findByText(/Your writing is suspended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Your insight")).toBeNull();
});

it("keeps the draft across a restart", async () => {
  const { restart } = await openArticle();
  await typeInsight(TEXT);

  await restart();

  expect(await findInput()).toHaveDisplayValue(TEXT);
});

it("opens the discussion with a haptic before the server answers", async () => {
  const { backend } = await openArticle();
  backend.api.setFault(INSIGHT_ROUTE, { type: "delay", until: new Promise(() => undefined) });

  await sendInsight();

  expect(getCurrentRouteName()).toBe("Discussion");
  expect(impactAsync).toHaveBeenCalled();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(screen.getByText("Saved to your journal")).toBeOnTheScreen();
  expect(screen.queryByText(SAMPLE_INSIGHT.text)).toBeNull();
});

it("keeps Checking… on screen after a fast check, then clears it", async () => {
  const { backend } = await openArticle();

  await sendInsight();

  await waitFor(() => expect(getInsights(backend.state).at(-1).status).toBe("posted"), {
    interval: 1,
  });
  expect(screen.getByText("Checking…")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("Checking…")).toBeNull());
});

it("sends pasted lines as one line", async () => {
  const { backend } = await openArticle();

  await sendInsight("  Coffee borrows\r\nfrom my evening.\n");

  await waitFor(() => expect(getInsights(backend.state).at(-1).text).toBe(TEXT));
});

it("sends one insight for two quick taps", async () => {
  const { backend } = await openArticle();
  await typeInsight(TEXT);
  const button = screen.getByRole("button", { name: SEND_LABEL });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText(SAMPLE_INSIGHT.text);
  expect(backend.api.getRequests(INSIGHT_ROUTE)).toHaveLength(1);
});

it("loads the discussion once an offline insight is sent", async () => {
  const { backend } = await openArticle();
  await findInput();
  await act(async () => backend.setOnline(false));
  await sendInsight();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();

  await act(async () => backend.setOnline(true));

  expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
});

it("shows the written insight in place of the box", async () => {
  await openArticle({ user: SAMPLE_USERS.member, backend: createBackend([createOwnInsight()]) });

  await pressButton("Open the discussion");

  expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
});

it("copies a second insight that the server refused", async () => {
  await sendSecondInsight();

  await pressButton("Copy");

  expect(setStringAsync).toHaveBeenCalledWith(TEXT);
});

it("discards a second insight after confirmation", async () => {
  await sendSecondInsight();

  await pressButton("Discard");
  await confirmDialog("Discard this text?", "Discard");

  expect(screen.queryByText(TEXT)).toBeNull();
});
