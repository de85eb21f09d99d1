import { navigationRef } from "@/navigation/navigationRef";
import { useSessionStore } from "@/stores/sessionStore";

import { CODE_LIFETIME_MS } from "./signInInput";
import { useSignInStore, type KeptText } from "./signInStore";

export interface SignInRequest {
  keptText?: KeptText;
  /**
   * Runs once the user is signed in and back on the current screen, unless the app restarted in
   * between. Omit it for text, which must come back unsent.
   */
  onSignedIn?: () => void;
}

function requireSignIn({ keptText, onSignedIn }: SignInRequest = {}): boolean {
  if (useSessionStore.getState().user) {
    return true;
  }
  useSignInStore.setState(({ codeSentAt }) => ({
    keptText,
    onSignedIn,
    codeSentAt: codeSentAt && Date.now() - codeSentAt < CODE_LIFETIME_MS ? codeSentAt : null,
  }));
  navigationRef.navigate("SignIn");
  return false;
}

/** Returns a function that returns true for a member, and opens sign-in for anyone else. */
export function useRequireSignIn(): (request?: SignInRequest) => boolean {
  return requireSignIn;
}
