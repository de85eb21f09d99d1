import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation";
import { renderScreen, SAMPLE_ARTICLES, SAMPLE_USERS } from "@test/support";

import { createWords, getServerDraft, openDraft, press, typeText } from "./composerSupport";

const THREE_SECTIONS = [{ text: "One" }, { text: "Two" }, { text: "Three" }];

function getSectionTexts() {
  return screen.getAllByLabelText(/^Section \d$/).map((input) => input.props.value);
}

it("needs a topic before the second step", async () => {
  await renderScreen("Composer", undefined, { user: SAMPLE_USERS.member });
  expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();

  fireEvent.press(screen.getByRole("radio", { name: "Food" }));

  expect(screen.getByRole("button", { name: "Next" })).toBeEnabled();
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

  expect(screen.getByText("Saved on this phone")).toBeOnTheScreen();
});

it("leads from a blocked publication to the step to fix", async () => {
  await openDraft({ step: 5, sections: [{ text: createWords(798) }] });
  await press("Publish");
  expect(screen.getByText("An article needs 100–800 words. Yours has 801.")).toBeOnTheScreen();

  await press("Fix");

  expect(screen.getByLabelText("Section 1")).toBeOnTheScreen();
});

it("sends one publication for two taps on a slow network", async () => {
  const { backend } = await openDraft({ step: 5 });
  let releaseResponse;
  const until = new Promise((resolve) => (releaseResponse = resolve));
  backend.api.setFault("POST /drafts/{id}/publish", { type: "delay", until });

  await press("Publish");
  await waitFor(() => expect(screen.getByRole("button", { name: "Publish" })).toBeBusy());
  await press("Publish");
  releaseResponse();

  expect(await screen.findByText(/first to 50 readers who chose Food/)).toBeOnTheScreen();
  expect(backend.api.getRequests("POST /drafts/{id}/publish")).toHaveLength(1);
});

it("opens a published article for editing", async () => {
  const { id, title } = SAMPLE_ARTICLES.health;
  await renderScreen("Composer", { draftId: id }, { user: SAMPLE_USERS.writer });
  expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();

  for (let index = 0; index < 3; index += 1) await press("Next");

  expect(screen.getByRole("button", { name: "Publish changes" })).toBeOnTheScreen();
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
