import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { createApp } from "./app.ts";
import { MINUTE_MS, SECOND_MS } from "./clock.ts";
import { startWorker } from "./jobs/worker.ts";
import { startRealtime } from "./realtime/realtime.ts";
import type { Services } from "./services.ts";

// Time to receive a whole request; long enough for a photo on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const HEADERS_TIMEOUT_MS = 20 * SECOND_MS;
// Longer than the idle timeout of common proxies, so that they close a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CONNECTION_POLL_MS = 50;

interface ServerOptions {
  middleware?: RequestHandler[];
  runsWorker?: boolean;
}

interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  close(): Promise<void>;
}

/** Starts the HTTP API, the WebSocket endpoint and the job worker. */
export async function startServer(
  services: Services,
  { middleware, runsWorker = true }: ServerOptions = {},
): Promise<RunningServer> {
  const httpServer = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      headersTimeout: HEADERS_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    createApp(services, middleware),
  );
  const realtime = await startRealtime(httpServer, services);
  const worker = runsWorker ? await startWorker(services) : null;
  await once(httpServer.listen(services.config.PORT, services.config.HOST), "listening");

  async function closeHttpServer(): Promise<void> {
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), "close");
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      await Promise.all([closeHttpServer(), realtime.close(), worker?.close()]);
      await services.database.pool.end();
    },
  };
}
