import { z } from "zod";
import { ARTICLE_WORD_LIMITS, TEXT_LIMITS } from "../../constants.ts";
import {
  countSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  revisionSchema,
  ruleIdSchema,
  timestampSchema,
  topicIdSchema,
} from "../../http/schemas.ts";
import { normalizeParagraphs } from "../../text/normalization.ts";
import { articleStatusSchema } from "../articles/schemas.ts";
import { photoSizeSchema } from "../photos/schemas.ts";

const MAX_SECTION_COUNT = 20;
// A draft keeps text that is far over the publishing limits, so that the writer can shorten it.
const draftLineSchema = createTextSchema({ min: 0, max: 5_000 });
const draftParagraphsSchema = createTextSchema({ min: 0, max: 30_000 }, normalizeParagraphs);

const draftSectionSchema = z
  .object({
    text: draftParagraphsSchema,
    photoId: idSchema.optional(),
    caption: draftLineSchema.optional(),
  })
  .meta({ id: "DraftSection" });

export const draftContentSchema = z.object({
  topicId: topicIdSchema.or(z.null()),
  language: languageSchema,
  title: draftLineSchema,
  teaser: draftLineSchema,
  sections: z.array(draftSectionSchema).max(MAX_SECTION_COUNT),
  takeaway: draftLineSchema,
});
export type DraftContent = z.infer<typeof draftContentSchema>;

/** The content that a draft must have to be published, apart from its word count. */
export const completeContentSchema = z.object({
  topicId: topicIdSchema,
  title: createTextSchema(TEXT_LIMITS.title),
  teaser: createTextSchema(TEXT_LIMITS.teaser),
  sections: z.array(z.object({ caption: createTextSchema(TEXT_LIMITS.caption).optional() })),
  takeaway: createTextSchema(TEXT_LIMITS.takeaway),
});

export const draftSaveSchema = z
  .object({
    revision: revisionSchema.meta({ description: "The last one received; 0 for a new draft" }),
    ...draftContentSchema.shape,
  })
  .meta({ id: "DraftSave" });
export type DraftSave = z.infer<typeof draftSaveSchema>;

export const draftPublishSchema = z
  .object({
    revision: revisionSchema.meta({ description: "The revision that the writer previewed" }),
  })
  .meta({
    id: "DraftPublish",
    description: "The stored draft must be within x-grapheme-limits and x-word-limits",
    "x-grapheme-limits": {
      title: TEXT_LIMITS.title,
      teaser: TEXT_LIMITS.teaser,
      takeaway: TEXT_LIMITS.takeaway,
      caption: TEXT_LIMITS.caption,
    },
    "x-word-limits": ARTICLE_WORD_LIMITS,
  });

export const draftSchema = z
  .object({
    id: idSchema,
    revision: revisionSchema,
    ...draftContentSchema.shape,
    photos: z.array(photoSizeSchema),
    isPublished: z.boolean().meta({ description: "True when the draft edits an article" }),
  })
  .meta({ id: "Draft" });
export type Draft = z.infer<typeof draftSchema>;

export const ownArticleSchema = z
  .object({
    id: idSchema,
    status: z.enum(["draft", ...articleStatusSchema.options]),
    removalRuleId: ruleIdSchema.or(z.null()),
    topicId: topicIdSchema.or(z.null()),
    language: z.string(),
    title: z.string(),
    wordCount: countSchema,
    insightCount: countSchema,
    hasUnpublishedChanges: z.boolean(),
    date: timestampSchema.meta({ description: "A draft's last save, or an article's publication" }),
  })
  .meta({ id: "OwnArticle" });
export type OwnArticle = z.infer<typeof ownArticleSchema>;
