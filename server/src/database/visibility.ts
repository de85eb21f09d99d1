// The only definitions of who may see what. Each function returns a SQL condition. An `alias`
// parameter names a row of the enclosing query; a null viewer is a guest.
import sql, { raw, type Sql } from "sql-template-tag";

/** A user id, a SQL expression that yields one, or null for a guest. */
export type ViewerId = string | Sql | null;

/** Neither user blocks the other. */
export function isNotBlocked(viewerId: ViewerId, userId: Sql): Sql {
  return sql`${userId} NOT IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId})`;
}

/** The user's profile and posts can be shown: not blocked either way, suspended or deleted. */
export function isUserVisible(viewerId: ViewerId, userId: Sql): Sql {
  // OFFSET 0 keeps this one index probe per row. As a join, it can scan every hidden user per row.
  return sql`(${isNotBlocked(viewerId, userId)} AND NOT EXISTS (SELECT FROM users hidden_user
    WHERE hidden_user.id = ${userId} AND hidden_user.is_hidden OFFSET 0))`;
}

/** The article can be listed to the viewer, and its discussion takes posts. */
export function isArticlePublic(viewerId: ViewerId, alias: string): Sql {
  const article = raw(alias);
  return sql`(${article}.status = 'published'
    AND ${isUserVisible(viewerId, sql`${article}.author_id`)})`;
}

/** The viewer can open the article. Its author and moderators can while it is flagged or removed. */
export function isArticleReadable(viewerId: ViewerId, alias: string): Sql {
  const article = raw(alias);
  return sql`(${isArticlePublic(viewerId, alias)}
    OR (${article}.status <> 'deleted' AND ${article}.author_id = ${viewerId})
    OR (${article}.status IN ('flagged', 'removed') AND EXISTS (
      SELECT FROM users moderator WHERE moderator.id = ${viewerId} AND moderator.role = 'moderator'
    )))`;
}

/** Yields the id of the viewer's insight that gives access to the discussion, or NULL. */
export function selectAccessInsightId(viewerId: ViewerId, articleId: Sql): Sql {
  return sql`(SELECT access_insight.id FROM insights access_insight
    WHERE access_insight.user_id = ${viewerId} AND access_insight.article_id = ${articleId}
      AND access_insight.status IN ('pending', 'posted'))`;
}

/** The viewer can read the article's discussion: as its writer, or with an insight. */
export function hasDiscussionAccess(viewerId: ViewerId, alias: string): Sql {
  const article = raw(alias);
  return sql`(${isArticleReadable(viewerId, alias)} AND (${article}.author_id = ${viewerId}
    OR ${selectAccessInsightId(viewerId, sql`${article}.id`)} IS NOT NULL))`;
}

/** The insight or reply is posted, and its author is visible to the viewer. */
export function isPostPublic(viewerId: ViewerId, alias: string): Sql {
  const post = raw(alias);
  return sql`(${post}.status = 'posted' AND ${isUserVisible(viewerId, sql`${post}.user_id`)})`;
}

/** The viewer can see the reply. Authors see their own in every status but deleted. */
export function isReplyVisible(viewerId: ViewerId, alias: string): Sql {
  const reply = raw(alias);
  return sql`(${isPostPublic(viewerId, alias)}
    OR (${reply}.user_id = ${viewerId} AND ${reply}.status <> 'deleted'))`;
}

/**
 * The viewer can see the replies under the insight. A block hides the whole thread; an insight
 * that was posted and is not public now keeps its thread, under a placeholder.
 */
export function isThreadVisible(viewerId: ViewerId, alias: string): Sql {
  const insight = raw(alias);
  return sql`(${insight}.user_id = ${viewerId} OR (${insight}.posted_at IS NOT NULL
    AND (${insight}.user_id IS NULL OR ${isNotBlocked(viewerId, sql`${insight}.user_id`)})))`;
}
