import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { isPostPublic } from "../../database/visibility.ts";
import { ApiError } from "../../http/errors.ts";
import { createPage, PAGE_SIZE, type Page } from "../../http/pagination.ts";
import { selectAuthor } from "../me/queries.ts";
import {
  MAX_TIER,
  MIN_TIER_FINISH_PERCENT,
  MIN_TIER_OPENED_COUNT,
  TIER_AUDIENCE_FACTOR,
} from "../reach/queries.ts";
import type { ArticleStats, ReaderInsight } from "./schemas.ts";

export async function assertArticleAuthor(
  database: Queryable,
  authorId: string,
  articleId: string,
): Promise<void> {
  const article = await database.queryRow(sql`
    SELECT FROM articles WHERE id = ${articleId} AND author_id = ${authorId} AND status <> 'deleted'`);
  if (!article) throw new ApiError("not_found", `the viewer has no article ${articleId}`);
}

/** The insights row `i` is a posted insight on the article by someone other than its author. */
export function isReaderInsight(authorId: string, articleId: string | Sql): Sql {
  return sql`i.article_id = ${articleId} AND i.user_id <> ${authorId} AND ${isPostPublic(authorId, "i")}`;
}

export function getArticleStats(
  database: Queryable,
  authorId: string,
  articleId: string,
): Promise<ArticleStats> {
  return database.queryRequiredRow(sql`
    SELECT seen_count AS "seenCount", opened_count AS "openedCount", finished_count AS "finishedCount",
      (SELECT count(*) FROM insights i WHERE ${isReaderInsight(authorId, articleId)}) AS "insightCount",
      finished_count::float / greatest(opened_count, 1) AS "finishRate",
      tier AS "reachTier", audience_limit AS "audienceLimit",
      CASE WHEN tier < ${MAX_TIER} AND audience_limit IS NOT NULL THEN json_build_object(
        'audienceLimit', audience_limit * ${TIER_AUDIENCE_FACTOR},
        'openedCount', tier_opened_count,
        'finishedCount', tier_finished_count,
        'requiredOpenedCount', ${MIN_TIER_OPENED_COUNT}::int,
        'requiredFinishRate', ${MIN_TIER_FINISH_PERCENT / 100}::float
      ) END AS "nextTier"
    FROM article_reach WHERE article_id = ${articleId}`);
}

export async function listReaderInsights(
  database: Queryable,
  authorId: string,
  articleId: string,
  position: number | null,
): Promise<Page<ReaderInsight>> {
  const insights = await database.queryRows<ReaderInsight>(sql`
    SELECT i.id, i.sequence_number AS "sequenceNumber", ${selectAuthor(sql`i.user_id`)} AS author,
      i.text, i.created_at AS "createdAt"
    FROM insights i
    WHERE ${isReaderInsight(authorId, articleId)}
      AND i.sequence_number < ${position ?? Number.MAX_SAFE_INTEGER}
    ORDER BY i.sequence_number DESC LIMIT ${PAGE_SIZE + 1}`);
  return createPage(insights, (insight) => insight.sequenceNumber);
}
