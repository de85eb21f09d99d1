import type { SocketConnection, SocketOptions } from "./services";

/** Forwards the events of `socket` to the callbacks in `options`. An error is followed by a close. */
export function bindSocket(socket: WebSocket, options: SocketOptions): SocketConnection {
  socket.onopen = options.onOpen;
  socket.onmessage = (event) => options.onMessage(String(event.data));
  socket.onclose = (event) => options.onClose(event.code);
  return socket;
}
