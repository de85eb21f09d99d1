import type { Schemas } from "@/api/types";

import { addFollow, removeFollow } from "./follows";
import { scheduleCheck } from "./postCheck";
import { defineFakeRoute, refuse, type FakeRoute } from "./route";
import { getArticles, SAMPLE_ARTICLES } from "./sampleArticles";
import { defineCollection, type FakeState } from "./state";
import { SAMPLE_USERS } from "./users";

type Insight = Schemas["Insight"];

export interface FakeInsight extends Omit<Insight, "status"> {
  userId: string;
  sequenceNumber: number;
  status: Insight["status"] | "withdrawn";
}

const EDIT_WINDOW_MS = 10 * 60_000;

/** Creates a posted insight on the sample health article. `sequenceNumber` makes its id unique. */
export function createInsight(
  sequenceNumber: number,
  fields: Pick<FakeInsight, "userId"> & Partial<FakeInsight>,
): FakeInsight {
  const createdAt = fields.createdAt ?? "2026-12-02T09:00:00.000Z";
  return {
    id: `00000000-0000-4000-a000-${String(sequenceNumber).padStart(12, "0")}`,
    sequenceNumber,
    articleId: SAMPLE_ARTICLES.health.id,
    topicId: SAMPLE_ARTICLES.health.topicId,
    text: `Sample insight ${sequenceNumber}`,
    status: "posted",
    removalRuleId: null,
    revision: 1,
    localDate: createdAt.slice(0, 10),
    createdAt,
    editableUntil: new Date(Date.parse(createdAt) + EDIT_WINDOW_MS).toISOString(),
    ...fields,
  };
}

export const SAMPLE_INSIGHT = createInsight(1, {
  userId: SAMPLE_USERS.otherMember.id,
  text: "My afternoon cup is a loan, and the evening pays it back.",
});

export const getInsights = defineCollection<FakeInsight>("insights", [SAMPLE_INSIGHT]);

/** Returns null for a withdrawn insight. */
function toInsight({ userId, sequenceNumber, status, ...fields }: FakeInsight): Insight | null {
  return status === "withdrawn" ? null : { ...fields, status };
}

export function getLiveInsights(state: FakeState, userId: string | undefined): Insight[] {
  return getInsights(state)
    .filter((insight) => insight.userId === userId)
    .flatMap((insight) => toInsight(insight) ?? []);
}

export function findViewerInsight(
  state: FakeState,
  viewerId: string | undefined,
  articleId: string,
): Insight | null {
  return (
    getLiveInsights(state, viewerId).find((insight) => insight.articleId === articleId) ?? null
  );
}

export function countInsights(state: FakeState, articleId: string): number {
  return getInsights(state).filter(
    (insight) => insight.articleId === articleId && insight.status === "posted",
  ).length;
}

function getOwnInsight(state: FakeState, userId: string, id: string): FakeInsight {
  const insight = getInsights(state).find((entry) => entry.id === id && entry.userId === userId);
  return insight ?? refuse(404, "not_found");
}

function toResponse(insight: FakeInsight): Insight {
  return toInsight(insight) ?? refuse(410, "item_deleted");
}

export const insightRoutes: FakeRoute[] = [
  defineFakeRoute("post", "/articles/{id}/insights", (context) => {
    const { params, body, state, emit } = context;
    const userId = context.requireViewer().id;
    const insights = getInsights(state);
    const stored = insights.find(({ id }) => id === body.id);
    if (stored) return stored.userId === userId ? toResponse(stored) : refuse(409, "id_conflict");

    const { id: articleId, topicId } =
      getArticles(state).find(({ id }) => id === params.id) ?? refuse(404, "article_unavailable");
    if (findViewerInsight(state, userId, articleId)) refuse(409, "insight_exists");

    const insight = createInsight(
      Math.max(0, ...insights.map((entry) => entry.sequenceNumber)) + 1,
      {
        ...body,
        userId,
        articleId,
        topicId,
        status: "pending",
        createdAt: new Date().toISOString(),
      },
    );
    insights.push(insight);
    addFollow(state, userId, articleId);
    scheduleCheck(emit, "insight", insight);
    return toResponse(insight);
  }),

  defineFakeRoute("patch", "/insights/{id}", ({ params, body, state, emit, requireViewer }) => {
    const insight = getOwnInsight(state, requireViewer().id, params.id);
    const { status, revision, editableUntil } = toResponse(insight);
    if (status === "removed") refuse(409, "item_removed");
    if (Date.now() > Date.parse(editableUntil)) refuse(409, "edit_window_closed");
    if (body.revision !== revision) refuse(409, "revision_conflict");

    insight.text = body.text;
    insight.revision += 1;
    insight.status = status === "flagged" ? "flagged" : "pending";
    scheduleCheck(emit, "insight", insight);
    return toResponse(insight);
  }),

  defineFakeRoute("delete", "/insights/{id}", ({ params, state, requireViewer }) => {
    const insight = getOwnInsight(state, requireViewer().id, params.id);
    insight.status = "withdrawn";
    removeFollow(state, insight.userId, insight.articleId);
  }),
];
