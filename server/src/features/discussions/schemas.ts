import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { authorSchema, countSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { insightSchema } from "../insights/schemas.ts";
import { replyPageSchema } from "../replies/schemas.ts";

export const threadSchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int().meta({ description: "Threads are in descending order of this" }),
    status: z.enum(["pending", "posted", "withdrawn", "removed", "hidden"]).meta({
      id: "ThreadStatus",
      description:
        "Only the viewer's insight is pending. A withdrawn, removed or hidden (being checked " +
        "again) insight is a placeholder with no author or text.",
    }),
    author: authorSchema.or(z.null()),
    text: z.string().nullable(),
    createdAt: timestampSchema,
    replies: replyPageSchema,
  })
  .meta({ id: "Thread", description: "An insight and its first replies" });
export type Thread = z.infer<typeof threadSchema>;

export const discussionSchema = createPageSchema(threadSchema)
  .extend({
    viewerInsight: insightSchema.or(z.null()),
    insightCount: countSchema,
    isFollowing: z.boolean(),
    canReply: z.boolean(),
  })
  .meta({ id: "Discussion", description: "The first page starts with the viewer's own thread" });
export type Discussion = z.infer<typeof discussionSchema>;
