import sql from "sql-template-tag";
import { ApiError } from "../../http/errors.ts";
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  pageQuerySchema,
  sequencePositionSchema,
} from "../../http/pagination.ts";
import { POST_RATE_LIMIT } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { assertThreadAccess } from "../discussions/access.ts";
import { eraseReplies, selectReplies } from "./queries.ts";
import { newReplySchema, replyPageSchema, replySchema, type Reply } from "./schemas.ts";
import { createReply } from "./service.ts";

export const replyRoutes = [
  defineRoute({
    method: "post",
    path: "/insights/{id}/replies",
    summary: "Reply to an insight; a repeated id returns the stored reply",
    access: "author",
    rateLimit: POST_RATE_LIMIT,
    params: idParamsSchema,
    body: newReplySchema,
    response: replySchema,
    handle: ({ params, body, viewer, services }) =>
      createReply(services, { ...body, userId: viewer.id, insightId: params.id }),
  }),

  defineRoute({
    method: "get",
    path: "/insights/{id}/replies",
    summary: "List the replies under an insight, oldest first",
    access: "member",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: replyPageSchema,
    async handle({ params, query, viewer, services: { database } }) {
      const position = decodeCursor(sequencePositionSchema, query.cursor) ?? 0;
      await assertThreadAccess(database, viewer.id, params.id);
      const replies = await database.queryRows<Reply>(
        selectReplies(viewer.id, sql`${params.id}`, position, PAGE_SIZE + 1),
      );
      return createPage(replies, (reply) => reply.sequenceNumber);
    },
  }),

  defineRoute({
    method: "delete",
    path: "/replies/{id}",
    summary: "Delete the viewer's reply",
    access: "member",
    params: idParamsSchema,
    async handle({ params, viewer, services }) {
      const condition = sql`id = ${params.id} AND user_id = ${viewer.id}`;
      const rowCount = await eraseReplies(services.database, condition);
      if (rowCount === 0) throw new ApiError("not_found", `the viewer has no reply ${params.id}`);
    },
  }),
];
