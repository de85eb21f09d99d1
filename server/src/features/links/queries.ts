import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { isArticleReadable } from "../../database/visibility.ts";

const SHORT_CODE_PATTERN = /^[a-z\d]+$/i;

/** Returns undefined when no article has the code, or the viewer cannot open it. */
export async function findLinkedArticleId(
  database: Queryable,
  viewerId: string | null,
  shortCode: string,
): Promise<string | undefined> {
  if (!SHORT_CODE_PATTERN.test(shortCode)) return undefined;
  const article = await database.queryRow<{ id: string }>(sql`
    SELECT a.id FROM articles a
    WHERE a.short_code = ${shortCode} AND ${isArticleReadable(viewerId, "a")}`);
  return article?.id;
}
