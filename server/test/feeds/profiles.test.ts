import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/clock.ts";
import { createClient } from "../support/client.ts";
import { createMany, createTestArticle, createTestUser } from "../support/factories.ts";
import { VIOLATING_TEXT } from "../support/posts.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function createFollower(...writers) {
  const follower = await createTestUser(server);
  for (const writer of writers) await follower.put(`/follows/writer/${writer.id}`).expect(204);
  return follower;
}

describe("PATCH /me", () => {
  it("changes only the given fields", async () => {
    const user = await createTestUser(server, { bio: "Reads at night." });
    expect((await user.patch("/me", { uiLanguage: "he" })).body).toEqual({
      ...user.me,
      uiLanguage: "he",
    });
  });

  it("refuses an empty topic list", async () => {
    const user = await createTestUser(server);
    expect((await user.patch("/me", { topics: [] })).status).toBe(400);
  });

  it("refuses a violating bio with the rule's name", async () => {
    const user = await createTestUser(server);
    expect((await user.patch("/me", { bio: VIOLATING_TEXT })).body).toMatchObject({
      code: "content_rejected",
      field: "bio",
      ruleId: "privateDetails",
    });
  });

  it("refuses a new name from a suspended member", async () => {
    const user = await createTestUser(server, { suspensionRuleId: "hate" });
    expect((await user.patch("/me", { displayName: "Noa" })).body.code).toBe("account_suspended");
  });
});

describe("profile", () => {
  it("counts a repeated follow once", async () => {
    const writer = await createTestUser(server);
    const follower = await createFollower(writer, writer);
    expect((await follower.get(`/users/${writer.id}`)).body).toMatchObject({
      followerCount: 1,
      isFollowing: true,
    });
  });

  it("does not include the email address", async () => {
    const writer = await createTestUser(server);
    expect((await createClient(server).get(`/users/${writer.id}`).expect(200)).text).not.toContain(
      writer.email,
    );
  });

  it("lists public articles in every language", async () => {
    const author = await createTestUser(server);
    const article = await createTestArticle(server, { author, language: "fr" });
    await createTestArticle(server, { author, status: "flagged" });
    expect(
      (await createClient(server).get(`/users/${author.id}/articles`)).body.items,
    ).toMatchObject([{ id: article.id }]);
  });

  it("refuses a follow of oneself", async () => {
    const user = await createTestUser(server);
    expect((await user.put(`/follows/writer/${user.id}`)).status).toBe(404);
  });
});

describe("Following", () => {
  it("pages through the followed writers' articles, newest first", async () => {
    const writers = await createMany(2, () => createTestUser(server));
    const articles = await createMany(25, (index) =>
      createTestArticle(server, {
        author: writers[index % 2],
        publishedAt: new Date(Date.now() - index * DAY_MS),
      }),
    );
    await createTestArticle(server);
    const follower = await createFollower(...writers);
    const { body: firstPage } = await follower.get("/feed/following");
    const { body: secondPage } = await follower
      .get("/feed/following")
      .query({ cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      articles.map(({ id }) => id),
    );
  });

  it("excludes other languages while translations are off", async () => {
    const author = await createTestUser(server);
    await createTestArticle(server, { author, language: "he" });
    expect((await (await createFollower(author)).get("/feed/following")).body.items).toEqual([]);
  });

  it("is empty after an unfollow", async () => {
    const author = await createTestUser(server);
    await createTestArticle(server, { author });
    const follower = await createFollower(author);
    await follower.delete(`/follows/writer/${author.id}`);
    expect((await follower.get("/feed/following")).body.items).toEqual([]);
  });
});
