import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/clock.ts";
import { grantModeratorRole } from "../../src/features/moderation/queries.ts";
import {
  createMany,
  createTestArticle,
  createTestBlock,
  createTestInsight,
  createTestUser,
} from "../support/factories.ts";
import {
  createTestModerator,
  createTestTarget,
  postAppeal,
  postDecision,
  postReport,
  toTarget,
} from "../support/moderation.ts";
import { openSubscribedSocket } from "../support/socket.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

describe("GET /moderation/queue", () => {
  it("lists flagged items, reports and appeals oldest first, with counts", async () => {
    const removed = await createTestTarget(server, "article", "removed");
    await postAppeal(removed.author, removed.target);
    server.clock.advance(MINUTE_MS);
    await createTestTarget(server, "reply", "flagged");
    server.clock.advance(MINUTE_MS);
    await postReport(removed.reader, toTarget("user", removed.author));

    const { body } = await (await createTestModerator(server)).get("/moderation/queue");

    expect(body).toMatchObject({
      items: [{ kind: "appeals" }, { kind: "flagged" }, { kind: "reports" }],
      counts: { flagged: 1, reports: 1, appeals: 1 },
    });
  });

  it("gives a reply's parent insight, article and suspected rule", async () => {
    const { article } = await createTestTarget(server, "reply", "flagged");

    const { body } = await (await createTestModerator(server)).get("/moderation/queue");

    expect(body.items).toMatchObject([
      {
        parentText: "I don't need a workout, I need better timing.",
        articleTitle: article.title,
        suspectedRuleId: "advertising",
      },
    ]);
  });

  it("pages items that were flagged at the same time without a repeat", async () => {
    const article = await createTestArticle(server);
    const options = { article, status: "flagged", createdAt: new Date() } as const;
    await createMany(23, () => createTestInsight(server, options));
    const moderator = await createTestModerator(server);

    const first = (await moderator.get("/moderation/queue")).body;
    const second = (await moderator.get(`/moderation/queue?cursor=${first.nextCursor}`)).body;

    const ids = [...first.items, ...second.items].map(({ targetId }) => targetId);
    expect([ids.length, new Set(ids).size]).toEqual([23, 23]);
  });

  it("shows the article of an author who blocks the moderator", async () => {
    const { target, author, article } = await createTestTarget(server, "article", "flagged");
    const moderator = await createTestModerator(server);
    await createTestBlock(server, author, moderator);

    const { body } = await moderator.get(`/moderation/items/article/${target.targetId}`);

    expect(body.article.sections).toEqual(article.sections);
  });

  it("is closed to a suspended moderator", async () => {
    const moderator = await createTestUser(server, { role: "moderator", suspensionRuleId: "hate" });

    expect((await moderator.get("/moderation/queue")).body.code).toBe("account_suspended");
  });

  it("lists the earlier decisions on an item's author", async () => {
    const { target, author, text } = await createTestTarget(server, "reply", "flagged");
    const moderator = await createTestModerator(server);
    await postDecision(moderator, target, "remove");

    const { body } = await moderator.get(`/moderation/items/user/${author.id}`);

    expect(body.authorDecisions).toMatchObject([
      { outcome: "removed", ruleId: "advertising", excerpt: text },
    ]);
  });
});

