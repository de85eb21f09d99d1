import { z } from "zod";
import { countSchema, idSchema } from "../../http/schemas.ts";

export const profileSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    bio: z.string(),
    followerCount: countSchema,
    articleCount: countSchema,
    isFollowing: z.boolean(),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;
