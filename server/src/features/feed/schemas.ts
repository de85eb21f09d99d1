import { z } from "zod";
import { createPageSchema, cursorSchema } from "../../http/pagination.ts";
import {
  authorSchema,
  countSchema,
  idSchema,
  timestampSchema,
  topicIdSchema,
  uiLanguageSchema,
} from "../../http/schemas.ts";
import { chosenTopicsSchema } from "../me/schemas.ts";

const MAX_GUEST_HISTORY_LENGTH = 5000;

const cardSchema = z
  .object({
    id: idSchema,
    topicId: topicIdSchema,
    language: z.string().meta({ description: "The language of `title` and `teaser`" }),
    title: z.string(),
    teaser: z.string(),
    isTranslated: z.boolean(),
    wordCount: countSchema,
    publishedAt: timestampSchema,
    author: authorSchema,
  })
  .meta({ id: "Card" });
export type Card = z.infer<typeof cardSchema>;

export const cardPageSchema = createPageSchema(cardSchema).meta({ id: "CardPage" });

const guestSettingsSchema = z
  .object({
    topics: chosenTopicsSchema,
    language: uiLanguageSchema,
    translationsOn: z.boolean(),
    finishedArticleIds: z
      .array(idSchema)
      .max(MAX_GUEST_HISTORY_LENGTH)
      .meta({ description: "Newest first" }),
  })
  .meta({ id: "GuestSettings", description: "Ignored for a member, whose settings are stored" });
export type GuestSettings = z.infer<typeof guestSettingsSchema>;

export const forYouRequestSchema = z.object({
  cursor: cursorSchema.nullish(),
  guest: guestSettingsSchema.optional(),
});
