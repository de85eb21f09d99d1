import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { eraseArticles } from "../../src/features/articles/service.ts";
import { encodeCursor, PAGE_SIZE } from "../../src/http/pagination.ts";
import { createClient } from "../support/client.ts";
import {
  createTestArticle,
  createTestBlock,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../support/factories.ts";
import { createJournalEntry } from "../support/journal.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function getJournal(user, query = "") {
  return (await user.get(`/journal${query}`).expect(200)).body;
}

async function createEntries(user, localDates) {
  const ids = [];
  for (const localDate of localDates) {
    ids.push((await createJournalEntry(server, user, { localDate })).id);
  }
  return ids;
}

const getIds = (page) => page.items.map((entry) => entry.id);

describe("access", () => {
  it("returns 401 to a guest", async () => {
    expect((await createClient(server).get("/journal")).status).toBe(401);
  });

  it("returns nothing of another member's journal", async () => {
    await createJournalEntry(server, await createTestUser(server));
    const user = await createTestUser(server);
    expect(await getJournal(user)).toEqual({ items: [], months: [], nextCursor: null });
  });

  it("returns nothing of another member's journal for that member's cursor", async () => {
    const owner = await createTestUser(server);
    await createEntries(owner, Array(PAGE_SIZE + 1).fill("2026-05-04"));
    const { nextCursor } = await getJournal(owner);
    const page = await getJournal(await createTestUser(server), `?cursor=${nextCursor}`);
    expect(page.items).toEqual([]);
  });
});

describe("entries", () => {
  it("lists a new insight under the date on which it was written", async () => {
    const user = await createTestUser(server);
    const article = await createTestArticle(server);
    const localDate = server.clock.getNow().toISOString().slice(0, 10);
    const insight = { id: randomUUID(), text: "Timing beats effort.", localDate };
    await user.post(`/articles/${article.id}/insights`, insight).expect(200);
    expect((await getJournal(user)).items).toMatchObject([
      { ...insight, topicId: "health", article: { title: article.title, language: "en" } },
    ]);
  });

  it("orders by local date, then by arrival", async () => {
    const user = await createTestUser(server);
    const ids = await createEntries(user, ["2026-05-04", "2026-04-30", "2026-05-04"]);
    expect(getIds(await getJournal(user))).toEqual([ids[2], ids[0], ids[1]]);
  });

  it.each([
    ["pending", null],
    ["flagged", null],
    ["removed", "advertising"],
  ])("keeps a %s insight with its status", async (status, removalRuleId) => {
    const user = await createTestUser(server);
    const { text } = await createJournalEntry(server, user, { status });
    expect((await getJournal(user)).items).toMatchObject([{ text, status, removalRuleId }]);
  });

  it("drops a deleted insight from the entries and the counts", async () => {
    const user = await createTestUser(server);
    await createJournalEntry(server, user);
    const deleted = await createJournalEntry(server, user);
    await user.delete(`/insights/${deleted.id}`).expect(204);
    expect(await getJournal(user)).toMatchObject({ items: [{}], months: [{ ideaCount: 1 }] });
  });

  it("has the link of its article", async () => {
    const user = await createTestUser(server);
    const article = await createTestArticle(server);
    await createTestInsight(server, { article, user });
    const [entry] = (await getJournal(user)).items;
    expect(entry.article.url).toBe(`https://asimon.example/a/${article.shortCode}`);
  });

  it("has no link to the viewer's own flagged article", async () => {
    const user = await createTestUser(server);
    const article = await createTestArticle(server, { author: user, status: "flagged" });
    await createTestInsight(server, { article, user });
    expect((await getJournal(user)).items[0].article).not.toHaveProperty("url");
  });

  it("keeps the topic when the article moves to another", async () => {
    const user = await createTestUser(server);
    await createJournalEntry(server, user, { topicId: "food" });
    await server.database.execute(sql`UPDATE articles SET topic_id = 'arts'`);
    expect((await getJournal(user)).items).toMatchObject([{ topicId: "food" }]);
  });

  it("gives the translated title when translations are on", async () => {
    const user = await createTestUser(server, { translationsOn: true });
    const translation = { language: "en", title: "Bread", teaser: "", sections: [], takeaway: "" };
    const article = await createTestArticle(server, {
      language: "fr",
      translations: [translation],
    });
    await createTestInsight(server, { article, user });
    expect((await getJournal(user)).items[0].article).toMatchObject({ title: "Bread" });
  });
});

