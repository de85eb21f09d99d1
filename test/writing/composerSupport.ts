import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeBackend, renderScreen, SAMPLE_USERS } from "@test/support";

import { getDrafts } from "../../dev/fake/drafts";

export const DRAFT_ID = "00000000-0000-4000-a000-000000000001";

export function createWords(wordCount) {
  return Array(wordCount).fill("word").join(" ");
}

/** The server's form of a draft that can be published. */
export function createPayload(overrides = {}) {
  return {
    topicId: "food",
    language: "en",
    title: "Stale bread",
    teaser: "The cold makes the starch set faster.",
    sections: [{ text: createWords(117) }],
    takeaway: "Skip the fridge.",
    ...overrides,
  };
}

export function createBackendWithDraft(overrides = {}) {
  const backend = createFakeBackend();
  getDrafts(backend.state).push({
    id: DRAFT_ID,
    authorId: SAMPLE_USERS.member.id,
    revision: 1,
    content: createPayload(overrides),
    updatedAt: new Date().toISOString(),
  });
  return backend;
}

export function getServerDraft(backend) {
  return getDrafts(backend.state)[0];
}

export async function press(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  // Not returned: a handler's promise may wait for a dialog that the test answers next.
  await act(async () => void fireEvent.press(button));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens a draft that the server has, on `step` (2 or later). */
export async function openDraft({ step = 2, ...overrides } = {}) {
  const backend = createBackendWithDraft(overrides);
  const options = { user: SAMPLE_USERS.member, backend };
  const app = await renderScreen("Composer", { draftId: DRAFT_ID }, options);
  await screen.findByText("Name the idea");
  for (let currentStep = 2; currentStep < step; currentStep += 1) await press("Next");
  return app;
}
