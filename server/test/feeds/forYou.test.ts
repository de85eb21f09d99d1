import fc from "fast-check";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { DAY_MS, SECOND_MS } from "../../src/clock.ts";
import { createClient } from "../support/client.ts";
import { createMany, createTestArticle, createTestUser } from "../support/factories.ts";
import { getForYouPage, listForYouCards, listForYouIds, sendReadEvents } from "../support/feed.ts";
import { clearDatabase } from "../support/testDatabase.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const ENGLISH_TRANSLATION = {
  language: "en",
  title: "The smell of rain",
  teaser: "It comes from the soil, not from the water.",
  sections: [{ text: "Bacteria in the soil make it.", photo: null }],
  takeaway: "Rain only lifts the smell.",
};

function createStarterArticles(count, topicId) {
  return createMany(count, () => createTestArticle(server, { topicId, isStarter: true }));
}

function createGuestBody(settings = {}) {
  return {
    guest: {
      topics: ["health"],
      language: "en",
      translationsOn: false,
      finishedArticleIds: [],
      ...settings,
    },
  };
}

function countTopic(cards, topicId) {
  return cards.filter((card) => card.topicId === topicId).length;
}

describe("selection", () => {
  it("lists only the chosen topics", async () => {
    const article = await createTestArticle(server, { topicId: "health" });
    await createTestArticle(server, { topicId: "arts" });
    const reader = await createTestUser(server, { topics: ["health"] });
    expect(await listForYouIds(reader)).toEqual([article.id]);
  });

  it("applies a change of topics to the next request", async () => {
    const article = await createTestArticle(server, { topicId: "arts" });
    const reader = await createTestUser(server, { topics: ["health"] });
    await reader.patch("/me", { topics: ["arts"] });
    expect(await listForYouIds(reader)).toEqual([article.id]);
  });

  it("excludes the reader's own articles", async () => {
    const author = await createTestUser(server);
    await createTestArticle(server, { author });
    expect(await listForYouIds(author)).toEqual([]);
  });

  it("excludes finished articles", async () => {
    const reader = await createTestUser(server);
    await sendReadEvents(reader, "finished", await createTestArticle(server));
    expect(await listForYouIds(reader)).toEqual([]);
  });

  it.each(["flagged", "removed"])("excludes %s articles", async (status) => {
    await createTestArticle(server, { status });
    expect(await listForYouIds(await createTestUser(server))).toEqual([]);
  });

  it("excludes the articles in a guest's history", async () => {
    const [finished, unread] = await createStarterArticles(2, "health");
    const body = createGuestBody({ finishedArticleIds: [finished.id] });
    expect(await listForYouIds(createClient(server), body)).toEqual([unread.id]);
  });
});

describe("languages", () => {
  it("excludes another language while translations are off", async () => {
    await createTestArticle(server, { language: "fr", translations: [ENGLISH_TRANSLATION] });
    expect(await listForYouIds(await createTestUser(server))).toEqual([]);
  });

  it("lists the translation while translations are on", async () => {
    await createTestArticle(server, { language: "fr", translations: [ENGLISH_TRANSLATION] });
    const reader = await createTestUser(server, { translationsOn: true });
    expect(await listForYouCards(reader)).toMatchObject([
      { title: "The smell of rain", language: "en", isTranslated: true },
    ]);
  });

  it("excludes another language until its translation exists", async () => {
    await createTestArticle(server, { language: "fr" });
    const reader = await createTestUser(server, { translationsOn: true });
    expect(await listForYouIds(reader)).toEqual([]);
  });
});

