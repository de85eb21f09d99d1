import { decodeCursor, pageQuerySchema, sequencePositionSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { markDiscussionOpened } from "../follows/queries.ts";
import { assertDiscussionAccess, createInsightRequiredError } from "./access.ts";
import { findDiscussion } from "./queries.ts";
import { discussionSchema } from "./schemas.ts";

export const discussionRoutes = [
  defineRoute({
    method: "get",
    path: "/articles/{id}/discussion",
    summary: "Get a page of an article's discussion; 403 insight_required without access",
    access: "member",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: discussionSchema,
    async handle({ params, query, viewer, services: { database } }) {
      const position = decodeCursor(sequencePositionSchema, query.cursor);
      const discussion = await findDiscussion(database, viewer.id, params.id, position);
      if (discussion) return discussion;
      // Only a refusal pays for the second query, which finds its cause.
      await assertDiscussionAccess(database, viewer.id, params.id);
      throw createInsightRequiredError(params.id);
    },
  }),

  defineRoute({
    method: "put",
    path: "/articles/{id}/discussion/opened",
    summary: "Record that the viewer has seen the discussion, which clears its notification",
    access: "member",
    params: idParamsSchema,
    handle: ({ params, viewer, services: { database, clock } }) =>
      markDiscussionOpened(database, viewer.id, params.id, clock.getNow()),
  }),
];
