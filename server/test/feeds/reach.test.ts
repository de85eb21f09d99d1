import { describe, expect, it } from "vitest";
import { HOUR_MS, SECOND_MS } from "../../src/clock.ts";
import { releaseUnseenReservations } from "../../src/features/reach/jobs.ts";
import { createClient } from "../support/client.ts";
import {
  createMany,
  createTestArticle,
  createTestInsight,
  createTestUser,
} from "../support/factories.ts";
import { listForYouIds, sendReadEvents } from "../support/feed.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function createArticleWithStats(options = {}) {
  const author = await createTestUser(server);
  const article = await createTestArticle(server, { author, ...options });
  const getStats = async () => (await author.get(`/articles/${article.id}/stats`).expect(200)).body;
  return { ...article, author, getStats };
}

function createReaders(count) {
  return createMany(count, () => createTestUser(server));
}

async function countServedReaders(readers, article) {
  const feeds = await Promise.all(readers.map((reader) => listForYouIds(reader)));
  return feeds.filter((ids) => ids.includes(article.id)).length;
}

async function fillAudience(article) {
  const readers = await createReaders(50);
  await countServedReaders(readers, article);
  return readers;
}

/** Sends the opens first and then the finishes, and returns the readers who did not finish. */
async function readArticle(article, { openedCount, finishedCount }) {
  const readers = await createReaders(openedCount);
  await Promise.all(readers.map((reader) => sendReadEvents(reader, "opened", article)));
  await Promise.all(
    readers.slice(0, finishedCount).map((reader) => sendReadEvents(reader, "finished", article)),
  );
  return readers.slice(finishedCount);
}

describe("audience", () => {
  it("serves a new article to exactly 50 of 200 concurrent readers", async () => {
    const article = await createTestArticle(server);
    expect(await countServedReaders(await createReaders(200), article)).toBe(50);
  });

  it("holds every limit when concurrent readers reserve overlapping articles", async () => {
    await createMany(12, (index) =>
      createTestArticle(server, { topicId: index % 2 ? "arts" : "food" }),
    );
    const feeds = await Promise.all(
      (await createReaders(80)).map((reader) => listForYouIds(reader)),
    );
    expect(feeds.flat()).toHaveLength(12 * 50);
  });

  it("serves a full article again to a member of its audience", async () => {
    const article = await createTestArticle(server);
    const [reader] = await fillAudience(article);
    expect(await listForYouIds(reader)).toEqual([article.id]);
  });

  it("serves a starter article without a limit", async () => {
    const article = await createTestArticle(server, { isStarter: true });
    expect(await countServedReaders(await createReaders(60), article)).toBe(60);
  });

  it("serves tier 0 only to readers who chose the topic", async () => {
    const reader = await createTestUser(server, { topics: ["health"] });
    await sendReadEvents(reader, "finished", await createTestArticle(server, { topicId: "arts" }));
    await createTestArticle(server, { topicId: "arts" });
    expect(await listForYouIds(reader)).toEqual([]);
  });

  it("lists a full article in Following", async () => {
    const article = await createTestArticle(server);
    await fillAudience(article);
    const follower = await createTestUser(server);
    await follower.put(`/follows/writer/${article.authorId}`).expect(204);
    expect((await follower.get("/feed/following")).body.items).toMatchObject([{ id: article.id }]);
  });

  it("releases the reservations that were not seen within 24 hours", async () => {
    const article = await createTestArticle(server);
    const audience = await fillAudience(article);
    await Promise.all(audience.slice(3).map((reader) => sendReadEvents(reader, "seen", article)));
    server.clock.advance(24 * HOUR_MS + SECOND_MS);
    await releaseUnseenReservations.run(server.services);
    expect(await countServedReaders(await createReaders(10), article)).toBe(3);
  });

  it("keeps an unseen reservation for 24 hours", async () => {
    const article = await createTestArticle(server);
    await fillAudience(article);
    server.clock.advance(23 * HOUR_MS);
    await releaseUnseenReservations.run(server.services);
    expect(await countServedReaders(await createReaders(1), article)).toBe(0);
  });
});

