import type { Schemas } from "@/api/types";

import { listPublishedArticles } from "./articles";
import { isBlocked } from "./blocks";
import { findAuthor } from "./discussionAccess";
import { isFollowing } from "./follows";
import { getInsights, getLiveInsights } from "./insights";
import { getReplies } from "./replies";
import { defineFakeRoute, type FakeContext, type FakeRoute } from "./route";
import { defineCollection } from "./state";
import { findByTarget, getAppeals, getDecisions, listTargets } from "./targets";

type Notification = Schemas["Notification"];

const getReadMarks = defineCollection<{ userId: string; readUntil: string }>(
  "notificationReadMarks",
);

function createBase(
  { state, viewer }: FakeContext,
  id: string,
  occurredAt: string,
): Pick<Notification, "id" | "occurredAt" | "isUnread"> {
  const isRead = getReadMarks(state).some(
    ({ userId, readUntil }) => userId === viewer?.id && readUntil >= occurredAt,
  );
  return { id, occurredAt, isUnread: !isRead };
}

function isPostOfOther(
  { state, viewer }: FakeContext,
  post: { userId: string; status: string },
): boolean {
  return (
    post.status === "posted" &&
    post.userId !== viewer?.id &&
    !isBlocked(state, viewer?.id, post.userId)
  );
}

function listReplyNotifications(context: FakeContext): Notification[] {
  const { state, viewer } = context;
  const insightIds = getLiveInsights(state, viewer?.id).map(({ id }) => id);
  return getReplies(state)
    .filter((reply) => insightIds.includes(reply.insightId) && isPostOfOther(context, reply))
    .map(({ id, createdAt, articleId, userId, text }) => ({
      ...createBase(context, id, createdAt),
      kind: "reply",
      articleId,
      author: findAuthor(state, userId),
      text,
    }));
}

function listArticleNotifications(context: FakeContext): Notification[] {
  return listPublishedArticles(context)
    .filter(({ author }) => isFollowing(context.state, context.viewer?.id, author.id))
    .map(({ id, publishedAt, author, title }) => ({
      ...createBase(context, id, publishedAt),
      kind: "article",
      articleId: id,
      author,
      title,
    }));
}

/** The fake counts the insights that followed the viewer's own. */
function listDiscussionNotifications(context: FakeContext): Notification[] {
  const { state, viewer } = context;
  return getLiveInsights(state, viewer?.id).flatMap(({ articleId, topicId, createdAt }) => {
    const article = listPublishedArticles(context).find(({ id }) => id === articleId);
    const posts = getInsights(state).filter(
      (post) =>
        post.articleId === articleId && post.createdAt > createdAt && isPostOfOther(context, post),
    );
    const lastPost = posts.at(-1);
    if (!article || !lastPost || !isFollowing(state, viewer?.id, articleId)) return [];
    return {
      ...createBase(context, articleId, lastPost.createdAt),
      kind: "discussion",
      articleId,
      topicId,
      title: article.title,
      postCount: posts.length,
    };
  });
}

function listModerationNotifications(context: FakeContext): Notification[] {
  const { state, viewer } = context;
  return getDecisions(state).flatMap(({ id, createdAt, authorId, outcome, ...decision }) => {
    const target = findByTarget(listTargets(state), decision);
    if (!target || authorId !== viewer?.id || outcome === "dismissed") return [];
    return {
      ...createBase(context, id, createdAt),
      ...decision,
      kind: "moderation",
      outcome,
      targetStatus: target.status,
      articleId: target.articleId,
      appealStatus: findByTarget(getAppeals(state), decision)?.status ?? null,
    };
  });
}

function listNotifications(context: FakeContext): Notification[] {
  context.requireViewer();
  return [
    ...listReplyNotifications(context),
    ...listArticleNotifications(context),
    ...listDiscussionNotifications(context),
    ...listModerationNotifications(context),
  ].sort((a, b) => b.occurredAt.localeCompare(a.occurredAt));
}

export const notificationRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/notifications", (context) => ({
    items: listNotifications(context),
    nextCursor: null,
  })),

  defineFakeRoute("get", "/notifications/unread", (context) => ({
    hasUnread: listNotifications(context).some(({ isUnread }) => isUnread),
  })),

  defineFakeRoute("put", "/notifications/read", ({ body, state, requireViewer }) => {
    getReadMarks(state).push({ userId: requireViewer().id, ...body });
  }),
];
