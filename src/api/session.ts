import { randomUUID } from "expo-crypto";

import { getServices } from "@/platform";
import { clearPhotoCache } from "@/platform/photoCache";
import { resetAccountStores } from "@/stores/accountStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useSessionStore, type CurrentUser } from "@/stores/sessionStore";

import { queryClient } from "./queryClient";
import { deletePersistedQueries } from "./queryPersistence";

let accountController = new AbortController();

/** Returns a signal that aborts when the current account's data leaves the device. */
export function getAccountSignal(): AbortSignal {
  return accountController.signal;
}

/** Joins the hydrated session store with its token. */
export async function restoreSession(): Promise<void> {
  const { tokenStorage } = getServices();
  const { user } = useSessionStore.getState();
  // The iOS keychain outlives an uninstall, so a token without a user is stale. An unreadable
  // keystore, as after a device transfer, counts as an expired session.
  const token = user && (await tokenStorage.getToken().catch(() => null));
  useSessionStore.setState({ token, user: token ? user : null });
}

/** Removes the session, and everything that its account stored, from the device. */
export async function clearAccountData(): Promise<void> {
  const { tokenStorage, fileStorage } = getServices();
  accountController.abort();
  accountController = new AbortController();
  resetAccountStores();
  useSessionStore.setState({ token: null, user: null, accountId: null, deviceId: randomUUID() });
  await queryClient.cancelQueries();
  await Promise.all([
    tokenStorage.deleteToken(),
    fileStorage.deleteAllFiles(),
    deletePersistedQueries(),
    clearPhotoCache(),
  ]);
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ type: "inactive" });
  void queryClient.resetQueries();
}

/** An account that has settings keeps them; they replace the device's. */
export function applyAccountSettings({ uiLanguage, topics, translationsOn }: CurrentUser): void {
  if (topics.length > 0) {
    usePreferencesStore.setState({ uiLanguage, topics, translationsOn });
  }
}

/** Keeps a guest's or the same account's data, and first clears the data of any other account. */
export async function startSession(token: string, user: CurrentUser): Promise<void> {
  const { accountId } = useSessionStore.getState();
  if (accountId !== null && accountId !== user.id) {
    await clearAccountData();
  }
  await getServices().tokenStorage.setToken(token);
  useSessionStore.setState({ token, user, accountId: user.id });
  applyAccountSettings(user);
  // invalidateQueries does not restart a query that is still loading its first data as a guest.
  await queryClient.cancelQueries();
  void queryClient.invalidateQueries();
}

/** Ends the session that the server refused, but keeps its account's drafts and queued writes. */
export async function expireSession(refusedToken: string): Promise<void> {
  if (useSessionStore.getState().token !== refusedToken) {
    return;
  }
  useSessionStore.setState({ token: null, user: null });
  await getServices().tokenStorage.deleteToken();
}
