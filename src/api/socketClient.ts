import { focusManager, onlineManager } from "@tanstack/react-query";
import { createStore } from "zustand";

import { getServices, type SocketConnection } from "@/platform";
import { useSessionStore } from "@/stores/sessionStore";

import { getBackoffDelayMs } from "./backoff";
import type { ErrorCode } from "./errors";
import { expireSession } from "./session";
import type { Schemas } from "./types";

type ServerFrame = Schemas["ServerFrame"];

export type SocketEvent = Exclude<ServerFrame, { type: "subscribed" | "heartbeat" | "error" }>;

/** "idle": no connection is needed. "disconnected": one is needed, but it has dropped or failed. */
export type SocketStatus = "idle" | "connecting" | "connected" | "disconnected";

export interface DiscussionListener {
  /** Called each time the server confirms the subscription. Events before that are not replayed. */
  onSubscribed?: () => void;
  /** Called when the server refuses the subscription, as with "insight_required". */
  onRefused?: (code: ErrorCode) => void;
}

interface Subscription extends DiscussionListener {
  discussionId: string;
}

const SESSION_ENDED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 25 seconds. A phone is not told when its network drops a socket.
export const IDLE_TIMEOUT_MS = 60_000;

/** Holds one connection while a member has the app in the foreground. */
export class SocketClient {
  readonly statusStore = createStore<SocketStatus>(() => "idle");
  private readonly subscriptions = new Set<Subscription>();
  private readonly eventListeners = new Set<(event: SocketEvent) => void>();
  private connection: SocketConnection | undefined;
  /** The idle timeout while there is a connection, otherwise the retry delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  /** Follows the session, the network and the app state; returns a function that stops doing so. */
  start(): () => void {
    const unsubscribers = [
      onlineManager.subscribe(() => this.reconnect()),
      focusManager.subscribe(() => this.reconnect()),
      useSessionStore.subscribe(({ token }, previous) => {
        if (token !== previous.token) {
          this.reconnect();
        }
      }),
    ];
    this.reconnect();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.disconnect();
    };
  }

  /** Its events go to `addEventListener`. Returns a function that ends the subscription. */
  subscribe(discussionId: string, listener: DiscussionListener): () => void {
    const subscription = { ...listener, discussionId };
    this.subscriptions.add(subscription);
    this.send({ type: "subscribe", discussionId });
    return () => {
      this.subscriptions.delete(subscription);
      if (this.getSubscriptions(discussionId).length === 0) {
        this.send({ type: "unsubscribe", discussionId });
      }
    };
  }

  /** Receives every event, including the status of the member's own items in any discussion. */
  addEventListener(listener: (event: SocketEvent) => void): () => void {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  private getSubscriptions(discussionId: string | null): Subscription[] {
    return [...this.subscriptions].filter((entry) => entry.discussionId === discussionId);
  }

  private send(message: Schemas["ClientFrame"]): void {
    if (this.statusStore.getState() === "connected") {
      this.connection?.send(JSON.stringify(message));
    }
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    const { connection } = this;
    this.connection = undefined;
    connection?.close();
  }

  /** Drops the current connection, and opens another if one is needed and possible. */
  private reconnect(): void {
    this.disconnect();
    this.failureCount = 0;
    const { token } = useSessionStore.getState();
    if (!token || !focusManager.isFocused()) {
      this.statusStore.setState("idle");
    } else if (!onlineManager.isOnline()) {
      this.statusStore.setState("disconnected");
    } else {
      this.statusStore.setState("connecting");
      this.connect(token);
    }
  }

  private connect(token: string): void {
    const { apiUrl, openSocket } = getServices();
    // A connection that has been replaced can still emit events.
    const isCurrent = (): boolean => this.connection === connection;
    const connection: SocketConnection = openSocket({
      url: `${apiUrl.replace(/^http/, "ws")}/ws`,
      token,
      onOpen: () => isCurrent() && this.handleOpen(),
      onMessage: (data) => isCurrent() && this.handleFrame(JSON.parse(data), token),
      onClose: (code) => isCurrent() && this.handleClose(code, token),
    });
    this.connection = connection;
    this.restartIdleTimeout(token);
  }

  private handleOpen(): void {
    this.statusStore.setState("connected");
    const discussionIds = new Set([...this.subscriptions].map((entry) => entry.discussionId));
    discussionIds.forEach((discussionId) => this.send({ type: "subscribe", discussionId }));
  }

  private handleFrame(frame: ServerFrame, token: string): void {
    // Reset here, not on open, so that a server that accepts and then closes is still backed off.
    this.failureCount = 0;
    this.restartIdleTimeout(token);
    if (frame.type === "heartbeat") {
      return;
    }
    const subscriptions = this.getSubscriptions(frame.discussionId);
    if (frame.type === "subscribed") {
      subscriptions.forEach((entry) => entry.onSubscribed?.());
    } else if (frame.type === "error") {
      subscriptions.forEach((entry) => entry.onRefused?.(frame.code));
    } else {
      this.eventListeners.forEach((listener) => listener(frame));
    }
  }

  private handleClose(code: number, token: string): void {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      void expireSession(token);
    } else {
      this.scheduleRetry(token);
    }
  }

  private restartIdleTimeout(token: string): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleRetry(token), IDLE_TIMEOUT_MS);
  }

  private scheduleRetry(token: string): void {
    this.disconnect();
    this.statusStore.setState("disconnected");
    this.timer = setTimeout(() => this.connect(token), getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
  }
}

export const socketClient = new SocketClient();
