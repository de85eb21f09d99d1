import { decodeCursor, pageQuerySchema, sequencePositionSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { assertArticleAuthor, getArticleStats, listReaderInsights } from "./queries.ts";
import { articleStatsSchema, readerInsightPageSchema } from "./schemas.ts";

export const statsRoutes = [
  defineRoute({
    method: "get",
    path: "/articles/{id}/stats",
    summary: "Get the reader counts and the reach of the viewer's article",
    access: "member",
    params: idParamsSchema,
    response: articleStatsSchema,
    async handle({ params, viewer, services: { database } }) {
      await assertArticleAuthor(database, viewer.id, params.id);
      return getArticleStats(database, viewer.id, params.id);
    },
  }),

  defineRoute({
    method: "get",
    path: "/articles/{id}/stats/insights",
    summary: "List readers' posted insights on the viewer's article, newest first",
    access: "member",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: readerInsightPageSchema,
    async handle({ params, query, viewer, services: { database } }) {
      const position = decodeCursor(sequencePositionSchema, query.cursor);
      await assertArticleAuthor(database, viewer.id, params.id);
      return listReaderInsights(database, viewer.id, params.id, position);
    },
  }),
];
