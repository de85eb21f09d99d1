import sql, { raw, type Sql } from "sql-template-tag";
import type { UiLanguage } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import { isArticlePublic } from "../../database/visibility.ts";
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  LATEST_POSITION,
  timeAndIdPositionSchema,
  type Page,
} from "../../http/pagination.ts";
import { selectAuthor } from "../me/queries.ts";
import type { Card } from "./schemas.ts";

export interface LanguageSettings {
  uiLanguage: UiLanguage;
  translationsOn: boolean;
}

/** The article is in the reader's language, or has a translation that the reader has turned on. */
export function isInReaderLanguage(
  { uiLanguage, translationsOn }: LanguageSettings,
  articleId: Sql,
  language: Sql,
): Sql {
  if (!translationsOn) return sql`${language} = ${uiLanguage}`;
  return sql`(${language} = ${uiLanguage} OR EXISTS (SELECT FROM translations
    WHERE translations.article_id = ${articleId} AND translations.language = ${uiLanguage} OFFSET 0))`;
}

/** Joins to the articles row `a` the translation `t` that the reader sees in its place, if any. */
export function joinTranslation(settings: LanguageSettings | null): Sql {
  const language = settings?.translationsOn ? settings.uiLanguage : null;
  return sql`LEFT JOIN translations t ON t.article_id = a.id AND t.language = ${language}`;
}

/** The columns of a `Card`, from the articles row `a` and the row `t` of joinTranslation. */
export const cardColumns = sql`a.id, a.topic_id AS "topicId",
  coalesce(t.language, a.language) AS language, coalesce(t.title, a.title) AS title,
  coalesce(t.teaser, a.teaser) AS teaser, t.language IS NOT NULL AS "isTranslated",
  a.word_count AS "wordCount", a.published_at AS "publishedAt",
  ${selectAuthor(sql`a.author_id`)} AS author`;

interface WriterCardRequest {
  viewer: (LanguageSettings & { id: string }) | null;
  /** Selects the writers' ids. */
  writerIds: Sql;
  /** A further condition on the articles row `a`. */
  condition?: Sql;
  cursor: string | undefined;
}

/** Lists the writers' public articles, newest first. The audience limit does not apply. */
export async function listWriterCards(
  database: Queryable,
  { viewer, writerIds, condition = sql`true`, cursor }: WriterCardRequest,
): Promise<Page<Card>> {
  const [publishedAt, id] = decodeCursor(timeAndIdPositionSchema, cursor) ?? LATEST_POSITION;
  const newestFirst = raw(`ORDER BY a.published_at DESC, a.id DESC LIMIT ${PAGE_SIZE + 1}`);
  // Each writer contributes at most one page, read from an index, however much they have written.
  const cards = await database.queryRows<Card>(sql`
    SELECT ${cardColumns} FROM (
      SELECT a.* FROM (${writerIds}) writer (id), LATERAL (
        SELECT a.id, a.author_id, a.topic_id, a.language, a.title, a.teaser, a.word_count,
          a.published_at
        FROM articles a
        WHERE a.author_id = writer.id AND (a.published_at, a.id) < (${publishedAt}, ${id})
          AND ${isArticlePublic(viewer?.id ?? null, "a")} AND ${condition}
        ${newestFirst}
      ) a ${newestFirst}
    ) a ${joinTranslation(viewer)} ${newestFirst}`);
  return createPage(cards, (card) => [card.publishedAt, card.id]);
}
