import { focusManager, onlineManager } from "@tanstack/react-query";

import { getBackoffDelayMs, signOut, socketClient } from "@/api";
import { IDLE_TIMEOUT_MS } from "@/api/socketClient";
import { useSessionStore } from "@/stores/sessionStore";
import { SAMPLE_USERS, setUpDevice } from "@test/support";

let socket;
let cleanups;

async function subscribe(discussionId = "a") {
  const onEvent = jest.fn();
  const onSubscribed = jest.fn();
  const unsubscribe = socketClient.subscribe(discussionId, { onSubscribed });
  cleanups.push(unsubscribe, socketClient.addEventListener(onEvent));
  await jest.advanceTimersByTimeAsync(0);
  return { onEvent, onSubscribed, unsubscribe };
}

beforeEach(async () => {
  socket = (await setUpDevice({ user: SAMPLE_USERS.member })).backend.socket;
  focusManager.setFocused(true);
  jest.useFakeTimers();
  cleanups = [socketClient.start()];
});

afterEach(() => {
  cleanups.forEach((cleanup) => cleanup());
  jest.useRealTimers();
});

it("delivers the events of a subscribed discussion", async () => {
  const { onEvent } = await subscribe("a");
  const event = { type: "reply.posted", discussionId: "a" };

  socket.emit(event);

  expect(onEvent).toHaveBeenCalledWith(event);
});

it("delivers nothing after unsubscribing", async () => {
  const { onEvent, unsubscribe } = await subscribe("a");

  unsubscribe();
  socket.emit({ type: "reply.posted", discussionId: "a" });

  expect(onEvent).not.toHaveBeenCalled();
});

it("delivers the status of the member's own item without a subscription", () => {
  const listener = jest.fn();
  cleanups.push(socketClient.addEventListener(listener));
  const event = { type: "item.status", discussionId: "a", status: "flagged" };

  socket.emit(event);

  expect(listener).toHaveBeenCalledWith(event);
});

it("drops a connection that misses its heartbeats", async () => {
  await subscribe();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(socket.connectionCount).toBe(0);
});

it("expires the session when the server closes with 4401", () => {
  socket.dropConnections(4401);

  expect(useSessionStore.getState().user).toBeNull();
});

it("reports a dropped connection", async () => {
  await subscribe();

  socket.dropConnections();

  expect(socketClient.statusStore.getState()).toBe("disconnected");
});

it("subscribes again after a dropped connection", async () => {
  const { onSubscribed } = await subscribe();

  socket.dropConnections();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onSubscribed).toHaveBeenCalledTimes(2);
});

it.each([
  ["in the background", (isActive) => focusManager.setFocused(isActive)],
  ["offline", (isActive) => onlineManager.setOnline(isActive)],
])("disconnects while %s, and then reconnects", async (_condition, setActive) => {
  await subscribe();

  setActive(false);
  const inactiveConnectionCount = socket.connectionCount;
  setActive(true);

  expect([inactiveConnectionCount, socket.connectionCount]).toEqual([0, 1]);
});

it("disconnects on sign-out", async () => {
  await subscribe();

  await signOut();

  expect(socket.connectionCount).toBe(0);
});

it("doubles the retry delay up to 30 seconds, with jitter", () => {
  const random = jest.spyOn(Math, "random").mockReturnValue(0.5);

  const delaysMs = [0, 1, 2, 20].map(getBackoffDelayMs);
  random.mockRestore();

  expect(delaysMs).toEqual([750, 1500, 3000, 22_500]);
});
