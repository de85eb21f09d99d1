import { z } from "zod";
import {
  authorSchema,
  countSchema,
  idSchema,
  ruleIdSchema,
  timestampSchema,
  topicIdSchema,
  uiLanguageSchema,
} from "../../http/schemas.ts";
import { insightSchema } from "../insights/schemas.ts";

const sectionSchema = z
  .object({
    text: z.string().meta({ description: "Paragraphs separated by a blank line" }),
    photo: z
      .object({ id: idSchema, width: z.int(), height: z.int(), caption: z.string() })
      .meta({ id: "SectionPhoto", description: "Served at /photos/{id}" })
      .or(z.null()),
  })
  .meta({ id: "Section" });

export const articleTextSchema = z
  .object({
    language: z.string(),
    title: z.string(),
    teaser: z.string(),
    sections: z.array(sectionSchema),
    takeaway: z.string(),
  })
  .meta({ id: "ArticleText" });
export type ArticleText = z.infer<typeof articleTextSchema>;

export const articleStatusSchema = z
  .enum(["published", "flagged", "removed"])
  .meta({ id: "ArticleStatus" });

export const articleSchema = z
  .object({
    id: idSchema,
    url: z.string().meta({ description: "The article's public link" }),
    topicId: topicIdSchema,
    ...articleTextSchema.shape,
    translation: articleTextSchema.or(z.null()),
    wordCount: countSchema,
    author: authorSchema,
    status: articleStatusSchema,
    removalRuleId: ruleIdSchema.or(z.null()),
    revision: z.int(),
    publishedAt: timestampSchema,
    isFollowingAuthor: z.boolean(),
    insightCount: countSchema,
    viewerInsight: insightSchema.or(z.null()),
  })
  .meta({ id: "Article" });
export type Article = z.infer<typeof articleSchema>;

export const articleQuerySchema = z.object({
  language: uiLanguageSchema
    .optional()
    .meta({ description: "The language of `translation`; defaults to the member's UI language" }),
});
