import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getServices } from "@/platform";

/** Feeds TanStack Query's online and focus managers, and returns a function that stops doing so. */
export function startConnectivityTracking(): () => void {
  const { reachability } = getServices();
  // Replaces the default listener, which follows the browser's online events.
  onlineManager.setEventListener(reachability.subscribe);
  const subscription = AppState.addEventListener("change", (status) => {
    // iOS is "inactive" while a system sheet covers the app.
    focusManager.setFocused(status !== "background");
    if (status === "active") {
      reachability.refresh();
    }
  });
  return () => {
    onlineManager.setEventListener(() => undefined);
    subscription.remove();
  };
}

function isOnline(): boolean {
  return onlineManager.isOnline();
}

/** The app is offline both when the phone has no network and when the server is unreachable. */
export function useConnectivityState(): { isOffline: boolean } {
  return { isOffline: !useSyncExternalStore(onlineManager.subscribe, isOnline) };
}
