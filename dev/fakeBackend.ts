import type { Services } from "@/platform";

import type { FakeState } from "./fake/state";
import { FakeApi } from "./fakeApi";
import { FakeSocket } from "./fakeSocket";

const FAKE_API_URL = "https://asimon.example";
const FAKE_GOOGLE_EMAIL = "google.user@example.com";

export interface FakeBackend {
  state: FakeState;
  api: FakeApi;
  socket: FakeSocket;
  setOnline: (isOnline: boolean) => void;
  /** The services that replace the real server's. */
  services: Pick<
    Services,
    | "apiUrl"
    | "fetch"
    | "uploadFile"
    | "getPhotoUrl"
    | "openSocket"
    | "reachability"
    | "googleSignIn"
  >;
}

export function createFakeBackend(state: FakeState = {}): FakeBackend {
  const socket = new FakeSocket();
  const api = new FakeApi(state, socket.emit);
  const listeners = new Set<(isReachable: boolean) => void>();
  let isOnline = true;

  const fetch: Services["fetch"] = (request) =>
    isOnline ? api.fetch(request) : Promise.reject(new TypeError("Network request failed"));

  return {
    state,
    api,
    socket,
    setOnline: (value) => {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    services: {
      apiUrl: FAKE_API_URL,
      fetch,
      // The handler receives the upload's text fields and its `fileUri` as the body.
      uploadFile: async ({ url, headers, signal, fields, fileUri, onProgress }) => {
        const body = JSON.stringify({ ...fields, fileUri });
        const response = await fetch(new Request(url, { method: "POST", headers, signal, body }));
        onProgress?.(1);
        return { status: response.status, body: await response.text() };
      },
      getPhotoUrl: (photoId) => `${FAKE_API_URL}/photos/${photoId}`,
      openSocket: socket.openSocket,
      reachability: {
        subscribe: (listener) => {
          listeners.add(listener);
          listener(isOnline);
          return () => listeners.delete(listener);
        },
        refresh: () => listeners.forEach((listener) => listener(isOnline)),
      },
      googleSignIn: { isConfigured: true, requestIdToken: async () => FAKE_GOOGLE_EMAIL },
    },
  };
}
