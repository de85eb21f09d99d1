import { onlineManager } from "@tanstack/react-query";
import * as fc from "fast-check";

import { ApiError, NetworkError, RequestCancelledError } from "@/api";
import { enqueueWrite, useWriteQueueStore } from "@/features/writeQueue/writeQueueStore";
import { startWriteSender } from "@/features/writeQueue/writeSender";
import { setUpDevice, SAMPLE_USERS } from "@test/support";

const MAX_BACKOFF_MS = 30_000;

/** A server that stores each id once, and whose requests stay in flight until `settle`. */
function createServer() {
  const storedTexts = new Map();
  let request;

  function handleWrite({ id, text }) {
    if (text.startsWith("refused")) throw new ApiError(404, { code: "article_unavailable" });
    if (!storedTexts.has(id)) storedTexts.set(id, text);
  }

  const OUTCOMES = {
    respond: handleWrite,
    dropRequest() {
      throw new NetworkError();
    },
    dropResponse(write) {
      if (!write.text.startsWith("refused")) handleWrite(write);
      throw new NetworkError();
    },
    failWith503() {
      throw new ApiError(503, { code: "service_unavailable" });
    },
  };

  return {
    listTexts: () => [...storedTexts.values()],
    hasRequest: () => request !== undefined,
    sendWrite: (write, signal) =>
      new Promise((resolve, reject) => {
        request = { write, resolve, reject };
        signal.addEventListener("abort", () => reject(new RequestCancelledError()));
      }),
    async settle(outcome) {
      const current = request;
      request = undefined;
      try {
        if (current) current.resolve(OUTCOMES[outcome](current.write));
      } catch (error) {
        current.reject(error);
      }
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function enqueueReply(text) {
  enqueueWrite({ type: "reply", id: text, articleId: "article", insightId: "insight", text });
}

function listQueuedWrites() {
  return useWriteQueueStore.getState().writes;
}

let stopSender;

function startSender(server) {
  stopSender = startWriteSender({ sendWrite: server.sendWrite, onRefused: jest.fn() });
}

/** Kills the app, possibly with a request in flight, and starts it from its storage. */
async function restart(server, outcome) {
  stopSender();
  await server.settle(outcome);
  await useWriteQueueStore.persist.rehydrate();
  startSender(server);
}

beforeEach(async () => {
  await setUpDevice({ user: SAMPLE_USERS.member });
  jest.useFakeTimers();
});

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

it("sends nothing while offline", () => {
  const server = createServer();
  onlineManager.setOnline(false);
  startSender(server);

  enqueueReply("first");

  expect(server.hasRequest()).toBe(false);
});

it("retries a failed write after a backoff", async () => {
  const server = createServer();
  startSender(server);
  enqueueReply("first");

  await server.settle("failWith503");

  expect(server.hasRequest()).toBe(false);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  expect(server.hasRequest()).toBe(true);
});

it("stores every accepted text once and in order, and keeps every refused text", async () => {
  const outcome = fc.constantFrom("respond", "dropRequest", "dropResponse", "failWith503");
  const step = fc.oneof(
    fc.record({ type: fc.constant("enqueue"), kind: fc.constantFrom("accepted", "refused") }),
    fc.record({ type: fc.constant("settle"), outcome }),
    fc.record({ type: fc.constant("restart"), outcome }),
    fc.record({ type: fc.constant("setOnline"), isOnline: fc.boolean() }),
    fc.record({ type: fc.constant("wait") }),
  );

  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: "max" }),
    async (steps) => {
      const server = createServer();
      const texts = { accepted: [], refused: [] };
      useWriteQueueStore.setState({ writes: [] });
      startSender(server);

      for (const [index, { type, kind, outcome, isOnline }] of steps.entries()) {
        if (type === "enqueue") {
          texts[kind].push(`${kind} ${index}`);
          enqueueReply(`${kind} ${index}`);
        }
        if (type === "settle") await server.settle(outcome);
        if (type === "restart") await restart(server, outcome);
        if (type === "setOnline") onlineManager.setOnline(isOnline);
        if (type === "wait") await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
      }
      onlineManager.setOnline(true);
      await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
      while (server.hasRequest()) await server.settle("respond");
      stopSender();

      expect(server.listTexts()).toEqual(texts.accepted);
      expect(listQueuedWrites()).toMatchObject(
        texts.refused.map((text) => ({ text, refusal: { code: "article_unavailable" } })),
      );
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 200 });
});
