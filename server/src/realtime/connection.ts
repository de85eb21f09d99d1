import type { RawData, WebSocket } from "ws";
import { assertDiscussionAccess } from "../features/discussions/access.ts";
import type { Viewer } from "../http/authentication.ts";
import { toApiError } from "../http/errorHandler.ts";
import { ApiError } from "../http/errors.ts";
import type { Services } from "../services.ts";
import { clientFrameSchema, type ClientFrame, type ServerFrame } from "./frames.ts";

export const MAX_SUBSCRIPTION_COUNT = 20;
export const MAX_FRAMES_PER_HEARTBEAT = 200;
// A client that stops reading must not grow the server's memory.
const MAX_BUFFERED_BYTE_COUNT = 1024 * 1024;

export const CLOSE_CODES = { policyViolation: 1008, serviceRestart: 1012, sessionEnded: 4401 };

export interface Connection {
  socket: WebSocket;
  viewer: Viewer;
  discussionIds: Set<string>;
  /** Both are reset by each heartbeat. */
  isAlive: boolean;
  frameCount: number;
}

export function sendFrame(connections: Connection[], frame: ServerFrame): void {
  const data = JSON.stringify(frame);
  for (const { socket } of connections) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) socket.terminate();
    else socket.send(data);
  }
}

function parseFrame(data: RawData): ClientFrame {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    throw new ApiError("invalid_request", "frame must be JSON: { type, discussionId }");
  }
}

async function subscribe(
  services: Services,
  connection: Connection,
  discussionId: string,
): Promise<void> {
  const { discussionIds, viewer } = connection;
  if (!discussionIds.has(discussionId) && discussionIds.size >= MAX_SUBSCRIPTION_COUNT) {
    throw new ApiError("rate_limited", `a socket holds ${MAX_SUBSCRIPTION_COUNT} subscriptions`);
  }
  await assertDiscussionAccess(services.database, viewer.id, discussionId);
  discussionIds.add(discussionId);
  sendFrame([connection], { type: "subscribed", discussionId });
}

async function handleFrame(
  services: Services,
  connection: Connection,
  data: RawData,
): Promise<void> {
  let frame: ClientFrame | undefined;
  try {
    frame = parseFrame(data);
    if (frame.type === "subscribe") await subscribe(services, connection, frame.discussionId);
    else connection.discussionIds.delete(frame.discussionId);
  } catch (error) {
    const { code, message } = toApiError(error);
    const discussionId = frame?.discussionId ?? null;
    sendFrame([connection], { type: "error", discussionId, code, message });
  }
}

export function createConnection(
  services: Services,
  socket: WebSocket,
  viewer: Viewer,
): Connection {
  const connection = {
    socket,
    viewer,
    discussionIds: new Set<string>(),
    isAlive: true,
    frameCount: 0,
  };
  // Frames are handled in order, so that an unsubscribe cannot overtake its subscribe.
  let previousFrame = Promise.resolve();
  socket.on("message", (data) => {
    connection.frameCount += 1;
    if (connection.frameCount > MAX_FRAMES_PER_HEARTBEAT) socket.close(CLOSE_CODES.policyViolation);
    else previousFrame = previousFrame.then(() => handleFrame(services, connection, data));
  });
  socket.on("pong", () => (connection.isAlive = true));
  // ws closes the socket itself after a protocol error, such as an oversized frame.
  socket.on("error", (err) => services.logger.debug({ err }, "socket failed"));
  return connection;
}

/** Drops a connection that missed the previous ping. Clients cannot see pings, so a frame follows. */
export function sendHeartbeat(connection: Connection): void {
  if (!connection.isAlive) return connection.socket.terminate();
  connection.isAlive = false;
  connection.frameCount = 0;
  connection.socket.ping();
  sendFrame([connection], { type: "heartbeat" });
}
