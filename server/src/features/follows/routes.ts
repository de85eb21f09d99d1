import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";
import { idSchema } from "../../http/schemas.ts";
import { assertDiscussionAccess } from "../discussions/access.ts";
import { followDiscussion, followWriter, unfollowDiscussion, unfollowWriter } from "./queries.ts";

const followParamsSchema = z.object({
  targetType: z.enum(["writer", "discussion"]),
  targetId: idSchema,
});

export const followRoutes = [
  defineRoute({
    method: "put",
    path: "/follows/{targetType}/{targetId}",
    summary: "Follow a writer or a discussion",
    access: "member",
    params: followParamsSchema,
    async handle({ params: { targetType, targetId }, viewer, services: { database, clock } }) {
      if (targetType === "discussion") {
        await assertDiscussionAccess(database, viewer.id, targetId);
        return followDiscussion(database, viewer.id, targetId, clock.getNow());
      }
      const isFollowing = await followWriter(database, viewer.id, targetId, clock.getNow());
      if (!isFollowing) throw new ApiError("not_found", `writer ${targetId} cannot be followed`);
    },
  }),

  defineRoute({
    method: "delete",
    path: "/follows/{targetType}/{targetId}",
    summary: "Stop following a writer or a discussion",
    access: "member",
    params: followParamsSchema,
    handle({ params: { targetType, targetId }, viewer, services }) {
      const unfollow = targetType === "discussion" ? unfollowDiscussion : unfollowWriter;
      return unfollow(services.database, viewer.id, targetId);
    },
  }),
];
