import type { Viewer } from "../../http/authentication.ts";
import { ApiError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";
import { renewSession } from "../auth/sessions.ts";
import type { ContentCheck } from "../contentCheck/contentCheck.ts";
import { getMe, restoreMe, updateMe } from "./queries.ts";
import { meSchema, meUpdateSchema, type MeUpdate } from "./schemas.ts";

function assertProfileAllowed(contentCheck: ContentCheck, viewer: Viewer, update: MeUpdate): void {
  for (const field of ["displayName", "bio"] as const) {
    const text = update[field];
    if (!text) continue;
    if (viewer.isSuspended) {
      throw new ApiError("account_suspended", `a suspended account cannot set ${field}`);
    }
    const ruleId = contentCheck.checkProfileText(text)?.ruleId;
    if (ruleId) {
      throw new ApiError("content_rejected", `${field} violates rule ${ruleId}`, { field, ruleId });
    }
  }
}

export const meRoutes = [
  defineRoute({
    method: "get",
    path: "/me",
    summary: "Get the signed-in account, and renew its session",
    access: "session",
    response: meSchema,
    async handle({ viewer, services: { database, clock } }) {
      await renewSession(database, viewer.tokenHash, clock.getNow());
      return getMe(database, viewer.id);
    },
  }),

  defineRoute({
    method: "patch",
    path: "/me",
    summary: "Change the profile or the reading settings",
    access: "member",
    body: meUpdateSchema,
    response: meSchema,
    async handle({ body, viewer, services }) {
      assertProfileAllowed(services.contentCheck, viewer, body);
      return updateMe(services.database, viewer.id, body);
    },
  }),

  defineRoute({
    method: "post",
    path: "/me/restore",
    summary: "Restore a deleted account; its articles return once it has a display name",
    access: "session",
    response: meSchema,
    async handle({ viewer, services: { database, clock } }) {
      const me = await restoreMe(database, viewer.id, clock.getNow());
      if (!me) throw new ApiError("account_deleted", "the restore period has ended");
      return me;
    },
  }),
];
