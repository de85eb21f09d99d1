import { createFakeBackend, type FakeBackend } from "../fakeBackend";

const STATE_KEY = "asimon.dev.fakeState";

/**
 * Creates a fake backend that survives reloads and follows the browser's offline mode. It is
 * `fakeBackend` in the browser's console, for setting faults and emitting events.
 */
export function createPreviewBackend(): FakeBackend {
  const fakeBackend = createFakeBackend(JSON.parse(sessionStorage.getItem(STATE_KEY) ?? "{}"));
  addEventListener("pagehide", () =>
    sessionStorage.setItem(STATE_KEY, JSON.stringify(fakeBackend.state)),
  );
  addEventListener("online", () => fakeBackend.setOnline(true));
  addEventListener("offline", () => fakeBackend.setOnline(false));
  Object.assign(globalThis, { fakeBackend });
  return fakeBackend;
}
