import NetInfo from "@react-native-community/netinfo";

import type { Reachability } from "./services";

const RETRY_INTERVAL_MS = 3000;

/** Polls our own /health; by default netinfo polls a Google address. */
export function createReachability(apiUrl: string): Reachability {
  return {
    subscribe: (listener) => {
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: async (response) => response.ok,
        reachabilityShortTimeout: RETRY_INTERVAL_MS,
        // Android's own check reports whether the internet is reachable, not the server.
        useNativeReachability: false,
      });
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        // The value is null while a check is in progress.
        if (typeof isInternetReachable === "boolean") {
          listener(isInternetReachable);
        }
      });
    },
    refresh: () => void NetInfo.refresh(),
  };
}
