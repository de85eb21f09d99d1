import { callApi, queryClient } from "@/api";
import { applyAccountSettings } from "@/api/session";
import { createAccountStore } from "@/stores/accountStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useSessionStore, type CurrentUser } from "@/stores/sessionStore";

export type SettingsChange = Partial<Pick<CurrentUser, "uiLanguage" | "topics" | "translationsOn">>;

export const SETTINGS_SYNC_KEY = ["me"];

/** Persisted, because a change must outlive being offline and the reload that mirrors the layout. */
const usePendingSettingsStore = createAccountStore<{ change: SettingsChange | null }>(
  { name: "pendingSettings" },
  () => ({ change: null }),
);

function getPendingChange(): SettingsChange | null {
  return usePendingSettingsStore.getState().change;
}

async function sendPendingChange(signal: AbortSignal): Promise<void> {
  const change = getPendingChange();
  if (!change) return;
  await callApi((api) => api.PATCH("/me", { body: change }), { signal });
  if (getPendingChange() === change) usePendingSettingsStore.setState({ change: null });
  // The server builds a member's feed from the account's settings, not from the device's.
  void queryClient.resetQueries({ queryKey: ["feed"] });
}

/** Sends the device's changes, then takes the account's settings. GET /me renews the session. */
export async function syncSettings(signal: AbortSignal): Promise<CurrentUser> {
  let user: CurrentUser;
  // A change that was made during a request is newer than its response.
  do {
    await sendPendingChange(signal);
    user = await callApi((api) => api.GET("/me"), { signal });
  } while (getPendingChange());

  useSessionStore.getState().setUser(user);
  applyAccountSettings(user);
  return user;
}

function changeSettings(change: SettingsChange): void {
  // Stored first, because a new uiLanguage can reload the app.
  if (useSessionStore.getState().accountId) {
    usePendingSettingsStore.setState({ change: { ...getPendingChange(), ...change } });
  }
  usePreferencesStore.setState(change);
  // A sync in progress is left to send the change, so that two requests cannot arrive out of order.
  void queryClient.refetchQueries({ queryKey: SETTINGS_SYNC_KEY }, { cancelRefetch: false });
}

/** Returns a function that applies a change at once, and sends a member's when it can. */
export function useChangeSettings(): (change: SettingsChange) => void {
  return changeSettings;
}
