import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderScreen, SAMPLE_ARTICLES, SAMPLE_USERS } from "@test/support";

import { createWords, openDraft, press, typeText } from "./composerSupport";

const UNPUBLISHED_MESSAGE = "Changes saved, but not published yet";

async function editPublishedArticle() {
  const { id, title } = SAMPLE_ARTICLES.health;
  await renderScreen("Composer", { draftId: id }, { user: SAMPLE_USERS.writer });
  await screen.findByDisplayValue(title);
}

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
  fireEvent.press(screen.getByRole("button", { name: "Publish" }));
  releaseResponse();

  expect(await screen.findByText(/first to 50 readers who chose Food/)).toBeOnTheScreen();
  expect(backend.api.getRequests("POST /drafts/{id}/publish")).toHaveLength(1);
});

it("opens a published article for editing", async () => {
  await editPublishedArticle();

  for (let index = 0; index < 3; index += 1) await press("Next");

  expect(screen.getByRole("button", { name: "Publish changes" })).toBeOnTheScreen();
});

it("does not offer Publish to the second tap of a double tap on Next", async () => {
  await openDraft({ step: 4 });

  fireEvent.press(screen.getByRole("button", { name: "Next" }));

  expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled();
});

it("names the section limit when spoken or merged text passed it", async () => {
  await openDraft({ step: 5, sections: Array(21).fill({ text: createWords(5) }) });

  await press("Publish");

  expect(screen.getByText("An article can have up to 20 sections.")).toBeOnTheScreen();
});

it("says on closing that changes to an article are not published", async () => {
  await editPublishedArticle();
  typeText("Title", "A better title");

  await press("Close");

  expect(await screen.findByText(UNPUBLISHED_MESSAGE)).toBeOnTheScreen();
});

it("says nothing on closing an unchanged article", async () => {
  await editPublishedArticle();

  await press("Close");

  expect(screen.queryByText(UNPUBLISHED_MESSAGE)).toBeNull();
});
