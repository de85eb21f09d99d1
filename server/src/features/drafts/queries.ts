import sql from "sql-template-tag";
import type { TopicId } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import type { ArticleText } from "../articles/schemas.ts";
import type { DraftContent } from "./schemas.ts";

interface StoredDraft {
  authorId: string;
  revision: number;
  /** Null while the article has no unpublished changes. */
  content: DraftContent | null;
}

export interface StoredArticle extends ArticleText {
  authorId: string | null;
  topicId: TopicId;
  isDeleted: boolean;
}

/** Serializes transactions on one id. A row lock cannot, because neither row may exist yet. */
export async function lockDraftId(transaction: Queryable, id: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${id}, 0))`);
}

export function findDraft(database: Queryable, id: string): Promise<StoredDraft | undefined> {
  return database.queryRow(sql`
    SELECT author_id AS "authorId", revision, content FROM drafts WHERE id = ${id}`);
}

export function findArticle(database: Queryable, id: string): Promise<StoredArticle | undefined> {
  return database.queryRow(sql`
    SELECT author_id AS "authorId", topic_id AS "topicId", language, title, teaser, sections,
      takeaway, status = 'deleted' AS "isDeleted"
    FROM articles WHERE id = ${id}`);
}

export async function storeDraft(
  transaction: Queryable,
  id: string,
  { authorId, revision, content }: StoredDraft,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO drafts (id, author_id, revision, content, updated_at)
    VALUES (${id}, ${authorId}, ${revision}, ${content && JSON.stringify(content)}, ${now})
    ON CONFLICT (id) DO UPDATE SET revision = excluded.revision, content = excluded.content,
      updated_at = excluded.updated_at`);
}

export async function deleteDraftRow(transaction: Queryable, id: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM drafts WHERE id = ${id}`);
}
