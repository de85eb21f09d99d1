import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { countSchema, idSchema, topicIdSchema } from "../../http/schemas.ts";
import { insightSchema } from "../insights/schemas.ts";

const monthSchema = z
  .string()
  .regex(/^[1-9]\d{3}-(0[1-9]|1[0-2])$/, "must be YYYY-MM")
  .meta({ description: "YYYY-MM" });

export const journalQuerySchema = pageQuerySchema.extend({ month: monthSchema.optional() });
export type JournalQuery = z.infer<typeof journalQuerySchema>;

export const localDateSchema = z.object({ localDate: z.iso.date() });

const journalEntrySchema = z
  .object({
    ...insightSchema.shape,
    sequenceNumber: z.int(),
    article: z
      .object({
        title: z.string(),
        language: z.string(),
        authorId: idSchema,
        url: z
          .string()
          .optional()
          .meta({ description: "The public link; absent while it would not open" }),
      })
      .nullable()
      .meta({ description: "Null when the article is hidden or deleted" }),
  })
  .meta({ id: "JournalEntry" });
export type JournalEntry = z.infer<typeof journalEntrySchema>;

const journalMonthSchema = z
  .object({
    month: monthSchema,
    ideaCount: countSchema,
    topics: z
      .array(z.object({ topicId: topicIdSchema, count: countSchema }))
      .meta({ description: "Largest count first" }),
  })
  .meta({ id: "JournalMonth" });
export type JournalMonth = z.infer<typeof journalMonthSchema>;

export const journalPageSchema = createPageSchema(journalEntrySchema)
  .extend({
    months: z
      .array(journalMonthSchema)
      .meta({ description: "The whole-month counts of each month in `items`" }),
  })
  .meta({ id: "JournalPage" });
export type JournalPage = z.infer<typeof journalPageSchema>;

export const resurfacingSchema = z
  .object({ entry: journalEntrySchema.or(z.null()) })
  .meta({ id: "Resurfacing" });