describe("order", () => {
  it("lists a topic's newest article first", async () => {
    const older = await createTestArticle(server, { publishedAt: new Date(Date.now() - DAY_MS) });
    const newer = await createTestArticle(server);
    expect(await listForYouIds(await createTestUser(server))).toEqual([newer.id, older.id]);
  });

  it("lists unseen cards before seen ones", async () => {
    const unseen = await createTestArticle(server, { publishedAt: new Date(Date.now() - DAY_MS) });
    const seen = await createTestArticle(server);
    const reader = await createTestUser(server);
    await sendReadEvents(reader, "seen", seen);
    server.clock.advance(SECOND_MS);
    expect(await listForYouIds(reader)).toEqual([unseen.id, seen.id]);
  });

  it("gives topics of equal weight equal shares of each part of a page", async () => {
    await createStarterArticles(12, "health");
    await createStarterArticles(12, "arts");
    const { items } = await getForYouPage(
      await createTestUser(server, { topics: ["health", "arts"] }),
    );
    expect(
      [items.slice(0, 4), items.slice(4, 8), items.slice(8)].map((cards) =>
        countTopic(cards, "arts"),
      ),
    ).toEqual([2, 2, 2]);
  });

  it("gives more cards to a topic that the reader has finished", async () => {
    await createStarterArticles(12, "health");
    const artsArticles = await createStarterArticles(16, "arts");
    const reader = await createTestUser(server, { topics: ["health", "arts"] });
    await sendReadEvents(reader, "finished", ...artsArticles.slice(0, 4));
    expect(countTopic((await getForYouPage(reader)).items, "arts")).toBe(9);
  });

  it("weights a guest's topics by the history on the device", async () => {
    await createStarterArticles(12, "health");
    const finishedArticleIds = (await createStarterArticles(16, "arts"))
      .slice(0, 4)
      .map(({ id }) => id);
    const body = createGuestBody({ topics: ["health", "arts"], finishedArticleIds });
    expect(countTopic((await getForYouPage(createClient(server), body)).items, "arts")).toBe(9);
  });

  it("ignores finishes that are older than 30 days", async () => {
    const [finished] = await createStarterArticles(2, "arts");
    const reader = await createTestUser(server, { topics: ["health"] });
    await sendReadEvents(reader, "finished", finished);
    server.clock.advance(31 * DAY_MS);
    expect(await listForYouIds(reader)).toEqual([]);
  });

  it("lists a finished topic that was not chosen after the chosen ones", async () => {
    await createStarterArticles(2, "health");
    const [finished] = await createStarterArticles(2, "arts");
    const reader = await createTestUser(server, { topics: ["health"] });
    await sendReadEvents(reader, "finished", finished);
    expect((await listForYouCards(reader)).map((card) => card.topicId)).toEqual([
      "health",
      "health",
      "arts",
    ]);
  });
});

describe("paging", () => {
  it("returns 400 for a cursor that it did not issue", async () => {
    const response = await createClient(server).post("/feed/for-you", { cursor: "e30" });
    expect(response.body.code).toBe("invalid_request");
  });

  const topicArbitrary = fc.constantFrom("health", "arts", "food");
  const articleArbitrary = fc.record({
    topicId: topicArbitrary,
    isStarter: fc.boolean(),
    ageDays: fc.nat(3),
    wasSeen: fc.boolean(),
  });
  const changeArbitrary = fc.record({
    kind: fc.constantFrom("publish", "seen", "finished", "remove"),
    index: fc.nat(),
    topicId: topicArbitrary,
  });

  it("neither repeats nor skips a card while articles are published, read and removed", async () => {
    const property = fc.asyncProperty(
      fc.array(articleArbitrary, { minLength: 25, maxLength: 60 }),
      fc.array(fc.array(changeArbitrary, { maxLength: 6 }), { minLength: 6, maxLength: 6 }),
      async (articleOptions, changesByPage) => {
        await clearDatabase(server.database);
        const [author, reader] = await createMany(2, () => createTestUser(server));
        const now = server.clock.getNow().getTime();
        const articles = await Promise.all(
          articleOptions.map((options) =>
            createTestArticle(server, {
              ...options,
              author,
              publishedAt: new Date(now - options.ageDays * DAY_MS),
            }),
          ),
        );
        await sendReadEvents(
          reader,
          "seen",
          ...articles.filter((_, index) => articleOptions[index].wasSeen),
        );
        server.clock.advance(SECOND_MS);
        const expectedIds = new Set(articles.map(({ id }) => id));

        async function applyChange({ kind, index, topicId }) {
          const article = articles[index % articles.length];
          if (kind === "publish") return createTestArticle(server, { author, topicId });
          if (kind !== "seen") expectedIds.delete(article.id);
          if (kind !== "remove") return sendReadEvents(reader, kind, article);
          return server.database.execute(sql`
            UPDATE articles SET status = 'removed', removal_rule_id = 'hate' WHERE id = ${article.id}`);
        }

        const servedIds = [];
        let cursor = null;
        do {
          const page = await getForYouPage(reader, { cursor });
          servedIds.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor;
          for (const change of changesByPage.pop() ?? []) await applyChange(change);
        } while (cursor);

        expect(servedIds).toEqual([...new Set(servedIds)]);
        expect(servedIds).toEqual(expect.arrayContaining([...expectedIds]));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});
