import { z } from "zod";

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PUBLIC_URL: httpUrlSchema,
  PHOTO_DIRECTORY: z.string(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((ids) => ids.split(/[\s,]+/).filter(Boolean))
    .default([]),
  TRANSCRIPTION_URL: httpUrlSchema.optional(),
  TRANSLATION_URL: httpUrlSchema.optional(),
  CONTACT_EMAIL: z.email().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

/** Parses `environment`, treating empty values as unset. The error names each invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join(".");
    return name in variables ? `${name} is invalid (${message})` : `${name} is required`;
  });
  throw new Error(`Invalid configuration: ${problems.join("; ")}`);
}
