import ISO6391 from "iso-639-1";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";
import { RULE_IDS, TOPIC_IDS, UI_LANGUAGES, type Range } from "../constants.ts";
import { normalizeLine } from "../text/normalization.ts";
import { ERROR_STATUSES, type ErrorCode } from "./errors.ts";

// The longest standard emoji takes 35 bytes.
const MAX_BYTES_PER_GRAPHEME = 40;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const countSchema = z.int().min(0);
export const revisionSchema = z.int32().min(0);
export const topicIdSchema = z.enum(TOPIC_IDS).meta({ id: "TopicId" });
export const ruleIdSchema = z.enum(RULE_IDS).meta({ id: "RuleId" });
export const uiLanguageSchema = z.enum(UI_LANGUAGES).meta({ id: "UiLanguage" });

export const languageSchema = z
  .string()
  .refine((code): boolean => ISO6391.validate(code), "must be an ISO 639-1 code")
  .meta({ description: "ISO 639-1 code" });

export const authorSchema = z
  .object({ id: idSchema, displayName: z.string() })
  .meta({ id: "Author" });

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: "ErrorCode" }),
    message: z.string(),
    ruleId: ruleIdSchema.optional(),
    field: z.string().optional(),
    wordCount: countSchema.optional(),
    remainingAttemptCount: countSchema.optional(),
    retryAfterSeconds: countSchema.optional(),
  })
  .meta({ id: "Error" });

/** User text: bounded in bytes, normalized, then measured in graphemes. */
export function createTextSchema(
  { min, max }: Range,
  normalize: (text: string) => string = normalizeLine,
): z.ZodString {
  const maxByteCount = max * MAX_BYTES_PER_GRAPHEME;
  return z
    .string()
    .refine((text) => Buffer.byteLength(text) <= maxByteCount, {
      error: `must be at most ${maxByteCount} bytes`,
      abort: true,
    })
    .overwrite(normalize)
    .superRefine((text, context) => {
      const graphemeCount = countGraphemes(text);
      if (graphemeCount < min || graphemeCount > max) {
        context.addIssue(`must be ${min}-${max} graphemes, received ${graphemeCount}`);
      }
    })
    .meta({ "x-min-graphemes": min, "x-max-graphemes": max });
}
