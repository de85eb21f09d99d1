import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";

// Any text is accepted, so that a mistyped link gets the not-available page instead of JSON.
export const shortCodeParamsSchema = z.object({ shortCode: z.string() });

export const linkTargetSchema = z.object({ articleId: idSchema }).meta({ id: "LinkTarget" });
