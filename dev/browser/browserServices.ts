import type { Services } from "@/platform";
import { createReachability } from "@/platform/reachability";
import { bindSocket } from "@/platform/socketConnection";

import { fileStorage, sharing, uploadFile } from "./files";
import { layout } from "./layout";
import { PaperMenu } from "./PaperMenu";

const TOKEN_KEY = "asimon.dev.token";
const PHOTO_ACCESS_KEY = "asimon.dev.photoAccess";

export function createBrowserServices(apiUrl: string): Services {
  const reachability = createReachability(apiUrl);
  // In Chromium netinfo listens only to navigator.connection, which can miss these events.
  addEventListener("online", reachability.refresh);
  addEventListener("offline", reachability.refresh);

  return {
    reachability,
    apiUrl,
    fetch: (request) => fetch(request),
    uploadFile,
    getPhotoUrl: (photoId) => `${apiUrl}/photos/${photoId}`,
    // A browser cannot set headers on the handshake.
    openSocket: (options) =>
      bindSocket(
        new WebSocket(`${options.url}?token=${encodeURIComponent(options.token)}`),
        options,
      ),
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    fileStorage,
    // A browser has no such permission, so a stored value stands in for the user's answer.
    requestPhotoAccess: async () => localStorage.getItem(PHOTO_ACCESS_KEY) !== "denied",
    sharing,
    googleSignIn: {
      isConfigured: true,
      requestIdToken: async () => {
        const response = await fetch(`${apiUrl}/dev/google-id-token`, { method: "POST" });
        const { idToken }: { idToken: string } = await response.json();
        return idToken;
      },
    },
    layout,
    Menu: PaperMenu,
  };
}
