import sql, { raw, type Sql } from "sql-template-tag";
import { z } from "zod";
import type { Queryable } from "../../database/database.ts";
import { isArticleReadable } from "../../database/visibility.ts";
import type { Viewer } from "../../http/authentication.ts";
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  sequencePositionSchema,
} from "../../http/pagination.ts";
import type { Services } from "../../services.ts";
import { selectArticleUrl } from "../articles/queries.ts";
import { joinTranslation } from "../feed/cards.ts";
import { listInsightColumns } from "../insights/queries.ts";
import type { JournalEntry, JournalMonth, JournalPage, JournalQuery } from "./schemas.ts";

// The lower bound excludes the year 0, which PostgreSQL rejects.
const positionSchema = z.tuple([
  z.iso.date().refine((date) => date >= "1970"),
  sequencePositionSchema,
]);

/** The insights row `i` is in the member's journal. */
function isJournalEntry(userId: string): Sql {
  return sql`i.user_id = ${userId} AND i.status <> 'withdrawn'`;
}

/** The insights row `i` was written in a month from `firstDate`'s to `lastDate`'s. */
function isInMonths(firstDate: string, lastDate: string): Sql {
  return sql`i.local_date >= date_trunc('month', ${firstDate}::timestamp)::date
    AND i.local_date < (date_trunc('month', ${lastDate}::timestamp) + interval '1 month')::date`;
}

/** Selects the viewer's journal entries; append further conditions on the insights row `i`. */
export function selectEntries(viewer: Viewer, publicUrl: string): Sql {
  return sql`
    SELECT ${listInsightColumns("i")}, i.sequence_number AS "sequenceNumber",
      (SELECT json_strip_nulls(json_build_object('title', coalesce(t.title, a.title),
          'language', coalesce(t.language, a.language), 'authorId', a.author_id,
          'url', CASE WHEN a.status = 'published' THEN ${selectArticleUrl(publicUrl, "a")} END))
        FROM articles a ${joinTranslation(viewer)}
        WHERE a.id = i.article_id AND ${isArticleReadable(viewer.id, "a")}) AS article
    FROM insights i WHERE ${isJournalEntry(viewer.id)}`;
}

async function listMonths(
  database: Queryable,
  userId: string,
  entries: JournalEntry[],
): Promise<JournalMonth[]> {
  const newestEntry = entries.at(0);
  const oldestEntry = entries.at(-1);
  if (!newestEntry || !oldestEntry) return [];
  return database.queryRows(sql`
    SELECT to_char(month, 'YYYY-MM') AS month, sum(count)::int AS "ideaCount",
      json_agg(json_build_object('topicId', topic_id, 'count', count)
        ORDER BY count DESC, topic_id) AS topics
    FROM (
      SELECT date_trunc('month', i.local_date::timestamp) AS month, i.topic_id, count(*)
      FROM insights i
      WHERE ${isJournalEntry(userId)} AND ${isInMonths(oldestEntry.localDate, newestEntry.localDate)}
      GROUP BY 1, 2
    ) topic_counts
    GROUP BY 1 ORDER BY 1 DESC`);
}

export async function getJournalPage(
  { database, config }: Services,
  viewer: Viewer,
  { cursor, month }: JournalQuery,
): Promise<JournalPage> {
  const [localDate, sequenceNumber] = decodeCursor(positionSchema, cursor) ?? ["infinity", 0];
  const entries = await database.queryRows<JournalEntry>(sql`
    ${selectEntries(viewer, config.PUBLIC_URL)}
      AND (i.local_date, i.sequence_number) < (${localDate}, ${sequenceNumber})
      AND ${month ? isInMonths(`${month}-01`, `${month}-01`) : sql`true`}
    ORDER BY i.local_date DESC, i.sequence_number DESC LIMIT ${raw(String(PAGE_SIZE + 1))}`);
  const page = createPage(entries, (entry) => [entry.localDate, entry.sequenceNumber]);
  return { ...page, months: await listMonths(database, viewer.id, page.items) };
}
