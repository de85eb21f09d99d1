import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { DAY_MS, MINUTE_MS } from "../../src/clock.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
  type TestUser,
} from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

/** Two members with an insight each, who have both seen the discussion as it is. */
async function createDiscussion() {
  const [viewer, other] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const article = await createTestArticle(server);
  const createdAt = server.clock.getNow();
  const viewerInsight = await createTestInsight(server, { article, user: viewer, createdAt });
  const otherInsight = await createTestInsight(server, { article, user: other, createdAt });
  server.clock.advance(MINUTE_MS);
  return { viewer, other, article, viewerInsight, otherInsight };
}

async function createFollowedWriter(viewer: TestUser) {
  const writer = await createTestUser(server);
  await viewer.put(`/follows/writer/${writer.id}`).expect(204);
  return writer;
}

async function listNotifications(user: TestUser) {
  return (await user.get("/notifications").expect(200)).body.items;
}

async function hasUnread(user: TestUser) {
  return (await user.get("/notifications/unread").expect(200)).body.hasUnread;
}

describe("reply notifications", () => {
  it("appears once for a reply that was sent twice", async () => {
    const { viewer, other, viewerInsight } = await createDiscussion();
    const reply = { id: randomUUID(), text: "Same here." };

    await other.post(`/insights/${viewerInsight.id}/replies`, reply);
    await other.post(`/insights/${viewerInsight.id}/replies`, reply);
    await server.runJobs();

    expect(await listNotifications(viewer)).toMatchObject([
      { kind: "reply", author: { id: other.id }, text: "Same here.", isUnread: true },
    ]);
  });

  it.each(["pending", "flagged", "removed"] as const)("omits a %s reply", async (status) => {
    const { viewer, other, viewerInsight } = await createDiscussion();

    await createTestReply(server, { insight: viewerInsight, user: other, status });

    expect(await listNotifications(viewer)).toEqual([]);
  });

  it("omits the viewer's own reply", async () => {
    const { viewer, viewerInsight } = await createDiscussion();

    await createTestReply(server, { insight: viewerInsight, user: viewer });

    expect(await listNotifications(viewer)).toEqual([]);
  });

  it("ends with the viewer's access to the discussion", async () => {
    const { viewer, other, viewerInsight } = await createDiscussion();
    await createTestReply(server, { insight: viewerInsight, user: other });

    await viewer.delete(`/insights/${viewerInsight.id}`);

    expect(await listNotifications(viewer)).toEqual([]);
  });

  it("is not sent to a member outside the discussion", async () => {
    const { other, viewerInsight } = await createDiscussion();

    await createTestReply(server, { insight: viewerInsight, user: other });

    expect(await listNotifications(await createTestUser(server))).toEqual([]);
  });
});

describe("discussion notifications", () => {
  it("groups new insights and replies into one entry", async () => {
    const { viewer, other, article, otherInsight } = await createDiscussion();

    await createTestInsight(server, { article });
    await createTestReply(server, { insight: otherInsight, user: other });

    expect(await listNotifications(viewer)).toMatchObject([
      { kind: "discussion", title: article.title, postCount: 2 },
    ]);
  });

  it("counts only the posts since the viewer last opened the discussion", async () => {
    const { viewer, article } = await createDiscussion();
    await createTestInsight(server, { article });
    await viewer.put(`/articles/${article.id}/discussion/opened`);
    server.clock.advance(MINUTE_MS);

    await createTestInsight(server, { article });

    expect(await listNotifications(viewer)).toMatchObject([{ postCount: 1 }]);
  });

  it("ends when the viewer unfollows", async () => {
    const { viewer, article } = await createDiscussion();
    await createTestInsight(server, { article });

    await viewer.delete(`/follows/discussion/${article.id}`);

    expect(await listNotifications(viewer)).toEqual([]);
  });
});

describe("article notifications", () => {
  it("lists an article once, also after a repeated follow", async () => {
    const viewer = await createTestUser(server);
    const author = await createFollowedWriter(viewer);
    const { id, title } = await createTestArticle(server, { author });

    await viewer.put(`/follows/writer/${author.id}`);

    expect(await listNotifications(viewer)).toMatchObject([
      { kind: "article", articleId: id, title },
    ]);
  });

  it.each([
    ["published before the follow", { publishedAt: new Date(Date.now() - DAY_MS) }],
    ["that is flagged", { status: "flagged" }],
    ["in another language", { language: "fr" }],
  ] as const)("omits an article %s", async (_description, options) => {
    const viewer = await createTestUser(server);

    await createTestArticle(server, { author: await createFollowedWriter(viewer), ...options });

    expect(await listNotifications(viewer)).toEqual([]);
  });

  it("gives the translated title when translations are on", async () => {
    const viewer = await createTestUser(server, { translationsOn: true });
    const author = await createFollowedWriter(viewer);
    const translation = { language: "en", title: "Dunes", teaser: "", sections: [], takeaway: "" };

    await createTestArticle(server, { author, language: "fr", translations: [translation] });

    expect(await listNotifications(viewer)).toMatchObject([{ title: "Dunes" }]);
  });
});

describe("paging and unread state", () => {
  it("pages mixed kinds without a repeat or a gap", async () => {
    const { viewer, other, article, viewerInsight } = await createDiscussion();
    const author = await createFollowedWriter(viewer);
    const time = server.clock.getNow();
    for (let index = 0; index < 12; index += 1) {
      await createTestArticle(server, { author, publishedAt: time });
      await createTestReply(server, { insight: viewerInsight, user: other, createdAt: time });
    }
    await createTestInsight(server, { article, createdAt: time });

    const first = (await viewer.get("/notifications")).body;
    const second = (await viewer.get(`/notifications?cursor=${first.nextCursor}`)).body;

    const ids = [...first.items, ...second.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([25, 25, null]);
  });

  it("clears the unread state once the newest notification is marked read", async () => {
    const { viewer, article } = await createDiscussion();
    await createTestInsight(server, { article });
    const [{ occurredAt }] = await listNotifications(viewer);
    expect(await hasUnread(viewer)).toBe(true);

    await viewer.put("/notifications/read", { readUntil: occurredAt }).expect(204);

    expect(await hasUnread(viewer)).toBe(false);
    expect(await listNotifications(viewer)).toMatchObject([{ isUnread: false }]);
  });

  it("does not mark later notifications read for a time in the future", async () => {
    const { viewer, article } = await createDiscussion();
    await viewer.put("/notifications/read", { readUntil: "2999-01-01T00:00:00Z" }).expect(204);
    server.clock.advance(MINUTE_MS);

    await createTestInsight(server, { article });

    expect(await hasUnread(viewer)).toBe(true);
  });
});
