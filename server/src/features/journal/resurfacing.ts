import sql from "sql-template-tag";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Viewer } from "../../http/authentication.ts";
import type { Services } from "../../services.ts";
import { clampLocalDate } from "../insights/localDate.ts";
import { selectEntries } from "./queries.ts";
import type { JournalEntry } from "./schemas.ts";

const MIN_INSIGHT_AGE_MS = 90 * DAY_MS;
// Keeps a journal with few old insights from showing the same one every day.
const MIN_REPEAT_INTERVAL_DAYS = 7;

/**
 * Returns the entry of the viewer's local day, or null when there is none or it was dismissed or
 * deleted. The day's first call selects the eligible insight that was shown least recently.
 */
export async function resurfaceEntry(
  { database, clock, config }: Services,
  viewer: Viewer,
  requestedDate: string,
): Promise<JournalEntry | null> {
  const now = clock.getNow();
  const localDate = clampLocalDate(requestedDate, now);
  await database.execute(sql`
    INSERT INTO resurfacings (user_id, local_date, insight_id)
    SELECT i.user_id, ${localDate}, i.id
    FROM insights i LEFT JOIN (
      SELECT insight_id, max(local_date) AS last_date FROM resurfacings
      WHERE user_id = ${viewer.id} GROUP BY insight_id
    ) shown ON shown.insight_id = i.id
    WHERE i.user_id = ${viewer.id} AND i.status = 'posted'
      AND i.created_at < ${addMilliseconds(now, -MIN_INSIGHT_AGE_MS)}
      AND (shown.last_date IS NULL
        OR shown.last_date <= ${localDate}::date - ${MIN_REPEAT_INTERVAL_DAYS}::int)
      AND NOT EXISTS (
        SELECT FROM resurfacings WHERE user_id = ${viewer.id} AND local_date = ${localDate})
    ORDER BY shown.last_date NULLS FIRST, random() LIMIT 1
    ON CONFLICT DO NOTHING`);

  const entry = await database.queryRow<JournalEntry>(sql`
    ${selectEntries(viewer, config.PUBLIC_URL)} AND i.status = 'posted' AND i.id = (
      SELECT insight_id FROM resurfacings
      WHERE user_id = ${viewer.id} AND local_date = ${localDate} AND NOT is_dismissed)`);
  return entry ?? null;
}

export async function dismissResurfacedEntry(
  { database, clock }: Services,
  userId: string,
  requestedDate: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE resurfacings SET is_dismissed = true
    WHERE user_id = ${userId} AND local_date = ${clampLocalDate(requestedDate, clock.getNow())}`);
}
