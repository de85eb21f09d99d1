import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import {
  hasDiscussionAccess,
  isArticlePublic,
  isArticleReadable,
  isThreadVisible,
} from "../../database/visibility.ts";
import { ApiError } from "../../http/errors.ts";
import { createArticleUnavailableError } from "../articles/queries.ts";

interface DiscussionAccess {
  articleId: string;
  /** False while the article is flagged or removed, when its discussion takes no posts. */
  isOpen: boolean;
}

export function createInsightRequiredError(articleId: string): ApiError {
  const message = `the viewer needs a pending or posted insight on article ${articleId}`;
  return new ApiError("insight_required", message);
}

/** Throws `article_unavailable` or `insight_required` unless the viewer can read the discussion. */
export async function assertDiscussionAccess(
  database: Queryable,
  viewerId: string,
  articleId: string,
): Promise<DiscussionAccess> {
  const article = await database.queryRow<{ hasAccess: boolean; isOpen: boolean }>(sql`
    SELECT ${hasDiscussionAccess(viewerId, "a")} AS "hasAccess",
      ${isArticlePublic(viewerId, "a")} AS "isOpen"
    FROM articles a WHERE a.id = ${articleId} AND ${isArticleReadable(viewerId, "a")}`);
  if (!article) throw createArticleUnavailableError(articleId);
  if (!article.hasAccess) throw createInsightRequiredError(articleId);
  return { articleId, isOpen: article.isOpen };
}

/** As assertDiscussionAccess, and throws `not_found` unless the viewer can see the thread. */
export async function assertThreadAccess(
  database: Queryable,
  viewerId: string,
  insightId: string,
): Promise<DiscussionAccess> {
  const insight = await database.queryRow<{ articleId: string }>(sql`
    SELECT i.article_id AS "articleId" FROM insights i
    WHERE i.id = ${insightId} AND ${isThreadVisible(viewerId, "i")}`);
  if (!insight) throw new ApiError("not_found", `insight ${insightId} does not exist or is hidden`);
  return assertDiscussionAccess(database, viewerId, insight.articleId);
}
