import type { SocketEvent } from "@/api/socketClient";
import type { Schemas } from "@/api/types";
import type { SocketConnection, SocketOptions } from "@/platform";

const ABNORMAL_CLOSE_CODE = 1006;

interface Client {
  options: SocketOptions;
  discussionIds: Set<string>;
}

/** An in-memory /ws that emits events on demand. It does not check discussion access. */
export class FakeSocket {
  private readonly clients = new Set<Client>();

  get connectionCount(): number {
    return this.clients.size;
  }

  readonly openSocket = (options: SocketOptions): SocketConnection => {
    const client = { options, discussionIds: new Set<string>() };
    this.clients.add(client);
    void Promise.resolve().then(options.onOpen);
    return {
      send: (data) => this.handleCommand(client, JSON.parse(data)),
      close: () => this.clients.delete(client),
    };
  };

  readonly emit = (event: SocketEvent): void => {
    for (const { options, discussionIds } of this.clients) {
      // The fake has one user at a time, who receives the status of their items unsubscribed.
      if (event.type === "item.status" || discussionIds.has(event.discussionId)) {
        options.onMessage(JSON.stringify(event));
      }
    }
  };

  dropConnections(closeCode = ABNORMAL_CLOSE_CODE): void {
    const clients = [...this.clients];
    this.clients.clear();
    clients.forEach(({ options }) => options.onClose(closeCode));
  }

  private handleCommand(client: Client, { type, discussionId }: Schemas["ClientFrame"]): void {
    if (type === "subscribe") {
      client.discussionIds.add(discussionId);
      const frame = JSON.stringify({ type: "subscribed", discussionId });
      void Promise.resolve().then(() => client.options.onMessage(frame));
    } else {
      client.discussionIds.delete(discussionId);
    }
  }
}
