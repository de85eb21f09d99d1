import type { NewDecision, Target, TargetType } from "../../src/features/moderation/schemas.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
  type TestUser,
} from "./factories.ts";
import type { TestServer } from "./testServer.ts";

export function toTarget(targetType: TargetType, entity: { id: string }): Target {
  return { targetType, targetId: entity.id };
}

/** Creates one target of the type, with its author and a reader who can see it. */
export async function createTestTarget(
  server: TestServer,
  targetType: TargetType,
  status?: "flagged" | "removed",
) {
  const author = await createTestUser(server, { displayName: "Rex Stone", bio: "I sell things." });
  const reader = await createTestUser(server);
  const article = await createTestArticle(
    server,
    targetType === "article" ? { author, status } : {},
  );
  const readerInsight = await createTestInsight(server, { article, user: reader });
  const options = { user: author, status, text: "Step counters are half price this week." };
  const createEntity = {
    article: async () => article,
    insight: () => createTestInsight(server, { article, ...options }),
    reply: () => createTestReply(server, { insight: readerInsight, ...options }),
    user: async () => author,
  }[targetType];
  return {
    target: toTarget(targetType, await createEntity()),
    author,
    reader,
    article,
    text: options.text,
  };
}

export function createTestModerator(server: TestServer) {
  return createTestUser(server, { displayName: "Moderator", role: "moderator" });
}

/** Decides on the target's current revision. A removal names the rule "advertising". */
export async function postDecision(
  moderator: TestUser,
  target: Target,
  action: NewDecision["action"],
) {
  const { body } = await moderator.get(`/moderation/items/${target.targetType}/${target.targetId}`);
  const { revision } = body.item;
  return moderator.post("/moderation/decisions", {
    ...target,
    revision,
    action,
    ruleId: "advertising",
  });
}

export function postReport(reporter: TestUser, target: Target, note?: string) {
  return reporter.post("/reports", { ...target, ruleId: "advertising", note });
}

export function postAppeal(author: TestUser, target: Target) {
  return author.post("/appeals", { ...target, text: "It was a recommendation, not an advert." });
}
