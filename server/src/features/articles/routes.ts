import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { getArticle } from "./queries.ts";
import { articleQuerySchema, articleSchema } from "./schemas.ts";

export const articleRoutes = [
  defineRoute({
    method: "get",
    path: "/articles/{id}",
    summary: "Get an article, with its translation and the viewer's insight",
    access: "public",
    params: idParamsSchema,
    query: articleQuerySchema,
    response: articleSchema,
    handle: ({ params, query, viewer, services }) =>
      getArticle(services.database, {
        articleId: params.id,
        viewerId: viewer?.id ?? null,
        translationLanguage: query.language ?? viewer?.uiLanguage ?? null,
        publicUrl: services.config.PUBLIC_URL,
      }),
  }),
];
