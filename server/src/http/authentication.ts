import { hash } from "node:crypto";
import type { IncomingMessage } from "node:http";
import sql from "sql-template-tag";
import type { TopicId, UiLanguage } from "../constants.ts";
import type { Services } from "../services.ts";
import { ApiError } from "./errors.ts";

/**
 * Who can call a route:
 * - `public`: anyone; a token is optional, but must be valid when present
 * - `session`: any signed-in account, including a deleted one that can still be restored
 * - `member`: a signed-in account that is not deleted
 * - `author`: a member who has a display name and is not suspended
 * - `moderator`: a member who has the moderator role and is not suspended
 */
export type Access = "public" | "session" | "member" | "author" | "moderator";

export interface Viewer {
  id: string;
  tokenHash: Buffer;
  displayName: string | null;
  role: "member" | "moderator";
  uiLanguage: UiLanguage;
  topics: TopicId[];
  translationsOn: boolean;
  isSuspended: boolean;
  isDeleted: boolean;
}

export function hashSecret(secret: string): Buffer {
  return hash("sha256", secret, "buffer");
}

export function getBearerToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization?.replace(/^Bearer +/i, "");
}

async function findViewer({ database, clock }: Services, token: string): Promise<Viewer | null> {
  const tokenHash = hashSecret(token);
  const user = await database.queryRow<Omit<Viewer, "tokenHash">>(sql`
    SELECT u.id, u.display_name AS "displayName", u.role, u.ui_language AS "uiLanguage", u.topics,
      u.translations_on AS "translationsOn", u.suspension_rule_id IS NOT NULL AS "isSuspended",
      u.deleted_at IS NOT NULL AS "isDeleted"
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = ${tokenHash} AND s.expires_at > ${clock.getNow()}`);
  return user ? { ...user, tokenHash } : null;
}

export function createAccountDeletedError(): ApiError {
  return new ApiError("account_deleted", "the account is deleted; call POST /me/restore first");
}

export async function requireViewer(
  services: Services,
  token: string | undefined,
  access: Exclude<Access, "public">,
): Promise<Viewer> {
  const viewer = token ? await findViewer(services, token) : null;
  if (!viewer) {
    throw new ApiError(
      "authentication_required",
      "the bearer token is missing, unknown or expired",
    );
  }
  if (access !== "session" && viewer.isDeleted) throw createAccountDeletedError();
  if (access === "moderator" && viewer.role !== "moderator") {
    throw new ApiError("moderator_required", `role must be moderator, received ${viewer.role}`);
  }
  if ((access === "author" || access === "moderator") && viewer.isSuspended) {
    throw new ApiError("account_suspended", `a suspended account has no ${access} access`);
  }
  if (access === "author" && viewer.displayName === null) {
    throw new ApiError("display_name_required", "set displayName with PATCH /me before writing");
  }
  return viewer;
}

/** Returns the request's viewer, or null for a guest. A deleted account reads as a guest. */
export async function authenticateRequest(
  services: Services,
  request: IncomingMessage,
  access: Access,
): Promise<Viewer | null> {
  const token = getBearerToken(request);
  if (access !== "public") return requireViewer(services, token, access);
  if (token === undefined) return null;
  const viewer = await requireViewer(services, token, "session");
  return viewer.isDeleted ? null : viewer;
}
