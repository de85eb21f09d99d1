import { z } from "zod";
import { uiLanguageSchema } from "../../http/schemas.ts";
import { meSchema } from "../me/schemas.ts";

/** Removes whitespace and the direction marks that copying from right-to-left text adds. */
function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\s\p{Cf}]/gu, "");
}

export const emailSchema = z
  .string()
  .max(254)
  .overwrite((email) =>
    email
      .replace(/\p{Cf}/gu, "")
      .trim()
      .toLowerCase(),
  )
  .check(z.email({ pattern: z.regexes.html5Email }));

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: uiLanguageSchema.optional(),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(32)
    .overwrite(removeInvisibleCharacters)
    .regex(/^\d{6}$/, "must be 6 digits"),
});

export const googleSignInSchema = z.object({ idToken: z.string().min(1).max(8192) });

export const sessionSchema = z
  .object({ token: z.string(), user: meSchema, isNewAccount: z.boolean() })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;
