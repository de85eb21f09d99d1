import type { RateLimit } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { targetSchema } from "../moderation/schemas.ts";
import { newAppealSchema, newReportSchema, removalSchema } from "./schemas.ts";
import { createAppeal, createReport, getRemoval } from "./service.ts";

const REPORT_RATE_LIMIT: RateLimit = { name: "report", maxCount: 60, windowSeconds: 60 * 60 };

export const reportRoutes = [
  defineRoute({
    method: "post",
    path: "/reports",
    summary: "Report an article, an insight, a reply or a person",
    access: "member",
    rateLimit: REPORT_RATE_LIMIT,
    body: newReportSchema,
    handle: ({ body, viewer, services: { database, clock } }) =>
      createReport(database, viewer.id, body, clock.getNow()),
  }),

  defineRoute({
    method: "get",
    path: "/removals/{targetType}/{targetId}",
    summary: "Get the viewer's removed item with its rule and its appeal",
    access: "member",
    params: targetSchema,
    response: removalSchema,
    handle: ({ params, viewer, services }) => getRemoval(services.database, viewer.id, params),
  }),

  defineRoute({
    method: "post",
    path: "/appeals",
    summary: "Appeal the removal of the viewer's item; 409 appeal_exists the second time",
    access: "member",
    body: newAppealSchema,
    response: removalSchema,
    handle: ({ body, viewer, services: { database, clock } }) =>
      createAppeal(database, viewer.id, body, clock.getNow()),
  }),
];
