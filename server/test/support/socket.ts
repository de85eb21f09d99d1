import { once } from "node:events";
import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import type { ServerFrame } from "../../src/realtime/frames.ts";

const FRAME_WAIT_OPTIONS = { timeout: 10_000, interval: 10 };

/** Opens /ws as `user` for the current test. `frames` holds everything that it has received. */
export async function openSocket(server: { url: string }, user: { token?: string }) {
  const headers = user.token ? { Authorization: `Bearer ${user.token}` } : {};
  const socket = new WebSocket(`${server.url}/ws`, { headers });
  const frames: ServerFrame[] = [];
  socket.on("message", (data) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  onTestFinished(() => socket.terminate());

  function waitForFrame(isMatch: (frame: ServerFrame) => boolean, startIndex = 0) {
    return vi.waitUntil(() => frames.slice(startIndex).find(isMatch), FRAME_WAIT_OPTIONS);
  }

  /** Sends `data` and returns the `subscribed` or `error` frame that answers it. */
  function sendAndWait(data: string | Buffer) {
    const startIndex = frames.length;
    socket.send(data);
    return waitForFrame(({ type }) => type === "subscribed" || type === "error", startIndex);
  }

  return {
    socket,
    frames,
    closeCode,
    waitForFrame,
    sendAndWait,
    subscribe: (discussionId: string) =>
      sendAndWait(JSON.stringify({ type: "subscribe", discussionId })),
  };
}

export async function openSubscribedSocket(
  server: { url: string },
  user: { token: string },
  article: { id: string },
) {
  const client = await openSocket(server, user);
  const frame = await client.subscribe(article.id);
  if (frame.type !== "subscribed")
    throw new Error(`subscription refused: ${JSON.stringify(frame)}`);
  client.frames.length = 0;
  return client;
}
