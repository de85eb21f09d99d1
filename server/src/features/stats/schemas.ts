import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { authorSchema, countSchema, idSchema, timestampSchema } from "../../http/schemas.ts";

export const articleStatsSchema = z
  .object({
    seenCount: countSchema,
    openedCount: countSchema,
    finishedCount: countSchema,
    insightCount: countSchema,
    finishRate: z
      .number()
      .min(0)
      .max(1)
      .meta({ description: "Finished ÷ opened; 0 with no opens" }),
    reachTier: countSchema,
    audienceLimit: countSchema.nullable().meta({ description: "Null for no limit" }),
    nextTier: z
      .object({
        audienceLimit: countSchema,
        openedCount: countSchema.meta({ description: "Opens in the current tier" }),
        finishedCount: countSchema.meta({ description: "Finishes among those opens" }),
        requiredOpenedCount: countSchema,
        requiredFinishRate: z.number(),
      })
      .nullable()
      .meta({ description: "Null in the last tier and with no limit" }),
  })
  .meta({ id: "ArticleStats" });
export type ArticleStats = z.infer<typeof articleStatsSchema>;

const readerInsightSchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int(),
    author: authorSchema,
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: "ReaderInsight" });
export type ReaderInsight = z.infer<typeof readerInsightSchema>;

export const readerInsightPageSchema = createPageSchema(readerInsightSchema).meta({
  id: "ReaderInsightPage",
});