describe("POST /moderation/decisions", () => {
  it("posts an approved reply to the discussion's sockets", async () => {
    const { target, reader, article, text } = await createTestTarget(server, "reply", "flagged");
    const client = await openSubscribedSocket(server, reader, article);

    await postDecision(await createTestModerator(server), target, "approve");

    const frame = await client.waitForFrame(({ type }) => type === "reply.posted");
    expect(frame).toMatchObject({ reply: { text } });
  });

  it("publishes an approved article", async () => {
    const { target, reader, article } = await createTestTarget(server, "article", "flagged");

    await postDecision(await createTestModerator(server), target, "approve");

    await reader.get(`/articles/${article.id}`).expect(200);
  });

  it("hides a removed article and closes its reports", async () => {
    const { target, reader, article } = await createTestTarget(server, "article");
    const moderator = await createTestModerator(server);
    await postReport(reader, target);

    await postDecision(moderator, target, "remove");

    await reader.get(`/articles/${article.id}`).expect(404);
    expect((await moderator.get("/moderation/queue")).body.items).toEqual([]);
  });

  it("requires a rule for a removal", async () => {
    const { target } = await createTestTarget(server, "reply", "flagged");
    const moderator = await createTestModerator(server);

    const { body } = await moderator.post("/moderation/decisions", {
      ...target,
      revision: 1,
      action: "remove",
    });

    expect(body).toMatchObject({ code: "invalid_request", field: "ruleId" });
  });

  it("returns 409 when the insight was edited after the moderator saw it", async () => {
    const { target, author } = await createTestTarget(server, "insight", "flagged");
    const moderator = await createTestModerator(server);
    await author.patch(`/insights/${target.targetId}`, { text: "Another sentence.", revision: 1 });

    const { body } = await moderator.post("/moderation/decisions", {
      ...target,
      revision: 1,
      action: "approve",
    });

    expect(body.code).toBe("revision_conflict");
  });

  it("returns 409 when the profile was edited after the moderator saw it", async () => {
    const { target, author, reader } = await createTestTarget(server, "user");
    const moderator = await createTestModerator(server);
    await postReport(reader, target);
    await author.patch("/me", { bio: "I write about walking." });

    const { body } = await moderator.post("/moderation/decisions", {
      ...target,
      revision: 1,
      action: "approve",
    });

    expect(body.code).toBe("revision_conflict");
  });

  it("applies exactly one of several concurrent decisions", async () => {
    const { target, author } = await createTestTarget(server, "reply", "flagged");
    const moderator = await createTestModerator(server);
    const actions = ["approve", "remove", "approve", "remove"] as const;

    const responses = await Promise.all(
      actions.map((action) => postDecision(moderator, target, action)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409, 409]);
    expect((await author.get("/notifications")).body.items).toHaveLength(1);
  });

  it("does not revive a reported item that its author deleted", async () => {
    const { target, author, reader } = await createTestTarget(server, "reply");
    const moderator = await createTestModerator(server);
    await postReport(reader, target);
    await author.delete(`/replies/${target.targetId}`);

    expect((await postDecision(moderator, target, "remove")).status).toBe(204);

    const { body } = await moderator.get(`/moderation/items/reply/${target.targetId}`);
    expect(body.item.status).toBe("deleted");
  });

  it.each(["article", "insight", "reply", "user"] as const)(
    "decides a reported %s whose author has deleted the account",
    async (type) => {
      const { target, author, reader } = await createTestTarget(server, type);
      const moderator = await createTestModerator(server);
      await postReport(reader, target);
      await author.delete("/me").expect(204);

      await postDecision(moderator, target, "remove");

      expect((await moderator.get("/moderation/queue")).body.counts.reports).toBe(0);
    },
  );

  it("refuses a suspended moderator", async () => {
    const { target } = await createTestTarget(server, "reply", "flagged");
    const moderator = await createTestUser(server, { role: "moderator", suspensionRuleId: "hate" });

    await moderator
      .post("/moderation/decisions", { ...target, revision: 1, action: "approve" })
      .expect(403);
  });
});

describe("removing a person", () => {
  async function createRemovedUser() {
    const { target, author, reader } = await createTestTarget(server, "user");
    const article = await createTestArticle(server, { author });
    await postDecision(await createTestModerator(server), target, "remove");
    return { author, reader, article };
  }

  it("clears the name and bio, and names the rule", async () => {
    const { author } = await createRemovedUser();

    expect((await author.get("/me")).body).toMatchObject({
      displayName: null,
      bio: "",
      suspensionRuleId: "advertising",
    });
  });

  it("hides their articles", async () => {
    const { reader, article } = await createRemovedUser();

    await reader.get(`/articles/${article.id}`).expect(404);
  });

  it("is possible after an earlier report on them was dismissed", async () => {
    const { target, reader } = await createTestTarget(server, "user");
    const moderator = await createTestModerator(server);
    await postReport(reader, target);
    await postDecision(moderator, target, "approve");

    expect((await postDecision(moderator, target, "remove")).status).toBe(204);
  });

  it("suspends their writing", async () => {
    const { author } = await createRemovedUser();

    const { body } = await author.patch("/me", { displayName: "Rex Again" });

    expect(body.code).toBe("account_suspended");
  });
});

describe("grantModeratorRole", () => {
  it("opens the queue to the account with the email", async () => {
    const user = await createTestUser(server);

    await grantModeratorRole(server.database, user.email);

    await user.get("/moderation/queue").expect(200);
  });

  it("returns false for an unknown email", async () => {
    expect(await grantModeratorRole(server.database, "nobody@example.com")).toBe(false);
  });
});
