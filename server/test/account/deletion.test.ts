import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/clock.ts";
import { purgeDeletedAccounts } from "../../src/features/account/jobs.ts";
import { createActiveAccount, signInByCode } from "../support/accounts.ts";
import { createClient } from "../support/client.ts";
import {
  createMany,
  createTestArticle,
  createTestBlock,
  createTestReply,
  createTestUser,
  type TestUser,
} from "../support/factories.ts";
import { createDiscussion, getDiscussion, postInsight, postReply } from "../support/posts.ts";
import { openSubscribedSocket } from "../support/socket.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function deleteAndRestore(user: TestUser) {
  await user.delete("/me").expect(204);
  server.clock.advance(6 * DAY_MS);
  await purgeDeletedAccounts.run(server.services);
  const session = await signInByCode(server, user.email);
  await session.post("/me/restore").expect(200);
  // A suspended account is refused a name.
  await session.patch("/me", { displayName: "Tamar" });
  return session;
}

describe("DELETE /me", () => {
  it("ends the sessions of every device", async () => {
    const user = await createTestUser(server);
    const otherDevice = await signInByCode(server, user.email);

    await user.delete("/me").expect(204);

    await otherDevice.get("/me").expect(401);
  });

  it("erases the name and bio", async () => {
    const user = await createTestUser(server, { bio: "Keeps bees." });

    await user.delete("/me");

    expect((await signInByCode(server, user.email)).user).toMatchObject({
      displayName: null,
      bio: "",
      restorableUntil: expect.any(String),
    });
  });

  it("hides the profile, articles and photos", async () => {
    const { user, other, article, photo } = await createActiveAccount(server);

    await user.delete("/me");

    await other.get(`/users/${user.id}`).expect(404);
    await other.get(`/articles/${article.id}`).expect(404);
    await other.get(`/photos/${photo.id}`).expect(404);
  });

  it("keeps other people's replies under a placeholder", async () => {
    const { user, other, otherArticle, insight, otherReply } = await createActiveAccount(server);

    await user.delete("/me");

    const { items } = await getDiscussion(other, otherArticle);
    expect(items.find(({ id }) => id === insight.id)).toMatchObject({
      author: null,
      text: null,
      replies: { items: [{ text: otherReply.text }] },
    });
  });

  it("tells an open discussion that the insight is withdrawn", async () => {
    const { article, author, reader } = await createDiscussion(server);
    const client = await openSubscribedSocket(server, reader, article);

    await author.delete("/me");

    const frame = await client.waitForFrame(({ id }) => id === author.insight.id);
    expect(frame.status).toBe("withdrawn");
  });

  it("tells an open discussion that a reply is deleted", async () => {
    const { article, author, reader } = await createDiscussion(server);
    const reply = await createTestReply(server, { insight: reader.insight, user: author });
    const client = await openSubscribedSocket(server, reader, article);

    await author.delete("/me");

    expect((await client.waitForFrame(({ id }) => id === reply.id)).status).toBe("deleted");
  });

  it("erases what the member sends at the same time", async () => {
    const otherArticle = await createTestArticle(server);
    const discussions = await createMany(10, () => createDiscussion(server));

    for (const { author, reader } of discussions) {
      await Promise.all([
        author.delete("/me").expect(204),
        postInsight(author, otherArticle, { text: "A late insight." }),
        postReply(author, reader.insight, { text: "A late reply." }),
        author.patch("/me", { bio: "A late bio." }),
      ]);
    }

    const lateTexts = await server.database.queryRows(sql`
      SELECT text FROM (
        SELECT text FROM insights UNION SELECT text FROM replies UNION SELECT bio FROM users
      ) stored WHERE text LIKE 'A late %'`);
    expect(lateTexts).toEqual([]);
  });

  it("succeeds at the same time for members who replied to each other", async () => {
    const pairs = await createMany(5, async () => {
      const { author, reader } = await createDiscussion(server);
      await createTestReply(server, { insight: reader.insight, user: author });
      await createTestReply(server, { insight: author.insight, user: reader });
      return [author, reader];
    });

    const responses = await Promise.all(pairs.flat().map((user) => user.delete("/me")));

    expect(responses.filter(({ ok }) => !ok)).toEqual([]);
  });
});

describe("an account that is restored within seven days", () => {
  it("gets its articles back", async () => {
    const { user, other, article } = await createActiveAccount(server);

    await deleteAndRestore(user);

    await other.get(`/articles/${article.id}`).expect(200);
  });

  it("has no insights or replies", async () => {
    const { user } = await createActiveAccount(server);

    const session = await deleteAndRestore(user);

    expect((await session.get("/export")).body).toMatchObject({ insights: [], replies: [] });
  });

  it("has no follows in either direction", async () => {
    const [user, other] = [await createTestUser(server), await createTestUser(server)];
    await user.put(`/follows/writer/${other.id}`).expect(204);
    await other.put(`/follows/writer/${user.id}`).expect(204);

    const session = await deleteAndRestore(user);

    expect((await session.get(`/users/${other.id}`)).body.followerCount).toBe(0);
    expect((await other.get(`/users/${user.id}`)).body.followerCount).toBe(0);
  });

  it("no longer blocks anyone", async () => {
    const user = await createTestUser(server);
    const article = await createTestArticle(server);
    await createTestBlock(server, user, { id: article.authorId });

    const session = await deleteAndRestore(user);

    await session.get(`/articles/${article.id}`).expect(200);
  });

  it("is still blocked by other people", async () => {
    const user = await createTestUser(server);
    const article = await createTestArticle(server);
    await createTestBlock(server, { id: article.authorId }, user);

    const session = await deleteAndRestore(user);

    await session.get(`/articles/${article.id}`).expect(404);
  });

  it("is still suspended", async () => {
    const user = await createTestUser(server, { suspensionRuleId: "hate" });

    const session = await deleteAndRestore(user);

    expect((await session.get("/me")).body.suspensionRuleId).toBe("hate");
  });
});

describe("GET /delete-account", () => {
  it("explains the steps and gives the contact address", async () => {
    const { text } = await createClient(server).get("/delete-account").expect(200);

    expect(text).toContain("Go to Settings and choose Delete account.");
    expect(text).toContain("mailto:hello@asimon.example");
  });

  it("follows the browser's language", async () => {
    const { text } = await createClient(server).get("/delete-account").set("Accept-Language", "he");

    expect(text).toContain('<html lang="he" dir="rtl">');
  });

  it("prefers the language in the query", async () => {
    const guest = createClient(server);

    const { text } = await guest.get("/delete-account?language=en").set("Accept-Language", "he");

    expect(text).toContain('<html lang="en" dir="ltr">');
  });
});
