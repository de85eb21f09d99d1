import { randomUUID } from "node:crypto";
import { createWords, type TestUser } from "./factories.ts";
import { createImage } from "./images.ts";

/** The content of a draft that can be published, with `wordCount` words. */
export function createDraftContent({ wordCount = 120, ...overrides } = {}) {
  return {
    topicId: "health",
    language: "en",
    title: "Why a short walk after dinner does so much",
    teaser: "Working muscles take sugar out of the blood without waiting for insulin.",
    sections: [{ text: createWords(wordCount - 4) }],
    takeaway: "Walk after you eat.",
    ...overrides,
  };
}

/** Saves a new draft through the API. */
export async function createTestDraft(author: TestUser, overrides = {}) {
  const body = { revision: 0, ...createDraftContent(overrides) };
  return (await author.put(`/drafts/${randomUUID()}`, body).expect(200)).body;
}

export function publishTestDraft(author: TestUser, draft: { id: string; revision: number }) {
  return author.post(`/drafts/${draft.id}/publish`, { revision: draft.revision });
}

export function uploadPhoto(owner: TestUser, data: Buffer) {
  return owner.post("/photos").attach("file", data, "photo.jpg");
}

export async function createTestPhoto(owner: TestUser) {
  return (await uploadPhoto(owner, await createImage()).expect(200)).body;
}

/** Saves a new draft whose only section has a photo. */
export async function createDraftWithPhoto(author: TestUser) {
  const photo = await createTestPhoto(author);
  const sections = [{ text: createWords(120), photoId: photo.id, caption: "An evening path" }];
  return { photo, draft: await createTestDraft(author, { sections }) };
}
