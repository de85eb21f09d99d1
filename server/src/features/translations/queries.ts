import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import type { LanguagePair } from "../../integrations/translation/translationEngine.ts";
import type { ArticleRevision } from "../articles/revisions.ts";
import type { ArticleText } from "../articles/schemas.ts";

export interface MissingTranslation extends ArticleRevision, LanguagePair {}

/** Lists the translations that `pairs` can make, of one article or of a random sample of all. */
export function listMissingTranslations(
  database: Queryable,
  pairs: LanguagePair[],
  articleId: string | null,
): Promise<MissingTranslation[]> {
  // The random order keeps articles that always fail from starving the others.
  return database.queryRows(sql`
    SELECT a.id, a.revision, pair.source, pair.target
    FROM json_to_recordset(${JSON.stringify(pairs)}) AS pair (source text, target text)
    JOIN articles a ON a.language = pair.source
    WHERE a.status <> 'deleted' AND ${articleId ? sql`a.id = ${articleId}` : sql`true`}
      AND NOT EXISTS (SELECT FROM translations WHERE article_id = a.id AND language = pair.target)
    ORDER BY random() LIMIT 200`);
}

/** Stores nothing when the article has changed since `revision`; the lock orders the two writes. */
export async function storeTranslation(
  database: Queryable,
  { id, revision }: ArticleRevision,
  { language, title, teaser, sections, takeaway }: ArticleText,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO translations (article_id, language, title, teaser, sections, takeaway, created_at)
    SELECT id, ${language}, ${title}, ${teaser}, ${JSON.stringify(sections)}, ${takeaway}, ${now}
    FROM articles WHERE id = ${id} AND revision = ${revision} AND status <> 'deleted' FOR SHARE
    ON CONFLICT (article_id, language) DO UPDATE SET title = excluded.title,
      teaser = excluded.teaser, sections = excluded.sections, takeaway = excluded.takeaway`);
}
