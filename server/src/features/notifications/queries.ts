import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import type { Viewer } from "../../http/authentication.ts";
import { LATEST_POSITION, PAGE_SIZE, type TimePosition } from "../../http/pagination.ts";
import type { Notification } from "./schemas.ts";
import { selectNotifications } from "./sources.ts";

type NotificationRow = Pick<Notification, "id" | "occurredAt" | "isUnread"> & {
  details: Notification;
};

function selectReadTime(userId: string): Sql {
  return sql`(SELECT notifications_read_at FROM users WHERE id = ${userId})`;
}

export async function listNotifications(
  database: Queryable,
  viewer: Viewer,
  before: TimePosition,
): Promise<Notification[]> {
  const rows = await database.queryRows<NotificationRow>(sql`
    SELECT id, occurred_at AS "occurredAt", occurred_at > ${selectReadTime(viewer.id)} AS "isUnread",
      details
    FROM (${selectNotifications(viewer, { after: sql`'-infinity'`, before })}) notification
    ORDER BY occurred_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`);
  return rows.map(({ details, ...columns }) => ({ ...details, ...columns }));
}

export function getUnreadState(
  database: Queryable,
  viewer: Viewer,
): Promise<{ hasUnread: boolean }> {
  const range = { after: selectReadTime(viewer.id), before: LATEST_POSITION };
  return database.queryRequiredRow(sql`
    SELECT EXISTS (SELECT FROM (${selectNotifications(viewer, range)}) notification) AS "hasUnread"`);
}

/** The read time never moves backwards or past `now`. */
export async function markNotificationsRead(
  database: Queryable,
  userId: string,
  readUntil: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE users SET notifications_read_at =
      greatest(notifications_read_at, least(${new Date(readUntil)}::timestamptz, ${now}))
    WHERE id = ${userId}`);
}
