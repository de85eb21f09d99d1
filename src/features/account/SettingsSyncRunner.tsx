import { useQuery } from "@tanstack/react-query";

import { getBackoffDelayMs, isTransientError } from "@/api";
import { useIsSignedIn } from "@/stores/sessionStore";

import { SETTINGS_SYNC_KEY, syncSettings } from "./settingsSync";

/** Syncs a member's settings on start, on return to the foreground and on reconnection. */
export function SettingsSyncRunner(): null {
  useQuery({
    queryKey: SETTINGS_SYNC_KEY,
    queryFn: ({ signal }) => syncSettings(signal),
    enabled: useIsSignedIn(),
    staleTime: 0,
    retry: (_failureCount, error) => isTransientError(error),
    retryDelay: getBackoffDelayMs,
    notifyOnChangeProps: [],
  });
  return null;
}
