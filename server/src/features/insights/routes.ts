import { POST_RATE_LIMIT } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { insightEditSchema, insightSchema, newInsightSchema } from "./schemas.ts";
import { createInsight, deleteInsight, editInsight } from "./service.ts";

export const insightRoutes = [
  defineRoute({
    method: "post",
    path: "/articles/{id}/insights",
    summary: "Write the viewer's insight on an article; a repeated id returns the stored insight",
    access: "author",
    rateLimit: POST_RATE_LIMIT,
    params: idParamsSchema,
    body: newInsightSchema,
    response: insightSchema,
    handle: ({ params, body, viewer, services }) =>
      createInsight(services, { ...body, userId: viewer.id, articleId: params.id }),
  }),

  defineRoute({
    method: "patch",
    path: "/insights/{id}",
    summary: "Edit the viewer's insight within ten minutes of writing it",
    access: "author",
    rateLimit: POST_RATE_LIMIT,
    params: idParamsSchema,
    body: insightEditSchema,
    response: insightSchema,
    handle: ({ params, body, viewer, services }) =>
      editInsight(services, viewer.id, params.id, body),
  }),

  defineRoute({
    method: "delete",
    path: "/insights/{id}",
    summary: "Delete the viewer's insight and leave its discussion",
    access: "member",
    params: idParamsSchema,
    handle: ({ params, viewer, services }) => deleteInsight(services, viewer.id, params.id),
  }),
];
