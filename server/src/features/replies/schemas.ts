import { z } from "zod";
import { TEXT_LIMITS } from "../../constants.ts";
import { createPageSchema } from "../../http/pagination.ts";
import {
  authorSchema,
  createTextSchema,
  idSchema,
  ruleIdSchema,
  timestampSchema,
} from "../../http/schemas.ts";
import { normalizeParagraphs } from "../../text/normalization.ts";
import { postStatusSchema } from "../insights/schemas.ts";

export const replySchema = z
  .object({
    id: idSchema,
    insightId: idSchema,
    sequenceNumber: z.int().meta({ description: "Replies are in ascending order of this" }),
    author: authorSchema,
    text: z.string(),
    status: postStatusSchema,
    removalRuleId: ruleIdSchema.or(z.null()),
    isAuthorInsightWithdrawn: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Reply" });
export type Reply = z.infer<typeof replySchema>;

export const replyPageSchema = createPageSchema(replySchema).meta({ id: "ReplyPage" });

export const newReplySchema = z
  .object({ id: idSchema, text: createTextSchema(TEXT_LIMITS.reply, normalizeParagraphs) })
  .meta({ id: "NewReply" });
export type NewReply = z.infer<typeof newReplySchema>;
