import type { Schemas } from "@/api/types";
import type { Target } from "@/features/safety/target";

import { getBlocks } from "./blocks";
import { findAuthor } from "./discussionAccess";
import { removeFollow } from "./follows";
import { defineFakeRoute, refuse, type FakeContext, type FakeRoute } from "./route";
import type { FakeState } from "./state";
import { findByTarget, getAppeals, getDecisions, getReports, listTargets } from "./targets";

function deleteBlock(state: FakeState, blockerId: string, blockedId: string): void {
  state.blocks = getBlocks(state).filter(
    (block) => block.blockerId !== blockerId || block.blockedId !== blockedId,
  );
}

function getRemoval({ state, requireViewer }: FakeContext, key: Target): Schemas["Removal"] {
  const target = findByTarget(listTargets(state), key);
  const ruleId = target?.removalRuleId ?? findByTarget(getDecisions(state), key)?.ruleId;
  if (target?.authorId !== requireViewer().id || target.status === "deleted" || !ruleId) {
    refuse(404, "not_found");
  }
  const appeal = findByTarget(getAppeals(state), key) ?? null;
  return {
    title: target.title,
    text: target.text,
    ruleId,
    isRemoved: target.status === "removed",
    appeal,
  };
}

export const safetyRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/blocks", ({ state, requireViewer }) => {
    const viewerId = requireViewer().id;
    const items = getBlocks(state)
      .filter(({ blockerId }) => blockerId === viewerId)
      .map(({ blockedId, createdAt }) => ({ user: findAuthor(state, blockedId), createdAt }));
    return { items, nextCursor: null };
  }),

  defineFakeRoute(
    "put",
    "/blocks/{userId}",
    ({ params: { userId: blockedId }, state, requireViewer }) => {
      const blockerId = requireViewer().id;
      deleteBlock(state, blockerId, blockedId);
      getBlocks(state).unshift({ blockerId, blockedId, createdAt: new Date().toISOString() });
      removeFollow(state, blockerId, blockedId);
      removeFollow(state, blockedId, blockerId);
    },
  ),

  defineFakeRoute("delete", "/blocks/{userId}", ({ params, state, requireViewer }) =>
    deleteBlock(state, requireViewer().id, params.userId),
  ),

  defineFakeRoute("post", "/reports", ({ body, state, requireViewer }) => {
    const reporterId = requireViewer().id;
    const { title, text } = findByTarget(listTargets(state), body) ?? refuse(404, "not_found");
    const createdAt = new Date().toISOString();
    getReports(state).push({
      note: "",
      ...body,
      id: createdAt,
      reporterId,
      isResolved: false,
      snapshot: { title, text },
      createdAt,
    });
  }),

  defineFakeRoute("get", "/removals/{targetType}/{targetId}", (context) =>
    getRemoval(context, context.params),
  ),

  defineFakeRoute("post", "/appeals", (context) => {
    const { body, state } = context;
    if (getRemoval(context, body).appeal) refuse(409, "appeal_exists");
    getAppeals(state).push({ ...body, status: "open", createdAt: new Date().toISOString() });
    return getRemoval(context, body);
  }),
];
