import { reloadAppAsync } from "expo";
import { requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import * as SecureStore from "expo-secure-store";
import { I18nManager } from "react-native";

import { createReachability } from "../reachability";
import type { Layout, Services, SocketConnection, SocketOptions, TokenStorage } from "../services";
import { bindSocket } from "../socketConnection";
import { fileStorage, uploadFile } from "./files";
import { googleSignIn } from "./googleSignIn";
import { NativeMenu } from "./NativeMenu";
import { sharing } from "./sharing";

const TOKEN_KEY = "asimon.sessionToken";

const tokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

const layout: Layout = {
  getDirection: () => (I18nManager.getConstants().isRTL ? "rtl" : "ltr"),
  setDirection: (direction) => {
    // forceRTL(false) alone leaves a phone whose system language is Hebrew in right-to-left.
    I18nManager.allowRTL(direction === "rtl");
    I18nManager.forceRTL(direction === "rtl");
  },
  reloadApp: () => reloadAppAsync("Layout direction changed"),
};

/** React Native's constructor takes a third argument that the DOM typings lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

function openSocket(options: SocketOptions): SocketConnection {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  const headers = { Authorization: `Bearer ${options.token}` };
  return bindSocket(new NativeWebSocket(options.url, undefined, { headers }), options);
}

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    uploadFile,
    getPhotoUrl: (photoId) => `${apiUrl}/photos/${photoId}`,
    openSocket,
    reachability: createReachability(apiUrl),
    tokenStorage,
    fileStorage,
    requestPhotoAccess: async () => (await requestMediaLibraryPermissionsAsync()).granted,
    sharing,
    googleSignIn,
    layout,
    Menu: NativeMenu,
  };
}
