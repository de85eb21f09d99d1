import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { authorSchema, idSchema, timestampSchema } from "../../http/schemas.ts";

export const blockParamsSchema = z.object({ userId: idSchema });

const blockSchema = z
  .object({ user: authorSchema, createdAt: timestampSchema })
  .meta({ id: "Block" });
export type Block = z.infer<typeof blockSchema>;

export const blockPageSchema = createPageSchema(blockSchema).meta({ id: "BlockPage" });
