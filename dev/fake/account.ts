import { deleteSessions } from "./auth";
import { getBlocks } from "./blocks";
import { getDrafts } from "./drafts";
import { getFollows } from "./follows";
import { getInsights, getLiveInsights } from "./insights";
import { getReplies } from "./replies";
import { defineFakeRoute, type FakeRoute } from "./route";
import { getArticles } from "./sampleArticles";
import { findByTarget, getAppeals, getReports, listTargets } from "./targets";

const RESTORE_PERIOD_MS = 7 * 24 * 60 * 60_000;

export const accountRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/export", ({ state, requireViewer }) => {
    const profile = requireViewer();
    const articles = getArticles(state);
    const insights = getLiveInsights(state, profile.id);
    return {
      exportedAt: new Date().toISOString(),
      profile,
      articles: articles.filter(({ author }) => author.id === profile.id),
      drafts: getDrafts(state).flatMap(({ id, authorId, content, updatedAt }) =>
        authorId === profile.id && content ? { id, ...content, updatedAt } : [],
      ),
      insights,
      replies: getReplies(state).flatMap(({ userId, status, ...reply }) =>
        userId === profile.id && status !== "deleted" ? { ...reply, status } : [],
      ),
      journal: insights.map(({ id, articleId, localDate, topicId, text }) => ({
        localDate,
        topicId,
        articleTitle: articles.find((article) => article.id === articleId)?.title ?? null,
        text,
        insightId: id,
      })),
      reports: getReports(state)
        .filter(({ reporterId }) => reporterId === profile.id)
        .map(({ targetType, targetId, ruleId, note, createdAt }) => ({
          targetType,
          targetId,
          ruleId,
          note,
          createdAt,
        })),
      appeals: getAppeals(state).filter(
        (appeal) => findByTarget(listTargets(state), appeal)?.authorId === profile.id,
      ),
    };
  }),

  defineFakeRoute("delete", "/me", ({ state, requireViewer }) => {
    const user = requireViewer();
    const restorableUntil = new Date(Date.now() + RESTORE_PERIOD_MS).toISOString();
    Object.assign(user, { displayName: null, bio: "", restorableUntil });
    deleteSessions(state, user.id);
    for (const insight of getInsights(state)) {
      if (insight.userId === user.id) insight.status = "withdrawn";
    }
    for (const reply of getReplies(state)) {
      if (reply.userId === user.id) reply.status = "deleted";
    }
    state.blocks = getBlocks(state).filter(({ blockerId }) => blockerId !== user.id);
    state.follows = getFollows(state).filter(
      ({ followerId, targetId }) => followerId !== user.id && targetId !== user.id,
    );
  }),
];