describe("devices from one address", () => {
  const createGuests = (count) => Array.from({ length: count }, () => createClient(server));

  it("adds at most 10 readers to an audience", async () => {
    const article = await createTestArticle(server);
    expect(await countServedReaders(createGuests(60), article)).toBe(10);
  });

  it("counts as at most 10 readers", async () => {
    const article = await createArticleWithStats();
    await Promise.all(createGuests(30).map((guest) => sendReadEvents(guest, "finished", article)));
    expect(await article.getStats()).toMatchObject({ finishedCount: 10, reachTier: 0 });
  });

  it("all receive starter articles", async () => {
    const article = await createTestArticle(server, { isStarter: true });
    expect(await countServedReaders(createGuests(30), article)).toBe(30);
  });
});

describe("tiers", () => {
  it.each([
    { openedCount: 20, finishedCount: 8, audienceLimit: 200 },
    { openedCount: 20, finishedCount: 7, audienceLimit: 50 },
    { openedCount: 19, finishedCount: 19, audienceLimit: 50 },
  ])(
    "has a limit of $audienceLimit after $openedCount opens and $finishedCount finishes",
    async (counts) => {
      const article = await createArticleWithStats();
      await readArticle(article, counts);
      expect((await article.getStats()).audienceLimit).toBe(counts.audienceLimit);
    },
  );

  it("advances on the twentieth open", async () => {
    const article = await createArticleWithStats();
    await readArticle(article, { openedCount: 19, finishedCount: 8 });
    await readArticle(article, { openedCount: 1, finishedCount: 0 });
    expect((await article.getStats()).reachTier).toBe(1);
  });

  it("does not count a finish toward a later tier than its open", async () => {
    const article = await createArticleWithStats();
    const [lateReader] = await readArticle(article, { openedCount: 20, finishedCount: 8 });
    await sendReadEvents(lateReader, "finished", article);
    expect((await article.getStats()).nextTier).toMatchObject({ openedCount: 0, finishedCount: 0 });
  });

  it("serves a full article to new readers once it advances", async () => {
    const article = await createTestArticle(server);
    await fillAudience(article);
    await readArticle(article, { openedCount: 20, finishedCount: 8 });
    expect(await countServedReaders(await createReaders(5), article)).toBe(5);
  });
});

describe("stats", () => {
  it("counts three opens and one finish", async () => {
    const article = await createArticleWithStats();
    await readArticle(article, { openedCount: 3, finishedCount: 1 });
    expect(await article.getStats()).toMatchObject({
      openedCount: 3,
      finishedCount: 1,
      finishRate: 1 / 3,
    });
  });

  it("counts concurrent repeats of an event once", async () => {
    const article = await createArticleWithStats();
    const reader = await createTestUser(server);
    await createMany(5, () => sendReadEvents(reader, "finished", article, article));
    expect(await article.getStats()).toMatchObject({
      seenCount: 1,
      openedCount: 1,
      finishedCount: 1,
    });
  });

  it("does not count the author", async () => {
    const article = await createArticleWithStats();
    await sendReadEvents(article.author, "finished", article);
    await createTestInsight(server, { article, user: article.author });
    expect(await article.getStats()).toMatchObject({ openedCount: 0, insightCount: 0 });
  });

  it("counts a guest who creates an account once", async () => {
    const article = await createArticleWithStats();
    const guest = createClient(server);
    await sendReadEvents(guest, "opened", article);
    const email = "new@example.com";
    await guest.post("/auth/email", { email });
    const { body } = await guest.post("/auth/verify", {
      email,
      code: server.mailServer.getLatestCode(email),
    });
    await sendReadEvents(createClient(server, body.token), "finished", article);
    expect(await article.getStats()).toMatchObject({ openedCount: 1, finishedCount: 1 });
  });

  it("lists posted insights only", async () => {
    const article = await createArticleWithStats();
    const insight = await createTestInsight(server, { article });
    for (const status of ["pending", "flagged", "removed", "withdrawn"]) {
      await createTestInsight(server, { article, status });
    }
    const response = await article.author.get(`/articles/${article.id}/stats/insights`);
    expect(response.body.items).toMatchObject([{ id: insight.id }]);
  });

  it.each(["stats", "stats/insights"])("returns 404 for %s to another member", async (path) => {
    const article = await createTestArticle(server);
    const member = await createTestUser(server);
    expect((await member.get(`/articles/${article.id}/${path}`)).status).toBe(404);
  });
});
