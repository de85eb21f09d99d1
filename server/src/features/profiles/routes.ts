import sql from "sql-template-tag";
import { ApiError } from "../../http/errors.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { listWriterCards } from "../feed/cards.ts";
import { cardPageSchema } from "../feed/schemas.ts";
import { findProfile } from "./queries.ts";
import { profileSchema } from "./schemas.ts";

export const profileRoutes = [
  defineRoute({
    method: "get",
    path: "/users/{id}",
    summary: "Get a person's profile",
    access: "public",
    params: idParamsSchema,
    response: profileSchema,
    async handle({ params, viewer, services }) {
      const profile = await findProfile(services.database, viewer?.id ?? null, params.id);
      if (!profile)
        throw new ApiError("not_found", `user ${params.id} does not exist or is hidden`);
      return profile;
    },
  }),

  defineRoute({
    method: "get",
    path: "/users/{id}/articles",
    summary: "List a person's articles in every language, newest first",
    access: "public",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: cardPageSchema,
    handle: ({ params, query, viewer, services }) =>
      listWriterCards(services.database, {
        viewer,
        writerIds: sql`SELECT ${params.id}::uuid`,
        cursor: query.cursor,
      }),
  }),
];
