import sql, { raw, type Sql } from "sql-template-tag";
import type { UiLanguage } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import { isArticleReadable, isPostPublic, type ViewerId } from "../../database/visibility.ts";
import { ApiError } from "../../http/errors.ts";
import { selectViewerInsight } from "../insights/queries.ts";
import { selectAuthor } from "../me/queries.ts";
import type { Article } from "./schemas.ts";

interface ArticleRequest {
  articleId: string;
  viewerId: string | null;
  translationLanguage: UiLanguage | null;
  publicUrl: string;
}

/** Yields the number of posted insights on the article that the viewer can see. */
export function selectInsightCount(viewerId: ViewerId, articleId: Sql): Sql {
  return sql`(SELECT count(*) FROM insights counted
    WHERE counted.article_id = ${articleId} AND ${isPostPublic(viewerId, "counted")})`;
}

/** Yields the public link of the article row `alias`. */
export function selectArticleUrl(publicUrl: string, alias: string): Sql {
  return sql`(${publicUrl} || '/a/' || ${raw(alias)}.short_code)`;
}

export function createArticleUnavailableError(articleId: string): ApiError {
  return new ApiError("article_unavailable", `article ${articleId} does not exist or is hidden`);
}

export async function getArticle(
  database: Queryable,
  { articleId, viewerId, translationLanguage, publicUrl }: ArticleRequest,
): Promise<Article> {
  const article = await database.queryRow<Article>(sql`
    SELECT a.id, ${selectArticleUrl(publicUrl, "a")} AS url, a.topic_id AS "topicId", a.language,
      a.title, a.teaser, a.sections, a.takeaway, a.word_count AS "wordCount", a.status,
      a.removal_rule_id AS "removalRuleId", a.revision, a.published_at AS "publishedAt",
      ${selectAuthor(sql`a.author_id`)} AS author,
      (SELECT to_json(translation) FROM (
        SELECT language, title, teaser, sections, takeaway FROM translations
        WHERE article_id = a.id AND language = ${translationLanguage}
      ) translation) AS translation,
      EXISTS (SELECT FROM writer_follows WHERE follower_id = ${viewerId} AND writer_id = a.author_id)
        AS "isFollowingAuthor",
      ${selectInsightCount(viewerId, sql`a.id`)} AS "insightCount",
      ${selectViewerInsight(viewerId, sql`a.id`)} AS "viewerInsight"
    FROM articles a
    WHERE a.id = ${articleId} AND ${isArticleReadable(viewerId, "a")}`);
  if (!article) throw createArticleUnavailableError(articleId);
  return article;
}
