import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";

const MAX_EVENT_COUNT = 100;

const readEventSchema = z
  .object({ articleId: idSchema, kind: z.enum(["seen", "opened", "finished"]) })
  .meta({ id: "ReadEvent", description: "Finished implies opened, and opened implies seen" });
export type ReadEvent = z.infer<typeof readEventSchema>;

export const readEventBatchSchema = z.object({
  events: z.array(readEventSchema).max(MAX_EVENT_COUNT),
});
