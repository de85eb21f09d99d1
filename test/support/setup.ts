import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

// Lists, tabs and animations set state from their own timers, which can fire between two awaits.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = Object.assign(
  (callback: (...args: unknown[]) => void, delayMs?: number, ...args: unknown[]) =>
    startTimer(() => void act(() => void callback(...args)), delayMs),
  startTimer,
);

// Garbage-collection timers would keep the test process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  // The fake API prints each sign-in code.
  jest.spyOn(console, "info").mockImplementation(() => undefined);
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  queryClient.clear();
});
