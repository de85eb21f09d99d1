import type { Schemas } from "@/api/types";
import type { Target } from "@/features/safety/target";

import { findAuthor } from "./discussionAccess";
import { defineFakeRoute, refuse, type FakeContext, type FakeRoute } from "./route";
import { getArticles } from "./sampleArticles";
import type { FakeState } from "./state";
import {
  findByTarget,
  getAppeals,
  getDecisions,
  getReports,
  listTargets,
  type FakeTarget,
} from "./targets";

function listTargetsAsModerator({ state, requireViewer }: FakeContext): FakeTarget[] {
  if (requireViewer().role !== "moderator") refuse(403, "moderator_required");
  return listTargets(state);
}

function getTarget(context: FakeContext, key: Target): FakeTarget {
  return findByTarget(listTargetsAsModerator(context), key) ?? refuse(404, "not_found");
}

function listOpenReports(state: FakeState, targetId: string): ReturnType<typeof getReports> {
  return getReports(state).filter((report) => report.targetId === targetId && !report.isResolved);
}

function getContext(state: FakeState, target: FakeTarget): Schemas["ModerationContext"] {
  const { targetType, targetId, title, text, revision, status, parentText, removalRuleId } = target;
  const article = getArticles(state).find(({ id }) => id === target.articleId) ?? null;
  const reports = listOpenReports(state, targetId);
  const item = {
    targetType,
    targetId,
    title,
    text,
    revision,
    status,
    parentText,
    removalRuleId,
    author: findAuthor(state, target.authorId),
    articleTitle: targetType === "article" ? null : (article?.title ?? null),
    // The fake's check flags only links.
    suspectedRuleId: status === "flagged" ? ("advertising" as const) : null,
    matchedText: /(https?:\/\/|www\.)\S+/.exec(text)?.[0] ?? null,
    reportCount: reports.length,
    reportedRuleId: reports[0]?.ruleId ?? null,
    appeal: findByTarget(getAppeals(state), target) ?? null,
  };
  const authorDecisions = getDecisions(state).filter(
    ({ authorId }) => authorId === target.authorId,
  );
  return { item, article, reports, authorDecisions, canRemove: status !== "removed" };
}

function listQueueEntries(
  context: FakeContext,
  kind: Schemas["QueueKind"],
): Schemas["QueueEntry"][] {
  return listTargetsAsModerator(context).flatMap((target) => {
    const { item, reports } = getContext(context.state, target);
    const queuedAt = {
      flagged: item.status === "flagged" && target.createdAt,
      reports: reports[0]?.createdAt,
      appeals: item.appeal?.status === "open" && item.appeal.createdAt,
    }[kind];
    return queuedAt ? { ...item, kind, queuedAt } : [];
  });
}

const OUTCOMES = {
  approve: "approved",
  remove: "removed",
  uphold: "upheld",
  reverse: "reversed",
} as const;

export const moderationRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/moderation/queue", (context) => {
    const flagged = listQueueEntries(context, "flagged");
    const reports = listQueueEntries(context, "reports");
    const appeals = listQueueEntries(context, "appeals");
    const requestedKind = context.query.get("kind");
    return {
      items: [...flagged, ...reports, ...appeals].filter(
        ({ kind }) => kind === (requestedKind ?? kind),
      ),
      nextCursor: null,
      counts: { flagged: flagged.length, reports: reports.length, appeals: appeals.length },
    };
  }),

  defineFakeRoute("get", "/moderation/items/{targetType}/{targetId}", (context) =>
    getContext(context.state, getTarget(context, context.params)),
  ),

  defineFakeRoute("post", "/moderation/decisions", (context) => {
    const { body, state } = context;
    const target = getTarget(context, body);
    const { targetType, targetId, authorId, title, text, status, revision } = target;
    if (body.revision !== revision) refuse(409, "revision_conflict");

    const outcome = OUTCOMES[body.action];
    const ruleId = body.action === "remove" ? body.ruleId : target.removalRuleId;
    const appeal = findByTarget(getAppeals(state), target);
    if (appeal && (outcome === "upheld" || outcome === "reversed")) appeal.status = outcome;
    target.setRemovalRule(outcome === "reversed" ? null : ruleId);
    for (const report of listOpenReports(state, targetId)) report.isResolved = true;

    const decisions = getDecisions(state);
    decisions.unshift({
      id: `decision-${decisions.length}`,
      targetType,
      targetId,
      authorId,
      ruleId,
      outcome: outcome === "approved" && status !== "flagged" ? "dismissed" : outcome,
      excerpt: title ?? text,
      createdAt: new Date().toISOString(),
    });
  }),
];
