import { callApi, hasErrorCode, type Schemas } from "@/api";
import { startSession } from "@/api/session";
import { revokeToken } from "@/api/signOut";
import { getServices } from "@/platform";
import { usePreferencesStore } from "@/stores/preferencesStore";
import type { CurrentUser } from "@/stores/sessionStore";

import { useSignInStore } from "./signInStore";

/** Starts the session, unless the account must first be restored or named. */
async function advanceSignIn(token: string, user: CurrentUser): Promise<void> {
  // A suspended account has no display name and cannot set one.
  const needsName = user.displayName === null && user.suspensionRuleId === null;
  if (user.restorableUntil !== null || needsName) {
    await getServices().tokenStorage.setToken(token);
    useSignInStore.setState({ pendingUser: user, codeSentAt: null });
    return;
  }
  await startSession(token, user);
  // The screen also clears these, but the user may have closed it during the request.
  useSignInStore.setState({ email: "", codeSentAt: null, pendingUser: null });
}

/** Sends a request as the pending user, whose token is in the token storage. */
async function updatePendingUser(send: (token: string) => Promise<CurrentUser>): Promise<void> {
  const token = (await getServices().tokenStorage.getToken()) ?? "";
  try {
    await advanceSignIn(token, await send(token));
  } catch (error) {
    if (hasErrorCode(error, "authentication_required")) {
      useSignInStore.setState({ pendingUser: null });
    }
    throw error;
  }
}

export async function requestCode(email: string): Promise<void> {
  const language = usePreferencesStore.getState().uiLanguage;
  await callApi((api) => api.POST("/auth/email", { body: { email, language } }));
  useSignInStore.setState({ email, codeSentAt: Date.now() });
}

export async function verifyCode(code: string): Promise<void> {
  const { email } = useSignInStore.getState();
  const { token, user } = await callApi((api) =>
    api.POST("/auth/verify", { body: { email, code } }),
  );
  await advanceSignIn(token, user);
}

export async function signInWithGoogle(): Promise<void> {
  const idToken = await getServices().googleSignIn.requestIdToken();
  if (idToken !== null) {
    const { token, user } = await callApi((api) => api.POST("/auth/google", { body: { idToken } }));
    await advanceSignIn(token, user);
  }
}

/** An account that has no settings yet also receives the guest's choices. */
export function saveDisplayName(displayName: string): Promise<void> {
  const { uiLanguage, topics, translationsOn } = usePreferencesStore.getState();
  const hasSettings = Boolean(useSignInStore.getState().pendingUser?.topics.length);
  const body: Schemas["MeUpdate"] = hasSettings
    ? { displayName }
    : { displayName, uiLanguage, topics, translationsOn };
  return updatePendingUser((token) => callApi((api) => api.PATCH("/me", { body }), { token }));
}

export function restoreAccount(): Promise<void> {
  return updatePendingUser((token) => callApi((api) => api.POST("/me/restore"), { token }));
}

export async function discardPendingUser(): Promise<void> {
  const { tokenStorage } = getServices();
  useSignInStore.setState({ pendingUser: null });
  const token = await tokenStorage.getToken();
  await tokenStorage.deleteToken();
  if (token) {
    await revokeToken(token);
  }
}
