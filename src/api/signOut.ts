import { useSessionStore } from "@/stores/sessionStore";

import { callApi } from "./httpClient";
import { clearAccountData } from "./session";

/** Best effort: a session that cannot be revoked now expires on the server by itself. */
export async function revokeToken(token: string): Promise<void> {
  await callApi((api) => api.DELETE("/auth/session"), { token }).catch(() => undefined);
}

/** Works offline. Check `hasUnsentWriting()` and warn the user first. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState();
  await clearAccountData();
  if (token) {
    void revokeToken(token);
  }
}
