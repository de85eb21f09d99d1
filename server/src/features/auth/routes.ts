import { ApiError } from "../../http/errors.ts";
import type { RateLimit } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { getDeviceId } from "../readEvents/readers.ts";
import { redeemCode, sendCode } from "./codes.ts";
import {
  codeRequestSchema,
  codeVerificationSchema,
  googleSignInSchema,
  sessionSchema,
} from "./schemas.ts";
import { signIn } from "./service.ts";
import { deleteSession, deleteUserSessions } from "./sessions.ts";

// Per address, and high enough for the many phones behind one mobile carrier's address.
const CODE_RATE_LIMIT: RateLimit = { name: "code", maxCount: 100, windowSeconds: 15 * 60 };
const SIGN_IN_RATE_LIMIT: RateLimit = { name: "signIn", maxCount: 300, windowSeconds: 15 * 60 };

export const authRoutes = [
  defineRoute({
    method: "post",
    path: "/auth/email",
    summary: "Mail a 6-digit sign-in code",
    access: "public",
    rateLimit: CODE_RATE_LIMIT,
    body: codeRequestSchema,
    handle: ({ body, services }) => sendCode(services, body.email, body.language ?? "en"),
  }),

  defineRoute({
    method: "post",
    path: "/auth/verify",
    summary: "Exchange a sign-in code for a session",
    access: "public",
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: codeVerificationSchema,
    response: sessionSchema,
    async handle({ body: { email, code }, services, request }) {
      const language = await redeemCode(services, email, code);
      return signIn(services, { email, language }, getDeviceId(request));
    },
  }),

  defineRoute({
    method: "post",
    path: "/auth/google",
    summary: "Exchange a Google ID token for a session",
    access: "public",
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: googleSignInSchema,
    response: sessionSchema,
    async handle({ body, services, request }) {
      if (!services.googleVerifier) {
        throw new ApiError("google_unavailable", "GOOGLE_CLIENT_IDS is not configured");
      }
      const { subject, email } = await services.googleVerifier.verifyIdToken(body.idToken);
      const identity = { email: email.toLowerCase(), googleSubject: subject };
      return signIn(services, identity, getDeviceId(request));
    },
  }),

  defineRoute({
    method: "delete",
    path: "/auth/session",
    summary: "Sign out on this device",
    access: "session",
    handle: ({ viewer, services }) => deleteSession(services.database, viewer.tokenHash),
  }),

  defineRoute({
    method: "delete",
    path: "/auth/sessions",
    summary: "Sign out on every device",
    access: "session",
    handle: ({ viewer, services }) => deleteUserSessions(services.database, viewer.id),
  }),
];
