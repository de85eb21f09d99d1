import sql from "sql-template-tag";
import { z } from "zod";
import { defineRoute } from "../../http/route.ts";

const capabilitiesSchema = z
  .object({
    speechLanguages: z.array(z.string()),
    isGoogleSignInAvailable: z.boolean(),
    contactEmail: z.string().nullable(),
  })
  .meta({ id: "Capabilities" });

export const statusRoutes = [
  defineRoute({
    method: "get",
    path: "/health",
    summary: "Check that the server can reach its database",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
    async handle({ services }) {
      await services.database.execute(sql`SELECT 1`);
      return { status: "ok" as const };
    },
  }),

  defineRoute({
    method: "get",
    path: "/capabilities",
    summary: "List the optional features that this server has",
    access: "public",
    response: capabilitiesSchema,
    handle: async ({ services: { speechService, googleVerifier, config } }) => ({
      speechLanguages: speechService.languages,
      isGoogleSignInAvailable: googleVerifier !== null,
      contactEmail: config.CONTACT_EMAIL ?? null,
    }),
  }),
];
