import { z } from "zod";
import { threadSchema } from "../features/discussions/schemas.ts";
import { replySchema } from "../features/replies/schemas.ts";
import { errorSchema, idSchema } from "../http/schemas.ts";

export const clientFrameSchema = z
  .object({ type: z.enum(["subscribe", "unsubscribe"]), discussionId: idSchema })
  .meta({ id: "ClientFrame" });
export type ClientFrame = z.infer<typeof clientFrameSchema>;

const itemStatusFrameSchema = z.object({
  type: z.literal("item.status"),
  discussionId: idSchema,
  itemType: z.enum(["insight", "reply"]),
  id: idSchema,
  status: z
    .enum(["pending", "posted", "flagged", "removed", "withdrawn", "deleted", "hidden"])
    .meta({
      description:
        "The author receives every status, subscribed or not. Other subscribers receive only " +
        "that a posted item is now withdrawn, deleted, removed or hidden.",
    }),
});
export type ItemStatusFrame = z.infer<typeof itemStatusFrameSchema>;

export const serverFrameSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("insight.posted"), discussionId: idSchema, insight: threadSchema }),
    z.object({ type: z.literal("reply.posted"), discussionId: idSchema, reply: replySchema }),
    itemStatusFrameSchema,
    z.object({ type: z.literal("subscribed"), discussionId: idSchema }),
    z.object({ type: z.literal("heartbeat") }),
    z.object({
      type: z.literal("error"),
      discussionId: idSchema.nullable(),
      code: errorSchema.shape.code,
      message: z.string(),
    }),
  ])
  .meta({ id: "ServerFrame" });
export type ServerFrame = z.infer<typeof serverFrameSchema>;
