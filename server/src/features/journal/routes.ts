import { defineRoute } from "../../http/route.ts";
import { getJournalPage } from "./queries.ts";
import { dismissResurfacedEntry, resurfaceEntry } from "./resurfacing.ts";
import {
  journalPageSchema,
  journalQuerySchema,
  localDateSchema,
  resurfacingSchema,
} from "./schemas.ts";

export const journalRoutes = [
  defineRoute({
    method: "get",
    path: "/journal",
    summary: "List the viewer's insights, newest first, with the topic counts of their months",
    access: "member",
    query: journalQuerySchema,
    response: journalPageSchema,
    handle: ({ query, viewer, services }) => getJournalPage(services, viewer, query),
  }),

  defineRoute({
    method: "put",
    path: "/journal/resurfaced/{localDate}",
    summary: "Get the older insight of the viewer's local day; the day's first request selects it",
    access: "member",
    params: localDateSchema,
    response: resurfacingSchema,
    handle: async ({ params, viewer, services }) => ({
      entry: await resurfaceEntry(services, viewer, params.localDate),
    }),
  }),

  defineRoute({
    method: "delete",
    path: "/journal/resurfaced/{localDate}",
    summary: "Dismiss the older insight of the viewer's local day",
    access: "member",
    params: localDateSchema,
    handle: ({ params, viewer, services }) =>
      dismissResurfacedEntry(services, viewer.id, params.localDate),
  }),
];
