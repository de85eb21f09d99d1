import { createPersistedStore } from "@/stores/persistedStore";
import type { CurrentUser } from "@/stores/sessionStore";

/** Selects the note that says what is kept while the user signs in. */
export type KeptText = "insight" | "draft";

/** Persisted, because the system may kill the app while the user reads the email. */
interface SignInState {
  keptText?: KeptText;
  email: string;
  codeSentAt: number | null;
  /** A verified user who has yet to restore the account or choose a display name. */
  pendingUser: CurrentUser | null;
  /** Resumes the action that opened sign-in. As a function, it is not persisted. */
  onSignedIn?: () => void;
}

export const useSignInStore = createPersistedStore<SignInState>({ name: "signIn" }, () => ({
  email: "",
  codeSentAt: null,
  pendingUser: null,
}));
