import { useEffect } from "react";

import { useConnectivityState } from "@/api";
import { useIsSignedIn } from "@/stores/sessionStore";

import { startAutosave } from "./draft/autosave";

/** Keeps the server's copies of drafts current, also while no composer is open. */
export function DraftSyncRunner(): null {
  const isSignedIn = useIsSignedIn();
  const { isOffline } = useConnectivityState();

  useEffect(
    () => (isSignedIn && !isOffline ? startAutosave() : undefined),
    [isSignedIn, isOffline],
  );
  return null;
}
