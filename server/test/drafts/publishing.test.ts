import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { createClient } from "../support/client.ts";
import {
  createDraftWithPhoto,
  createTestDraft,
  createTestPhoto,
  publishTestDraft,
} from "../support/drafts.ts";
import { createTestArticle, createTestUser, createWords } from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const guest = createClient(server);

async function editArticle(author, id, changes) {
  const draft = (await author.get(`/drafts/${id}`)).body;
  return (await author.put(`/drafts/${id}`, { ...draft, ...changes }).expect(200)).body;
}

describe("POST /drafts/{id}/publish", () => {
  it.each([100, 800])("publishes %i words under the draft's id", async (wordCount) => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author, { wordCount });

    await publishTestDraft(author, draft).expect(200);

    const { body } = await guest.get(`/articles/${draft.id}`);
    expect(body).toMatchObject({ title: draft.title, wordCount, status: "published" });
  });

  it.each([99, 801])("refuses %i words with the range and the count", async (wordCount) => {
    const author = await createTestUser(server);

    const { body } = await publishTestDraft(author, await createTestDraft(author, { wordCount }));

    expect(body).toMatchObject({ code: "word_count_out_of_range", wordCount });
    expect(body.message).toContain("100-800");
  });

  it.each([
    ["topicId", { topicId: null }],
    ["title", { title: "a".repeat(91) }],
    ["teaser", { teaser: "Too short" }],
    ["takeaway", { takeaway: " " }],
    ["sections.0.caption", { sections: [{ text: createWords(120), caption: "a".repeat(141) }] }],
  ])("names an invalid %s and keeps the draft", async (field, overrides) => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author, overrides);

    const { body } = await publishTestDraft(author, draft);

    expect(body).toMatchObject({ code: "draft_incomplete", field });
    expect((await author.get(`/drafts/${draft.id}`)).body).toEqual(draft);
  });

  it("leaves out empty sections", async () => {
    const author = await createTestUser(server);
    const sections = [{ text: "" }, { text: createWords(120) }];

    const { body } = await publishTestDraft(author, await createTestDraft(author, { sections }));

    expect(body.sections).toEqual([{ text: createWords(120), photo: null }]);
  });

  it("refuses a revision that changed after the preview", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author);
    await editArticle(author, draft.id, { title: "Changed on another device" });

    expect((await publishTestDraft(author, draft)).body.code).toBe("revision_conflict");
  });

  it("makes one article and one check of concurrent requests", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author);

    const [first, second] = await Promise.all([1, 2].map(() => publishTestDraft(author, draft)));

    expect(first.body).toMatchObject({ id: draft.id, revision: 1 });
    expect(second.body).toEqual(first.body);
    const checks = await server.database.queryRows(sql`
      SELECT FROM graphile_worker.jobs WHERE task_identifier = 'checkArticle'`);
    expect(checks).toHaveLength(1);
  });

  it("gives a photo its size and caption", async () => {
    const author = await createTestUser(server);
    const { draft, photo } = await createDraftWithPhoto(author);

    const { body } = await publishTestDraft(author, draft);

    const expectedPhoto = { id: photo.id, width: 64, height: 48, caption: "An evening path" };
    expect(body.sections[0].photo).toEqual(expectedPhoto);
  });

  it("refuses another member's photo", async () => {
    const author = await createTestUser(server);
    const photo = await createTestPhoto(await createTestUser(server));
    const sections = [{ text: createWords(120), photoId: photo.id }];

    const { body } = await publishTestDraft(author, await createTestDraft(author, { sections }));

    expect(body).toMatchObject({ code: "photo_invalid", field: "sections.0.photoId" });
  });
});

describe("editing a published article", () => {
  it("shows readers the old text until the changes are published", async () => {
    const author = await createTestUser(server);
    const { id, title } = await createTestArticle(server, { author });

    await editArticle(author, id, { title: "A better title" });

    expect((await guest.get(`/articles/${id}`)).body.title).toBe(title);
  });

  it("publishes the changes under the original date", async () => {
    const author = await createTestUser(server);
    const publishedAt = "2026-03-01T08:00:00.000Z";
    const { id } = await createTestArticle(server, { author, publishedAt: new Date(publishedAt) });

    const draft = await editArticle(author, id, { title: "A better title" });
    const { body } = await publishTestDraft(author, draft);

    expect(body).toMatchObject({ title: "A better title", publishedAt });
  });

  it.each(["flagged", "removed"])("keeps a %s article hidden", async (status) => {
    const author = await createTestUser(server);
    const { id } = await createTestArticle(server, { author, status });

    await publishTestDraft(author, await editArticle(author, id, { title: "A better title" }));
    await server.runJobs();

    expect((await author.get(`/articles/${id}`)).body.status).toBe(status);
  });

  it("has no unpublished changes once an edit is undone", async () => {
    const author = await createTestUser(server);
    const { id, title } = await createTestArticle(server, { author });
    await editArticle(author, id, { title: "A better title" });

    await editArticle(author, id, { title });

    expect((await author.get("/me/articles")).body.items[0].hasUnpublishedChanges).toBe(false);
  });
});
