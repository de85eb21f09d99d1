import {
  createPage,
  decodeCursor,
  LATEST_POSITION,
  pageQuerySchema,
  timeAndIdPositionSchema,
} from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { getUnreadState, listNotifications, markNotificationsRead } from "./queries.ts";
import { notificationPageSchema, readMarkSchema, unreadStateSchema } from "./schemas.ts";

export const notificationRoutes = [
  defineRoute({
    method: "get",
    path: "/notifications",
    summary: "List the viewer's notifications, newest first",
    access: "member",
    query: pageQuerySchema,
    response: notificationPageSchema,
    async handle({ query, viewer, services }) {
      const position = decodeCursor(timeAndIdPositionSchema, query.cursor) ?? LATEST_POSITION;
      const notifications = await listNotifications(services.database, viewer, position);
      return createPage(notifications, ({ occurredAt, id }) => [occurredAt, id]);
    },
  }),

  defineRoute({
    method: "get",
    path: "/notifications/unread",
    summary: "Tell whether the viewer has an unread notification",
    access: "member",
    response: unreadStateSchema,
    handle: ({ viewer, services }) => getUnreadState(services.database, viewer),
  }),

  defineRoute({
    method: "put",
    path: "/notifications/read",
    summary: "Mark the viewer's notifications as read, up to a time",
    access: "member",
    body: readMarkSchema,
    handle: ({ body, viewer, services: { database, clock } }) =>
      markNotificationsRead(database, viewer.id, body.readUntil, clock.getNow()),
  }),
];
