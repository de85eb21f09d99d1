import {
  createPage,
  decodeCursor,
  EARLIEST_POSITION,
  timeAndIdPositionSchema,
} from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { createDecision } from "./decisions.ts";
import { countQueueEntries, getModerationContext, listQueueEntries } from "./queries.ts";
import {
  moderationContextSchema,
  newDecisionSchema,
  queueQuerySchema,
  queueSchema,
  targetSchema,
} from "./schemas.ts";

export const moderationRoutes = [
  defineRoute({
    method: "get",
    path: "/moderation/queue",
    summary: "List flagged items, reported items and appeals, oldest first",
    access: "moderator",
    query: queueQuerySchema,
    response: queueSchema,
    async handle({ query, services: { database } }) {
      const position = decodeCursor(timeAndIdPositionSchema, query.cursor) ?? EARLIEST_POSITION;
      const [entries, counts] = await Promise.all([
        listQueueEntries(database, query.kind, position),
        countQueueEntries(database),
      ]);
      return { ...createPage(entries, (entry) => [entry.queuedAt, entry.targetId]), counts };
    },
  }),

  defineRoute({
    method: "get",
    path: "/moderation/items/{targetType}/{targetId}",
    summary: "Get an item with its article, its reports and the earlier decisions on its author",
    access: "moderator",
    params: targetSchema,
    response: moderationContextSchema,
    handle: ({ params, services }) => getModerationContext(services.database, params),
  }),

  defineRoute({
    method: "post",
    path: "/moderation/decisions",
    summary: "Decide an item or its appeal; 409 when it has changed or is already decided",
    access: "moderator",
    body: newDecisionSchema,
    handle: ({ body, viewer, services: { database, clock } }) =>
      createDecision(database, viewer.id, body, clock.getNow()),
  }),
];
