import { z } from "zod";
import { idSchema, ruleIdSchema, timestampSchema } from "../../http/schemas.ts";
import { articleSchema, articleTextSchema } from "../articles/schemas.ts";
import { draftContentSchema } from "../drafts/schemas.ts";
import { insightSchema } from "../insights/schemas.ts";
import { meSchema } from "../me/schemas.ts";
import { appealSchema, targetSchema } from "../moderation/schemas.ts";
import { replySchema } from "../replies/schemas.ts";

const stateFields = { id: true, status: true, removalRuleId: true } as const;

const exportedArticleSchema = articleSchema
  .pick({ ...stateFields, topicId: true, publishedAt: true })
  .extend(articleTextSchema.shape);

const exportedDraftSchema = draftContentSchema.extend({ id: idSchema, updatedAt: timestampSchema });

const exportedInsightSchema = insightSchema.pick({
  ...stateFields,
  articleId: true,
  text: true,
  createdAt: true,
});

const exportedReplySchema = replySchema
  .pick({ ...stateFields, insightId: true, text: true, createdAt: true })
  .extend({ articleId: idSchema });

const exportedJournalEntrySchema = insightSchema
  .pick({ localDate: true, topicId: true, text: true })
  .extend({
    insightId: idSchema,
    articleTitle: z.string().nullable().meta({ description: "Null when the article is gone" }),
  });

const exportedReportSchema = targetSchema.extend({
  ruleId: ruleIdSchema,
  note: z.string(),
  createdAt: timestampSchema,
});

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: meSchema,
    articles: z.array(exportedArticleSchema),
    drafts: z.array(exportedDraftSchema),
    insights: z.array(exportedInsightSchema),
    replies: z.array(exportedReplySchema),
    journal: z.array(exportedJournalEntrySchema),
    reports: z.array(exportedReportSchema),
    appeals: z.array(targetSchema.extend(appealSchema.shape)),
  })
  .meta({ id: "AccountExport", description: "Every list is in the order of writing" });
export type AccountExport = z.infer<typeof accountExportSchema>;
