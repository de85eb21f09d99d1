import {
  createPage,
  decodeCursor,
  LATEST_POSITION,
  pageQuerySchema,
  timeAndIdPositionSchema,
} from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { blockUser, listBlocks, unblockUser } from "./queries.ts";
import { blockPageSchema, blockParamsSchema } from "./schemas.ts";

export const blockRoutes = [
  defineRoute({
    method: "get",
    path: "/blocks",
    summary: "List the people whom the viewer blocks, newest first",
    access: "member",
    query: pageQuerySchema,
    response: blockPageSchema,
    async handle({ query, viewer, services }) {
      const position = decodeCursor(timeAndIdPositionSchema, query.cursor) ?? LATEST_POSITION;
      const blocks = await listBlocks(services.database, viewer.id, position);
      return createPage(blocks, (block) => [block.createdAt, block.user.id]);
    },
  }),

  defineRoute({
    method: "put",
    path: "/blocks/{userId}",
    summary: "Block a person, which hides content and removes follows in both directions",
    access: "member",
    params: blockParamsSchema,
    handle: ({ params, viewer, services: { database, clock } }) =>
      blockUser(database, viewer.id, params.userId, clock.getNow()),
  }),

  defineRoute({
    method: "delete",
    path: "/blocks/{userId}",
    summary: "Unblock a person",
    access: "member",
    params: blockParamsSchema,
    handle: ({ params, viewer, services }) =>
      unblockUser(services.database, viewer.id, params.userId),
  }),
];
