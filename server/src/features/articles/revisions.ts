import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import type { Violation } from "../contentCheck/contentCheck.ts";
import type { ArticleText } from "./schemas.ts";

export interface ArticleRevision {
  id: string;
  revision: number;
}

/** Returns undefined once the article has been edited again or deleted. */
export function findRevisionText(
  database: Queryable,
  { id, revision }: ArticleRevision,
): Promise<ArticleText | undefined> {
  return database.queryRow(sql`
    SELECT language, title, teaser, sections, takeaway FROM articles
    WHERE id = ${id} AND revision = ${revision} AND status <> 'deleted'`);
}

/** Hides a published article until a moderator decides, unless it has been edited since. */
export async function flagRevision(
  database: Queryable,
  { id, revision }: ArticleRevision,
  { ruleId, matchedText }: Violation,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE articles SET status = 'flagged', suspected_rule_id = ${ruleId},
      matched_text = ${matchedText}, flagged_at = ${now}
    WHERE id = ${id} AND revision = ${revision} AND status = 'published'`);
}
