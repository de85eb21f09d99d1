import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { navigationRef } from "@/navigation";
import { renderScreen, SAMPLE_USERS } from "@test/support";

import { createWords, getServerDraft, openDraft, press, typeText } from "./composerSupport";

const THREE_SECTIONS = [{ text: "One" }, { text: "Two" }, { text: "Three" }];

function getSectionTexts() {
  return screen.getAllByLabelText(/^Section \d$/).map((input) => input.props.value);
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((select) => select({ isVisible }));
}

beforeEach(() => setKeyboardVisible(false));

it("needs a topic before the second step", async () => {
  await renderScreen("Composer", undefined, { user: SAMPLE_USERS.member });
  expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();

  fireEvent.press(screen.getByRole("radio", { name: "Food" }));

  expect(screen.getByRole("button", { name: "Next" })).toBeEnabled();
});

it("offers a suspended member the appeal before any writing", async () => {
  const user = { ...SAMPLE_USERS.member, suspensionRuleId: "advertising" };

  await renderScreen("Composer", undefined, { user });

  expect(await screen.findByRole("button", { name: /Appeal/ })).toBeOnTheScreen();
});

it("writes right to left in a language found by search", async () => {
  await openDraft();
  await press("Back");
  await press(/Article language/);
  typeText("Search languages", "arab");
  fireEvent.press(screen.getByRole("radio", { name: /العربية/ }));

  await press("Next");

  expect(screen.getByLabelText("Title")).toHaveStyle({ writingDirection: "rtl" });
});

it("counts the words of the sections and the takeaway while typing", async () => {
  await openDraft({ step: 3 });

  typeText("Section 1", createWords(40));

  expect(screen.getByText("43 words")).toBeOnTheScreen();
  expect(screen.getByText("57 more to publish")).toBeOnTheScreen();
});

it("re-renders no other input while typing", async () => {
  await openDraft({ step: 3, sections: THREE_SECTIONS });
  const { props } = screen.getByLabelText("Section 2");

  typeText("Section 1", "One, and more");

  expect(screen.getByLabelText("Section 2").props).toBe(props);
});

it("does not re-render the step's buttons while typing", async () => {
  await openDraft({ step: 3 });
  const { props } = screen.getByRole("button", { name: "Next" });

  typeText("Section 1", "One, and more");

  expect(screen.getByRole("button", { name: "Next" }).props).toBe(props);
});

it("shortens the body's footer to the word count and Done above the keyboard", async () => {
  setKeyboardVisible(true);

  await openDraft({ step: 3 });

  expect(screen.getByText("120 words")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
});

it("reorders sections", async () => {
  await openDraft({ step: 3, sections: THREE_SECTIONS });

  await press("Move section 3 up");

  expect(getSectionTexts()).toEqual(["One", "Three", "Two"]);
});

it("asks before removing a section that has text", async () => {
  await openDraft({ step: 3, sections: THREE_SECTIONS });

  await press("Remove section 2");
  await press("Remove");

  await waitFor(() => expect(getSectionTexts()).toEqual(["One", "Three"]));
});

if (Platform.OS === "android") {
  it("returns to the previous step on the back button", async () => {
    await openDraft({ step: 3 });

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByText("Name the idea")).toBeOnTheScreen();
  });
}

it("saves typed text after the composer is closed", async () => {
  const { backend } = await openDraft();
  typeText("Title", "Typed just before leaving");

  act(() => navigationRef.goBack());

  await waitFor(() =>
    expect(getServerDraft(backend).content.title).toBe("Typed just before leaving"),
  );
});

it("says that offline text is saved on the phone", async () => {
  const { backend } = await openDraft();
  act(() => backend.setOnline(false));

  typeText("Title", "Written offline");

  expect(screen.getByText("Saved on phone")).toBeOnTheScreen();
});

it("keeps changes to an article that was deleted elsewhere as a new draft", async () => {
  const { backend } = await openDraft();
  backend.api.setFault("PUT /drafts/{id}", { type: "refuse", status: 410, code: "item_deleted" });
  typeText("Title", "Worth keeping");
  await screen.findByText(/deleted on another device/);
  backend.api.clearFault("PUT /drafts/{id}");

  await press("Keep as a draft");

  await waitFor(() => expect(getServerDraft(backend).content.title).toBe("Worth keeping"));
});
