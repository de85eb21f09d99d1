import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { defineFakeRoute, refuse, type FakeRoute } from "./route";
import { defineCollection, type FakeState } from "./state";
import { createUser, getUsers } from "./users";

const MAX_ATTEMPT_COUNT = 5;

export const getSessions = defineCollection<{ token: string; userId: string }>("sessions");

/** The sign-in codes that the fake has "mailed", oldest first. */
export const getSentCodes = defineCollection<{
  email: string;
  code: string;
  remainingAttemptCount: number;
}>("sentCodes");

export function createSessionToken(state: FakeState, userId: string): string {
  const token = randomUUID();
  getSessions(state).push({ token, userId });
  return token;
}

export function deleteSessions(state: FakeState, userId: string): void {
  state.sessions = getSessions(state).filter((session) => session.userId !== userId);
}

function signIn(state: FakeState, email: string): Schemas["Session"] {
  const existingUser = getUsers(state).find((user) => user.email === email);
  const user = existingUser ?? createUser({ id: randomUUID(), email });
  if (!existingUser) {
    getUsers(state).push(user);
  }
  return { token: createSessionToken(state, user.id), user, isNewAccount: !existingUser };
}

export const authRoutes: FakeRoute[] = [
  defineFakeRoute("post", "/auth/email", ({ body: { email }, state }) => {
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, "0");
    getSentCodes(state).push({ email, code, remainingAttemptCount: MAX_ATTEMPT_COUNT });
    console.info(`Sign-in code for ${email}: ${code}`);
  }),

  defineFakeRoute("post", "/auth/verify", ({ body: { email, code }, state }) => {
    const sentCode = getSentCodes(state).findLast((entry) => entry.email === email);
    if (!sentCode?.remainingAttemptCount) {
      return refuse(400, "code_expired");
    }
    const isCorrect = sentCode.code === code;
    const remainingAttemptCount = isCorrect ? 0 : sentCode.remainingAttemptCount - 1;
    sentCode.remainingAttemptCount = remainingAttemptCount;
    return isCorrect
      ? signIn(state, email)
      : refuse(400, "code_invalid", { remainingAttemptCount });
  }),

  // The fake's Google ID token is the account's email address.
  defineFakeRoute("post", "/auth/google", ({ body, state }) => signIn(state, body.idToken)),

  defineFakeRoute("delete", "/auth/session", ({ state, requireViewer }) =>
    deleteSessions(state, requireViewer().id),
  ),

  defineFakeRoute("delete", "/auth/sessions", ({ state, requireViewer }) =>
    deleteSessions(state, requireViewer().id),
  ),
];
