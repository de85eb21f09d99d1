import { setTimeout as delay } from "node:timers/promises";
import pg from "pg";
import { SECOND_MS } from "../clock.ts";
import { CONNECTION_TIMEOUT_MS } from "../database/pool.ts";
import type { Services } from "../services.ts";

const RECONNECT_DELAY_MS = SECOND_MS / 2;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

/** The payload of the notify_status_change trigger. */
export interface StatusChange {
  itemType: "insight" | "reply";
  id: string;
  discussionId: string;
  authorId: string | null;
  wasEverPosted: boolean;
}

interface ListenerCallbacks {
  onChange(change: StatusChange): void;
  /** Changes that were announced while the connection was down are lost. */
  onReconnect(): void;
}

interface Listener {
  close(): Promise<void>;
}

/** Listens for status changes on a connection of its own, and reconnects when that drops. */
export async function startListener(
  { config, logger }: Services,
  { onChange, onReconnect }: ListenerCallbacks,
): Promise<Listener> {
  let client: pg.Client;
  let isClosed = false;

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on("error", (err) => logger.warn({ err }, "listener connection failed"));
    client.on("notification", ({ payload }) => payload && onChange(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query("LISTEN status_changes");
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once("end", reconnect);
  }

  async function reconnect(): Promise<void> {
    if (isClosed) return;
    await delay(RECONNECT_DELAY_MS);
    if (!isClosed) await connect().then(onReconnect, reconnect);
  }

  await connect();
  return {
    async close() {
      isClosed = true;
      await client.end();
    },
  };
}
