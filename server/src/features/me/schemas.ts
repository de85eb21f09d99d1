import { z } from "zod";
import { TEXT_LIMITS, TOPIC_IDS } from "../../constants.ts";
import {
  createTextSchema,
  idSchema,
  ruleIdSchema,
  timestampSchema,
  topicIdSchema,
  uiLanguageSchema,
} from "../../http/schemas.ts";

export const meSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable().meta({ description: "Null until the user chooses one" }),
    bio: z.string(),
    uiLanguage: uiLanguageSchema,
    topics: z.array(topicIdSchema).meta({ description: "Empty until the app sends its choices" }),
    translationsOn: z.boolean(),
    role: z.enum(["member", "moderator"]),
    suspensionRuleId: ruleIdSchema.or(z.null()),
    restorableUntil: timestampSchema
      .nullable()
      .meta({ description: "Set for a deleted account, which needs POST /me/restore" }),
    createdAt: timestampSchema,
  })
  .meta({ id: "Me" });
export type Me = z.infer<typeof meSchema>;

export const chosenTopicsSchema = z
  .array(topicIdSchema)
  .min(1)
  .max(TOPIC_IDS.length)
  .overwrite((topics) => [...new Set(topics)]);

export const meUpdateSchema = z
  .object({
    displayName: createTextSchema(TEXT_LIMITS.displayName),
    bio: createTextSchema(TEXT_LIMITS.bio),
    uiLanguage: uiLanguageSchema,
    topics: chosenTopicsSchema,
    translationsOn: z.boolean(),
  })
  .partial()
  .meta({ id: "MeUpdate" });
export type MeUpdate = z.infer<typeof meUpdateSchema>;
