import { z } from "zod";
import { TEXT_LIMITS } from "../../constants.ts";
import {
  createTextSchema,
  idSchema,
  revisionSchema,
  ruleIdSchema,
  timestampSchema,
  topicIdSchema,
} from "../../http/schemas.ts";

export const postStatusSchema = z
  .enum(["pending", "posted", "flagged", "removed"])
  .meta({ id: "PostStatus" });

export const insightSchema = z
  .object({
    id: idSchema,
    articleId: idSchema,
    topicId: topicIdSchema,
    text: z.string(),
    status: postStatusSchema,
    removalRuleId: ruleIdSchema.or(z.null()),
    revision: z.int(),
    localDate: z.iso.date(),
    createdAt: timestampSchema,
    editableUntil: timestampSchema,
  })
  .meta({ id: "Insight", description: "An insight as its author sees it" });
export type Insight = z.infer<typeof insightSchema>;

const insightTextSchema = createTextSchema(TEXT_LIMITS.insight);

export const newInsightSchema = z
  .object({ id: idSchema, text: insightTextSchema, localDate: z.iso.date() })
  .meta({ id: "NewInsight" });
export type NewInsight = z.infer<typeof newInsightSchema>;

export const insightEditSchema = z
  .object({ text: insightTextSchema, revision: revisionSchema })
  .meta({ id: "InsightEdit" });
export type InsightEdit = z.infer<typeof insightEditSchema>;