describe("an unavailable article", () => {
  it.each(["flagged", "removed"])("has no title while it is %s", async (status) => {
    const user = await createTestUser(server);
    const article = await createTestArticle(server, { status });
    const { text } = await createTestInsight(server, { article, user });
    expect((await getJournal(user)).items).toMatchObject([{ text, article: null }]);
  });

  it("has no title when its writer blocks the viewer", async () => {
    const [user, author] = [await createTestUser(server), await createTestUser(server)];
    await createTestInsight(server, { article: await createTestArticle(server, { author }), user });
    await createTestBlock(server, author, user);
    expect((await getJournal(user)).items).toMatchObject([{ article: null }]);
  });

  it("leaves the entry of a member who replied under a withdrawn insight", async () => {
    const [parentAuthor, user] = [await createTestUser(server), await createTestUser(server)];
    const article = await createTestArticle(server);
    const parent = await createTestInsight(server, { article, user: parentAuthor });
    const { text } = await createTestInsight(server, { article, user, text: "Walk after dinner." });
    await createTestReply(server, { insight: parent, user });
    await parentAuthor.delete(`/insights/${parent.id}`).expect(204);

    await eraseArticles(server.database, [article.id]);
    await server.database.execute(sql`DELETE FROM users WHERE id = ${article.authorId}`);

    const { items } = await getJournal(user);
    expect(items).toMatchObject([{ text, topicId: "health", article: null }]);
  });
});

describe("months and paging", () => {
  it("counts each month's ideas by topic, largest first", async () => {
    const user = await createTestUser(server);
    await createJournalEntry(server, user, { localDate: "2026-04-30", topicId: "arts" });
    await createJournalEntry(server, user, { localDate: "2026-05-01", topicId: "arts" });
    await createEntries(user, ["2026-05-02", "2026-05-31"]);
    expect((await getJournal(user)).months).toEqual([
      {
        month: "2026-05",
        ideaCount: 3,
        topics: [
          { topicId: "health", count: 2 },
          { topicId: "arts", count: 1 },
        ],
      },
      { month: "2026-04", ideaCount: 1, topics: [{ topicId: "arts", count: 1 }] },
    ]);
  });

  it("counts the whole of a month that continues on the next page", async () => {
    const user = await createTestUser(server);
    await createEntries(user, ["2026-05-01", ...Array(PAGE_SIZE).fill("2026-05-20")]);
    expect((await getJournal(user)).months).toMatchObject([{ ideaCount: PAGE_SIZE + 1 }]);
  });

  it("neither repeats nor skips an entry when one arrives between pages", async () => {
    const user = await createTestUser(server);
    const ids = await createEntries(user, [
      "2025-12-31",
      ...Array(PAGE_SIZE + 1).fill("2026-01-01"),
    ]);
    const firstPage = await getJournal(user);
    await createJournalEntry(server, user);
    const secondPage = await getJournal(user, `?cursor=${firstPage.nextCursor}`);
    expect([...getIds(firstPage), ...getIds(secondPage)]).toEqual(ids.toReversed());
  });

  it("restricts the list to `month`", async () => {
    const user = await createTestUser(server);
    const ids = await createEntries(user, ["2026-01-31", "2026-02-01", "2026-02-28", "2026-03-01"]);
    expect(getIds(await getJournal(user, "?month=2026-02"))).toEqual([ids[2], ids[1]]);
  });

  it.each(["month=2026-13", "month=0000-01", `cursor=${encodeCursor(["0000-01-01", 1])}`])(
    "returns 400 for %s",
    async (query) => {
      const user = await createTestUser(server);
      expect((await user.get(`/journal?${query}`)).status).toBe(400);
    },
  );
});
