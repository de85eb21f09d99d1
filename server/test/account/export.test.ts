import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { EXPORT_RATE_LIMIT } from "../../src/features/account/routes.ts";
import { accountExportSchema } from "../../src/features/account/schemas.ts";
import { createActiveAccount } from "../support/accounts.ts";
import { createClient } from "../support/client.ts";
import { createTestArticle, createTestInsight, createTestUser } from "../support/factories.ts";
import { createTestModerator, postDecision, toTarget } from "../support/moderation.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function createInsights(user: { id: string }, insightCount: number) {
  const writer = await createTestUser(server);
  await server.database.execute(sql`
    WITH article AS (
      INSERT INTO articles (id, short_code, author_id, topic_id, language, title, teaser, sections,
        takeaway, word_count, published_at)
      SELECT gen_random_uuid(), index, ${writer.id}, 'health', 'en', 'Article ' || index, '', '[]',
        '', 100, now()
      FROM generate_series(1, ${insightCount}::int) index RETURNING id)
    INSERT INTO insights (id, user_id, article_id, topic_id, local_date, text, status, created_at)
    SELECT gen_random_uuid(), ${user.id}, id, 'health', current_date, repeat('a', 200), 'posted', now()
    FROM article`);
}

describe("GET /export", () => {
  it("holds every text that the user wrote, including drafts and removed items", async () => {
    const { user, ownTexts } = await createActiveAccount(server);

    const { text } = await user.get("/export").expect(200);

    expect(ownTexts.filter((ownText) => !text.includes(ownText))).toEqual([]);
  });

  it("holds nobody else's text beyond article titles", async () => {
    const { user, other, otherArticle, otherInsight, otherReply } =
      await createActiveAccount(server);
    const otherTexts = [
      other.email,
      "Omer Katz",
      otherArticle.teaser,
      otherInsight.text,
      otherReply.text,
    ];

    const { text } = await user.get("/export").expect(200);

    expect(otherTexts.filter((otherText) => text.includes(otherText))).toEqual([]);
    expect(text).toContain(otherArticle.title);
  });

  it("has exactly the fields of its schema", async () => {
    const { user } = await createActiveAccount(server);

    const { body } = await user.get("/export");

    expect(accountExportSchema.parse(body)).toEqual(body);
  });

  it("keeps a journal entry without the title of its removed article", async () => {
    const user = await createTestUser(server);
    const article = await createTestArticle(server, { status: "removed" });
    const { text } = await createTestInsight(server, { article, user });

    expect((await user.get("/export")).body.journal).toMatchObject([{ text, articleTitle: null }]);
  });

  it("holds the name and bio that a suspension cleared", async () => {
    const profile = { displayName: "Rex Stone", bio: "I sell things." };
    const user = await createTestUser(server, profile);
    await postDecision(await createTestModerator(server), toTarget("user", user), "remove");

    expect((await user.get("/export")).body.profile).toMatchObject(profile);
  });

  it("is complete for 10,000 insights", async () => {
    const user = await createTestUser(server);
    await createInsights(user, 10_000);

    const { body } = await user.get("/export").expect(200);

    expect([body.insights.length, body.journal.length]).toEqual([10_000, 10_000]);
  });

  it("returns 429 with Retry-After past its rate limit", async () => {
    const user = await createTestUser(server);
    for (let count = 0; count < EXPORT_RATE_LIMIT.maxCount; count++) {
      await user.get("/export").expect(200);
    }

    await user.get("/export").expect(429).expect("Retry-After", /^\d+$/);
  });

  it("returns 401 to a guest", async () => {
    await createClient(server).get("/export").expect(401);
  });
});
