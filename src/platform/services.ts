import type { ComponentType, ReactNode } from "react";

import type { Direction } from "@/utils/direction";

export interface SocketOptions {
  url: string;
  token: string;
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: (code: number) => void;
}

export interface SocketConnection {
  send: (data: string) => void;
  close: () => void;
}

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface MenuItem {
  id: string;
  title: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface MenuProps {
  items: MenuItem[];
  accessibilityLabel: string;
  /** The anchor, such as an icon. It must not be pressable: the menu handles the tap. */
  children: ReactNode;
}

export interface Sharing {
  shareLink: (link: { url: string; title: string }) => Promise<void>;
  /** Shares the PNG at `uri`, as returned by react-native-view-shot. */
  shareImage: (image: { uri: string; title: string }) => Promise<void>;
  shareJsonFile: (file: { fileName: string; json: string; title: string }) => Promise<void>;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  fieldName: string;
  mimeType: string;
  /** Text parts of the multipart body. */
  fields?: Record<string, string>;
  /** Receives the sent fraction of the body, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/**
 * Files that survive a restart. Persist the key, never the URI: iOS moves the app's directories
 * on an update.
 */
export interface FileStorage {
  /** Copies a temporary file and returns its key. */
  keepFile: (temporaryUri: string) => Promise<string>;
  getFileUri: (fileKey: string) => string;
  deleteFile: (fileKey: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

export interface GoogleSignIn {
  isConfigured: boolean;
  /** Resolves to null when the user cancels. */
  requestIdToken: () => Promise<string | null>;
}

export interface Layout {
  /** The direction of the running app. */
  getDirection: () => Direction;
  /** Sets the direction that the app has after its next start or reload. */
  setDirection: (direction: Direction) => void;
  reloadApp: () => Promise<void>;
}

export interface Reachability {
  /** Reports whether the server can be reached, and returns a function that unsubscribes. */
  subscribe: (listener: (isReachable: boolean) => void) => () => void;
  /** Checks again now, without waiting for the next poll. */
  refresh: () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Sends a multipart POST. Rejects on a network failure or an abort, not on an error status. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  /** The address from which an image view loads an uploaded photo. */
  getPhotoUrl: (photoId: string) => string;
  openSocket: (options: SocketOptions) => SocketConnection;
  reachability: Reachability;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  /** Asks for access to the photo library, and resolves to whether it is granted. */
  requestPhotoAccess: () => Promise<boolean>;
  sharing: Sharing;
  googleSignIn: GoogleSignIn;
  layout: Layout;
  Menu: ComponentType<MenuProps>;
}
