import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { createPersistedStore } from "./persistedStore";

export type CurrentUser = Schemas["Me"];

interface SessionState {
  /** Persisted in the token storage, not with the other fields. */
  token: string | null;
  /** Null for a guest and after the session has expired. */
  user: CurrentUser | null;
  /** The account whose data is on this device. It outlives an expired session. */
  accountId: string | null;
  /** Identifies a guest's reads to our server. Replaced on sign-out. */
  deviceId: string;
  /** Stores a newer copy of the signed-in user, such as the result of PATCH /me. */
  setUser: (user: CurrentUser) => void;
}

export const useSessionStore = createPersistedStore<SessionState>(
  {
    name: "session",
    partialize: ({ user, accountId, deviceId }) => ({ user, accountId, deviceId }),
  },
  (set, get) => ({
    token: null,
    user: null,
    accountId: null,
    deviceId: randomUUID(),
    setUser: (user) => {
      if (user.id === get().user?.id) {
        set({ user });
      }
    },
  }),
);

export function useCurrentUser(): CurrentUser | null {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.user !== null);
}

export function useIsSessionExpired(): boolean {
  return useSessionStore((state) => state.user === null && state.accountId !== null);
}

export function useIsSuspended(): boolean {
  return useSessionStore((state) => Boolean(state.user?.suspensionRuleId));
}
