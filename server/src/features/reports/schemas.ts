import { z } from "zod";
import { TEXT_LIMITS } from "../../constants.ts";
import { createTextSchema, ruleIdSchema } from "../../http/schemas.ts";
import { normalizeParagraphs } from "../../text/normalization.ts";
import { appealSchema, targetSchema, targetTextSchema } from "../moderation/schemas.ts";

export const newReportSchema = targetSchema
  .extend({
    ruleId: ruleIdSchema,
    note: createTextSchema(TEXT_LIMITS.reportNote, normalizeParagraphs).optional(),
  })
  .meta({ id: "NewReport" });
export type NewReport = z.infer<typeof newReportSchema>;

export const newAppealSchema = targetSchema
  .extend({ text: createTextSchema(TEXT_LIMITS.appeal, normalizeParagraphs) })
  .meta({ id: "NewAppeal" });
export type NewAppeal = z.infer<typeof newAppealSchema>;

export const removalSchema = targetTextSchema
  .extend({
    ruleId: ruleIdSchema,
    isRemoved: z.boolean().meta({ description: "False once an appeal has reversed the removal" }),
    appeal: appealSchema.or(z.null()),
  })
  .meta({ id: "Removal", description: "A removed item as its author sees it" });
export type Removal = z.infer<typeof removalSchema>;
