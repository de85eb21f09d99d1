import { READING_RATE_LIMIT } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { recordReadEvents } from "./queries.ts";
import { resolveGuestReaderId } from "./readers.ts";
import { readEventBatchSchema } from "./schemas.ts";

export const readEventRoutes = [
  defineRoute({
    method: "post",
    path: "/read-events",
    summary: "Record that articles were seen, opened or finished; repeats count once",
    access: "public",
    rateLimit: READING_RATE_LIMIT,
    body: readEventBatchSchema,
    async handle({ body, viewer, services, request }) {
      const readerId = viewer?.id ?? (await resolveGuestReaderId(services, request));
      if (!readerId) return;
      await services.database.runTransaction((transaction) =>
        recordReadEvents(transaction, readerId, body.events, services.clock.getNow()),
      );
    },
  }),
];
