import { z } from "zod";
import { createPageSchema, timePositionSchema } from "../../http/pagination.ts";
import {
  authorSchema,
  countSchema,
  idSchema,
  ruleIdSchema,
  timestampSchema,
  topicIdSchema,
} from "../../http/schemas.ts";
import {
  appealSchema,
  outcomeSchema,
  targetSchema,
  targetStatusSchema,
} from "../moderation/schemas.ts";

export const MAX_POST_COUNT = 100;

const baseSchema = z.object({
  id: idSchema.meta({ description: "Unique within a kind" }),
  occurredAt: timestampSchema,
  isUnread: z.boolean(),
});

const notificationSchema = z
  .discriminatedUnion("kind", [
    baseSchema.extend({
      kind: z.literal("reply"),
      articleId: idSchema,
      author: authorSchema,
      text: z.string(),
    }),
    baseSchema.extend({
      kind: z.literal("article"),
      articleId: idSchema,
      author: authorSchema,
      title: z.string(),
    }),
    baseSchema.extend({
      kind: z.literal("discussion"),
      articleId: idSchema,
      topicId: topicIdSchema,
      title: z.string(),
      postCount: countSchema
        .max(MAX_POST_COUNT)
        .meta({ description: "Counting stops at the maximum" }),
    }),
    baseSchema.extend({
      kind: z.literal("moderation"),
      ...targetSchema.shape,
      targetStatus: targetStatusSchema,
      articleId: idSchema.nullable(),
      outcome: outcomeSchema.exclude(["dismissed"]),
      ruleId: ruleIdSchema.or(z.null()),
      excerpt: z.string().nullable().meta({ description: "Null once the item is deleted" }),
      appealStatus: appealSchema.shape.status.or(z.null()),
    }),
  ])
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).meta({
  id: "NotificationPage",
});

export const unreadStateSchema = z.object({ hasUnread: z.boolean() }).meta({ id: "UnreadState" });

export const readMarkSchema = z.object({
  readUntil: timePositionSchema.meta({ description: "`occurredAt` of the newest one shown" }),
});
