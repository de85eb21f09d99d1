import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { createDraftContent, createTestDraft, publishTestDraft } from "../support/drafts.ts";
import { createTestArticle, createTestInsight, createTestUser } from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

describe("PUT /drafts/{id}", () => {
  it("stores an incomplete draft for the author's other devices", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author, { topicId: null, title: "", sections: [] });

    const { body } = await author.get(`/drafts/${draft.id}`);

    expect(body).toMatchObject({ revision: 1, topicId: null, title: "", isPublished: false });
  });

  it("keeps a title that is over the publishing limit", async () => {
    const draft = await createTestDraft(await createTestUser(server), { title: "a".repeat(500) });

    expect(draft.title).toHaveLength(500);
  });

  it("turns pasted line endings into paragraphs and drops NUL", async () => {
    const sections = [{ text: "One\r\n\r\n\r\nTwo\rThree\u2028Fo\0ur  " }];

    const draft = await createTestDraft(await createTestUser(server), { sections });

    expect(draft.sections).toEqual([{ text: "One\n\nTwo\n\nThree\n\nFour" }]);
  });

  it("refuses a language that is not an ISO 639-1 code", async () => {
    const author = await createTestUser(server);
    const content = createDraftContent({ language: "zz" });

    const { body } = await author.put(`/drafts/${randomUUID()}`, { ...content, revision: 0 });

    expect(body).toMatchObject({ code: "invalid_request", field: "language" });
  });

  it("keeps another device's paragraph when a save names an outdated revision", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author);
    const sections = [...draft.sections, { text: "Added on the second device." }];
    await author.put(`/drafts/${draft.id}`, { ...draft, sections }).expect(200);

    const response = await author.put(`/drafts/${draft.id}`, { ...draft, title: "Typed later" });

    expect(response.body.code).toBe("revision_conflict");
    expect((await author.get(`/drafts/${draft.id}`)).body.sections).toEqual(sections);
  });

  it("accepts a retried save without a new revision", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author);

    const { body } = await author.put(`/drafts/${draft.id}`, { ...draft, revision: 0 });

    expect(body).toEqual(draft);
  });

  it("applies exactly one of two concurrent first saves", async () => {
    const author = await createTestUser(server);
    const path = `/drafts/${randomUUID()}`;
    const saveTitle = (title) => author.put(path, createDraftContent({ title, revision: 0 }));

    const responses = await Promise.all([saveTitle("First"), saveTitle("Second")]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("refuses an outdated save after the draft was published from another device", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author);
    const saved = await author.put(`/drafts/${draft.id}`, { ...draft, title: "A newer title" });
    await publishTestDraft(author, saved.body).expect(200);

    const { body } = await author.put(`/drafts/${draft.id}`, { ...draft, title: "Typed later" });

    expect(body.code).toBe("revision_conflict");
  });
});

describe("another member's id", () => {
  it.each([
    ["draft", (author) => createTestDraft(author)],
    ["article", (author) => createTestArticle(server, { author })],
  ])("gives no access to their %s", async (_kind, createItem) => {
    const [author, other] = [await createTestUser(server), await createTestUser(server)];
    const { id } = await createItem(author);
    const original = (await author.get(`/drafts/${id}`)).body;

    await other.get(`/drafts/${id}`).expect(404);
    await other.put(`/drafts/${id}`, { ...original, title: "Another title" }).expect(409);
    await publishTestDraft(other, original).expect(404);
    await other.delete(`/articles/${id}`).expect(404);
    await other.delete(`/drafts/${id}`);

    expect((await author.get(`/drafts/${id}`)).body).toEqual(original);
  });
});

describe("deletion", () => {
  it("removes a draft", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author);

    await author.delete(`/drafts/${draft.id}`).expect(204);

    expect((await author.get(`/drafts/${draft.id}`)).status).toBe(404);
  });

  it("restores the published text when changes are discarded", async () => {
    const author = await createTestUser(server);
    const { id, title } = await createTestArticle(server, { author });
    await author.put(`/drafts/${id}`, createDraftContent({ title: "A change", revision: 0 }));

    await author.delete(`/drafts/${id}`).expect(204);

    expect((await author.get(`/drafts/${id}`)).body).toMatchObject({ title, isPublished: true });
  });

  it("hides a deleted article from its author, also when the request is repeated", async () => {
    const author = await createTestUser(server);
    const { id } = await createTestArticle(server, { author });

    await author.delete(`/articles/${id}`).expect(204);
    await author.delete(`/articles/${id}`).expect(204);

    expect((await author.get(`/articles/${id}`)).status).toBe(404);
  });

  it("refuses a save that would revive a deleted article", async () => {
    const author = await createTestUser(server);
    const { id } = await createTestArticle(server, { author });
    await author.delete(`/articles/${id}`);

    const { body } = await author.put(`/drafts/${id}`, createDraftContent({ revision: 0 }));

    expect(body.code).toBe("item_deleted");
  });

  it("removes drafts with their author's row", async () => {
    const author = await createTestUser(server);
    await createTestDraft(author);

    await server.database.execute(sql`DELETE FROM users WHERE id = ${author.id}`);

    expect(await server.database.queryRows(sql`SELECT FROM drafts`)).toEqual([]);
  });
});

describe("GET /me/articles", () => {
  it("lists only the viewer's items, drafts first, with status and counts", async () => {
    const author = await createTestUser(server);
    const draft = await createTestDraft(author, { wordCount: 42 });
    const article = await createTestArticle(server, { author, status: "removed" });
    await createTestInsight(server, { article });
    await createTestDraft(await createTestUser(server));

    const { body } = await author.get("/me/articles");

    expect(body.items).toMatchObject([
      { id: draft.id, status: "draft", wordCount: 42 },
      { id: article.id, status: "removed", removalRuleId: "advertising", insightCount: 1 },
    ]);
  });

  it("lists an edited article once, with its published title", async () => {
    const author = await createTestUser(server);
    const { id, title } = await createTestArticle(server, { author });
    await author.put(`/drafts/${id}`, createDraftContent({ title: "A change", revision: 0 }));

    const { body } = await author.get("/me/articles");

    expect(body.items).toMatchObject([{ id, title, hasUnpublishedChanges: true }]);
  });

  it("pages without repeating or skipping an item", async () => {
    const author = await createTestUser(server);
    const publishedAt = server.clock.getNow();
    await createTestDraft(author);
    for (let index = 0; index < 22; index += 1) {
      await createTestArticle(server, { author, publishedAt });
    }

    const first = (await author.get("/me/articles")).body;
    const second = (await author.get(`/me/articles?cursor=${first.nextCursor}`)).body;

    expect(new Set([...first.items, ...second.items].map((item) => item.id)).size).toBe(23);
    expect(second).toMatchObject({ items: { length: 3 }, nextCursor: null });
  });
});
