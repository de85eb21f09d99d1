import { z } from "zod";
import { getPreferredLanguage, sendPage } from "../../http/page.ts";
import type { RateLimit } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { uiLanguageSchema } from "../../http/schemas.ts";
import { deleteAccount } from "./deletion.ts";
import { createDeletionPage } from "./deletionPage.ts";
import { exportAccount } from "./export.ts";
import { accountExportSchema } from "./schemas.ts";

export const EXPORT_RATE_LIMIT: RateLimit = {
  name: "export",
  maxCount: 10,
  windowSeconds: 60 * 60,
};

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/export",
    summary: "Get everything that the member wrote",
    access: "member",
    rateLimit: EXPORT_RATE_LIMIT,
    response: accountExportSchema,
    handle: ({ viewer, services: { database, clock } }) =>
      exportAccount(database, viewer.id, clock.getNow()),
  }),

  defineRoute({
    method: "delete",
    path: "/me",
    summary: "Delete the account; its articles can be restored for seven days",
    access: "member",
    handle: ({ viewer, services: { database, clock } }) =>
      deleteAccount(database, viewer.id, clock.getNow()),
  }),

  defineRoute({
    method: "get",
    path: "/delete-account",
    summary: "Get the page that explains how to delete an account, as the app stores require",
    access: "public",
    query: z.object({ language: uiLanguageSchema.optional() }),
    contentType: "text/html",
    async handle({ query, request, response, services: { config } }) {
      const language = query.language ?? getPreferredLanguage(request);
      sendPage(response, createDeletionPage(language, config.CONTACT_EMAIL));
    },
  }),
];
