import { describe, expect, it } from "vitest";
import type { TargetType } from "../../src/features/moderation/schemas.ts";
import {
  createTestModerator,
  createTestTarget,
  postAppeal,
  postDecision,
} from "../support/moderation.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function createRemovedTarget(targetType: TargetType) {
  const context = await createTestTarget(server, targetType);
  const moderator = await createTestModerator(server);
  await postDecision(moderator, context.target, "remove");
  return {
    ...context,
    moderator,
    removalPath: `/removals/${targetType}/${context.target.targetId}`,
  };
}

async function createAppealedTarget(targetType: TargetType) {
  const context = await createRemovedTarget(targetType);
  await postAppeal(context.author, context.target).expect(200);
  return context;
}

describe("a removed and appealed reply", () => {
  it("shows its text and rule to its author", async () => {
    const { author, removalPath, text } = await createAppealedTarget("reply");

    expect((await author.get(removalPath)).body).toMatchObject({
      text,
      ruleId: "advertising",
      isRemoved: true,
      appeal: { status: "open" },
    });
  });

  it("shows its text and rule to the moderator", async () => {
    const { moderator, text } = await createAppealedTarget("reply");

    const { body } = await moderator.get("/moderation/queue?kind=appeals");

    expect(body.items).toMatchObject([
      { text, removalRuleId: "advertising", appeal: { status: "open" } },
    ]);
  });

  it("sends its text to nobody else", async () => {
    const { reader, article, target, removalPath, text } = await createAppealedTarget("reply");
    const paths = [
      removalPath,
      `/moderation/items/reply/${target.targetId}`,
      `/articles/${article.id}/discussion`,
      "/notifications",
    ];

    const responses = await Promise.all([...paths.map(reader.get), postAppeal(reader, target)]);

    expect(responses.map(({ status }) => status)).toEqual([404, 403, 200, 200, 404]);
    expect(responses.map((response) => response.text).join()).not.toContain(text);
  });
});

describe("POST /appeals", () => {
  it("accepts one of two concurrent appeals", async () => {
    const { author, target } = await createRemovedTarget("reply");

    const responses = await Promise.all([postAppeal(author, target), postAppeal(author, target)]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(["appeal_exists", undefined]);
  });

  it("refuses a second appeal after the first was upheld", async () => {
    const { author, target, moderator } = await createAppealedTarget("reply");
    await postDecision(moderator, target, "uphold");

    await postAppeal(author, target).expect(409);
  });

  it("refuses an appeal of an item that is not removed", async () => {
    const { author, target } = await createTestTarget(server, "reply", "flagged");

    await postAppeal(author, target).expect(404);
  });

  it("drops the appeal from the queue when the author deletes the item", async () => {
    const { author, target, moderator } = await createAppealedTarget("insight");

    await author.delete(`/insights/${target.targetId}`);

    expect((await moderator.get("/moderation/queue")).body.items).toEqual([]);
  });
});

describe("deciding an appeal", () => {
  it("keeps an upheld removal", async () => {
    const { author, target, moderator, removalPath } = await createAppealedTarget("reply");

    await postDecision(moderator, target, "uphold");

    expect((await author.get(removalPath)).body).toMatchObject({
      isRemoved: true,
      appeal: { status: "upheld" },
    });
  });

  it("returns discussion access with a reversed insight", async () => {
    const { author, target, moderator, article } = await createAppealedTarget("insight");
    await author.get(`/articles/${article.id}/discussion`).expect(403);

    await postDecision(moderator, target, "reverse");

    await author.get(`/articles/${article.id}/discussion`).expect(200);
  });

  it("returns the name and bio of a reversed person", async () => {
    const { author, target, moderator } = await createAppealedTarget("user");

    await postDecision(moderator, target, "reverse");

    expect((await author.get("/me")).body).toMatchObject({
      displayName: "Rex Stone",
      bio: "I sell things.",
      suspensionRuleId: null,
    });
  });

  it("notifies the author of the removal and of the outcome", async () => {
    const { author, target, moderator } = await createAppealedTarget("article");

    await postDecision(moderator, target, "reverse");

    expect((await author.get("/notifications")).body.items).toMatchObject([
      { outcome: "reversed", targetStatus: "visible" },
      { outcome: "removed", ruleId: "advertising", appealStatus: "reversed" },
    ]);
  });

  it("returns 409 for an appeal that is already decided", async () => {
    const { target, moderator } = await createAppealedTarget("reply");
    await postDecision(moderator, target, "uphold");

    expect((await postDecision(moderator, target, "reverse")).body.code).toBe("already_decided");
  });
});
