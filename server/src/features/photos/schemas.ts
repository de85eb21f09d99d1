import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";

export const photoSizeSchema = z
  .object({ id: idSchema, width: z.int(), height: z.int() })
  .meta({ id: "PhotoSize" });
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoSchema = z
  .object({ ...photoSizeSchema.shape, objectKey: z.string() })
  .meta({ id: "Photo" });
export type Photo = z.infer<typeof photoSchema>;
