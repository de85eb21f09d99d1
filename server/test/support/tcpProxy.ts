import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { onTestFinished } from "vitest";

/** Starts a loopback proxy to the host and port of `targetUrl`, for the current test. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isRefusing = false;

  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.destroy();
    });
    source.pipe(destination);
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    if (isRefusing) return client.resetAndDestroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const cutConnections = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    proxy.close();
    cutConnections();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cutConnections,
    startOutage() {
      isRefusing = true;
      cutConnections();
    },
    endOutage: () => void (isRefusing = false),
  };
}
