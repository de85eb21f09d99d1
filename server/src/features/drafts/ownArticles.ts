import sql from "sql-template-tag";
import { z } from "zod";
import type { Queryable } from "../../database/database.ts";
import {
  createPage,
  decodeCursor,
  LATEST_POSITION,
  PAGE_SIZE,
  timePositionSchema,
  type Page,
} from "../../http/pagination.ts";
import { idSchema } from "../../http/schemas.ts";
import { countArticleWords } from "../articles/articleText.ts";
import { isReaderInsight } from "../stats/queries.ts";
import type { DraftContent, OwnArticle } from "./schemas.ts";

const positionSchema = z.tuple([z.boolean(), timePositionSchema, idSchema]);
const FIRST_POSITION = [true, ...LATEST_POSITION] as const;

type OwnArticleRow = OwnArticle & { draftContent: DraftContent | null };

/** Lists the author's drafts, then their articles, each newest first. */
export async function listOwnArticles(
  database: Queryable,
  authorId: string,
  cursor: string | undefined,
): Promise<Page<OwnArticle>> {
  const [isDraft, date, id] = decodeCursor(positionSchema, cursor) ?? FIRST_POSITION;
  const rows = await database.queryRows<OwnArticleRow>(sql`
    SELECT item.*,
      (SELECT count(*) FROM insights i WHERE ${isReaderInsight(authorId, sql`item.id`)}) AS "insightCount"
    FROM (
      SELECT d.id, 'draft' AS status, NULL AS "removalRuleId", d.content->>'topicId' AS "topicId",
        d.content->>'language' AS language, d.content->>'title' AS title, 0 AS "wordCount",
        false AS "hasUnpublishedChanges", d.updated_at AS date, d.content AS "draftContent"
      FROM drafts d
      WHERE d.author_id = ${authorId} AND d.content IS NOT NULL
        AND NOT EXISTS (SELECT FROM articles WHERE id = d.id)
      UNION ALL
      SELECT a.id, a.status, a.removal_rule_id, a.topic_id, a.language, a.title, a.word_count,
        EXISTS (SELECT FROM drafts WHERE id = a.id AND content IS NOT NULL), a.published_at, NULL
      FROM articles a
      WHERE a.author_id = ${authorId} AND a.status <> 'deleted'
    ) item
    WHERE (item.status = 'draft', item.date, item.id) < (${isDraft}, ${date}, ${id})
    ORDER BY item.status = 'draft' DESC, item.date DESC, item.id DESC
    LIMIT ${PAGE_SIZE + 1}`);

  const items = rows.map(({ draftContent, ...item }) =>
    draftContent ? { ...item, wordCount: countArticleWords(draftContent) } : item,
  );
  return createPage(items, (item) => [item.status === "draft", item.date, item.id]);
}
