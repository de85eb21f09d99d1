import type { Schemas } from "@/api/types";
import type { Target } from "@/features/safety/target";

import { getInsights } from "./insights";
import { getReplies } from "./replies";
import { getArticles } from "./sampleArticles";
import { defineCollection, type FakeState } from "./state";
import { getUsers } from "./users";

/** An article, an insight, a reply or a person, in one shape. */
export interface FakeTarget extends Target {
  authorId: string;
  articleId: string | null;
  parentText: string | null;
  title: string | null;
  text: string;
  revision: number;
  status: Schemas["TargetStatus"];
  removalRuleId: Schemas["RuleId"] | null;
  createdAt: string;
  /** Removes the target under the rule, or makes it visible for null. */
  setRemovalRule: (ruleId: Schemas["RuleId"] | null) => void;
}

export const getReports = defineCollection<
  Schemas["Report"] & Target & { reporterId: string; isResolved: boolean }
>("reports");
export const getAppeals = defineCollection<Schemas["Appeal"] & Target>("appeals");
export const getDecisions = defineCollection<Schemas["Decision"] & Target & { authorId: string }>(
  "decisions",
);

const TARGET_STATUSES = {
  pending: "pending",
  posted: "visible",
  published: "visible",
  flagged: "flagged",
  removed: "removed",
  withdrawn: "deleted",
  deleted: "deleted",
} as const;

function listArticleTargets(state: FakeState): FakeTarget[] {
  return getArticles(state).map((article) => ({
    ...article,
    targetType: "article",
    targetId: article.id,
    authorId: article.author.id,
    articleId: article.id,
    parentText: null,
    text: article.teaser,
    status: TARGET_STATUSES[article.status],
    createdAt: article.publishedAt,
    setRemovalRule: (removalRuleId) =>
      Object.assign(article, { removalRuleId, status: removalRuleId ? "removed" : "published" }),
  }));
}

function listPostTargets(state: FakeState): FakeTarget[] {
  const insights = getInsights(state);
  return [...insights, ...getReplies(state)].map((post) => {
    const parent =
      "insightId" in post ? insights.find(({ id }) => id === post.insightId) : undefined;
    return {
      revision: 1,
      ...post,
      targetType: parent ? "reply" : "insight",
      targetId: post.id,
      authorId: post.userId,
      parentText: parent?.text ?? null,
      title: null,
      status: TARGET_STATUSES[post.status],
      setRemovalRule: (removalRuleId) =>
        Object.assign(post, { removalRuleId, status: removalRuleId ? "removed" : "posted" }),
    };
  });
}

function listUserTargets(state: FakeState): FakeTarget[] {
  return getUsers(state).map((user) => ({
    targetType: "user",
    targetId: user.id,
    authorId: user.id,
    articleId: null,
    parentText: null,
    title: user.displayName,
    text: user.bio,
    revision: 1,
    status: user.suspensionRuleId ? "removed" : "visible",
    removalRuleId: user.suspensionRuleId,
    createdAt: user.createdAt,
    setRemovalRule: (suspensionRuleId) => Object.assign(user, { suspensionRuleId }),
  }));
}

export function listTargets(state: FakeState): FakeTarget[] {
  return [...listArticleTargets(state), ...listPostTargets(state), ...listUserTargets(state)];
}

export function findByTarget<Row extends Target>(
  rows: Row[],
  { targetId }: Target,
): Row | undefined {
  return rows.find((row) => row.targetId === targetId);
}
