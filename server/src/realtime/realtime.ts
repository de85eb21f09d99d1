import { STATUS_CODES, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { WebSocketServer } from "ws";
import { SECOND_MS } from "../clock.ts";
import { getBearerToken, requireViewer, type Viewer } from "../http/authentication.ts";
import { toApiError } from "../http/errorHandler.ts";
import { ApiError, ERROR_STATUSES } from "../http/errors.ts";
import { consumeRateLimit, type RateLimit } from "../http/rateLimits.ts";
import type { Services } from "../services.ts";
import { CLOSE_CODES, createConnection, sendHeartbeat, type Connection } from "./connection.ts";
import { authorizeConnections, deliverChange, isCandidate } from "./delivery.ts";
import { startListener, type StatusChange } from "./listener.ts";

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const MAX_FRAME_BYTE_COUNT = 1024;
const SOCKET_RATE_LIMIT: RateLimit = { name: "socket", maxCount: 60, windowSeconds: 60 };

interface Realtime {
  close(): Promise<void>;
}

async function authenticateUpgrade(services: Services, request: IncomingMessage): Promise<Viewer> {
  const url = URL.parse(request.url ?? "", "http://localhost");
  if (url?.pathname !== "/ws") throw new ApiError("not_found", "only /ws takes an upgrade");
  // Browsers cannot set a header on a WebSocket, so the token can also be in the query.
  const token = getBearerToken(request) ?? url.searchParams.get("token") ?? undefined;
  const viewer = await requireViewer(services, token, "member");
  await consumeRateLimit(services, SOCKET_RATE_LIMIT, viewer.id);
  return viewer;
}

function refuseUpgrade(stream: Duplex, error: unknown): void {
  const status = ERROR_STATUSES[toApiError(error).code];
  stream.once("finish", () => stream.destroy());
  stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`);
}

/** A closed client reconnects and refetches, which recovers the events that it missed. */
function restartConnections(connections: Iterable<Connection>): void {
  for (const { socket } of connections) socket.close(CLOSE_CODES.serviceRestart);
}

/** Serves /ws on `httpServer`, and delivers the status changes of every server process. */
export async function startRealtime(httpServer: Server, services: Services): Promise<Realtime> {
  const connections = new Set<Connection>();
  // The last delivery of each discussion, which the next one waits for to keep their order.
  const deliveries = new Map<string, Promise<void>>();
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTE_COUNT,
  });

  function enqueueDelivery(change: StatusChange): void {
    const candidates = [...connections].filter((connection) => isCandidate(connection, change));
    if (candidates.length === 0) return;
    const delivery = Promise.resolve(deliveries.get(change.discussionId))
      .then(() => deliverChange(services, candidates, change))
      .catch((err) => {
        services.logger.warn({ err }, "event delivery failed");
        restartConnections(candidates);
      })
      .finally(() => {
        if (deliveries.get(change.discussionId) === delivery)
          deliveries.delete(change.discussionId);
      });
    deliveries.set(change.discussionId, delivery);
  }

  async function closeEndedSessions(): Promise<void> {
    const candidates = [...connections];
    const liveConnections = new Set(await authorizeConnections(services, candidates));
    for (const connection of candidates) {
      if (!liveConnections.has(connection)) connection.socket.close(CLOSE_CODES.sessionEnded);
    }
  }

  httpServer.on("upgrade", async (request, stream, head) => {
    stream.on("error", () => stream.destroy());
    try {
      const viewer = await authenticateUpgrade(services, request);
      socketServer.handleUpgrade(request, stream, head, (socket) => {
        const connection = createConnection(services, socket, viewer);
        connections.add(connection);
        socket.on("close", () => connections.delete(connection));
      });
    } catch (error) {
      refuseUpgrade(stream, error);
    }
  });

  const listener = await startListener(services, {
    onChange: enqueueDelivery,
    onReconnect: () => restartConnections(connections),
  });
  const heartbeatTimer = setInterval(() => {
    connections.forEach(sendHeartbeat);
    closeEndedSessions().catch((err) => services.logger.warn({ err }, "session check failed"));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      restartConnections(connections);
      await listener.close();
      await Promise.all(deliveries.values());
      // A client that does not answer the close frame must not delay the shutdown.
      for (const { socket } of connections) socket.terminate();
    },
  };
}
