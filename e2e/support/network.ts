import type { Page, Request, Route, WebSocketRoute } from "@playwright/test";

import { ERROR_STATUSES, type ErrorCode } from "../../server/src/http/errors.ts";

/** A path with an optional method, where `*` matches one segment: "POST /insights/*". */
export type RoutePattern = string;

export interface Interception {
  /** Resolves once a matching request has been intercepted. */
  waitForRequest(): Promise<void>;
  /** Ends the interception and lets held requests reach the server. */
  release(): void;
}

export interface Network {
  /** Fails API requests, closes sockets and reports offline. The page can still be reloaded. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Keeps matching requests pending until `release`. */
  holdRoute(pattern: RoutePattern): Interception;
  /** Answers matching requests with an API error; the server does not receive them. */
  failRoute(pattern: RoutePattern, code?: ErrorCode): Interception;
  /** Lets the server process matching requests, then drops the responses. */
  dropResponses(pattern: RoutePattern): Interception;
  /** Ends every interception. */
  releaseRoutes(): void;
  /** Counts the requests in flight, without the held ones. */
  getPendingRequestCount(): number;
}

type RouteHandler = (route: Route, released: Promise<void>) => Promise<void>;

interface Rule extends Interception {
  pattern: RoutePattern;
  handleRoute(route: Route): Promise<void>;
}

export const OFFLINE_STORAGE_KEY = "asimon.e2e.offline";

function matchesPattern(request: Request, pattern: RoutePattern): boolean {
  const { pathname } = new URL(request.url());
  const subject = pattern.startsWith("/") ? pathname : `${request.method()} ${pathname}`;
  return new RegExp(`^${pattern.replaceAll("*", "[^/]+")}$`).test(subject);
}

function createSignal(): { promise: Promise<void>; resolve: () => void } {
  let resolve = (): void => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Playwright's own offline mode would also block the preview, which a phone has on disk. */
async function installConnectivityOverride(page: Page): Promise<void> {
  await page.addInitScript((storageKey) => {
    Object.defineProperties(navigator, {
      onLine: { get: () => localStorage.getItem(storageKey) !== "true" },
      // Without this API, netinfo listens to the window's online and offline events.
      connection: { value: undefined },
    });
  }, OFFLINE_STORAGE_KEY);
}

async function reportConnectivity(page: Page, isOffline: boolean): Promise<void> {
  await page.evaluate(
    ({ storageKey, isOffline }) => {
      localStorage.setItem(storageKey, String(isOffline));
      window.dispatchEvent(new Event(isOffline ? "offline" : "online"));
    },
    { storageKey: OFFLINE_STORAGE_KEY, isOffline },
  );
}

/** Puts the page's traffic to `apiUrl` under the test's control. */
export async function interceptNetwork(
  page: Page,
  apiUrl: string,
  startsOffline: boolean,
): Promise<Network> {
  const rules = new Set<Rule>();
  const pendingRequests = new Set<Request>();
  const sockets: WebSocketRoute[] = [];
  let isOffline = startsOffline;

  function addRule(pattern: RoutePattern, handler: RouteHandler): Interception {
    const requested = createSignal();
    const released = createSignal();
    const rule: Rule = {
      pattern,
      handleRoute(route) {
        requested.resolve();
        return handler(route, released.promise);
      },
      waitForRequest: () => requested.promise,
      release() {
        rules.delete(rule);
        released.resolve();
      },
    };
    rules.add(rule);
    return rule;
  }

  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));
  // A reload abandons requests without reporting that they failed.
  page.on("framenavigated", () => pendingRequests.clear());
  await installConnectivityOverride(page);

  await page.route(`${apiUrl}/**`, (route) => {
    if (isOffline) {
      return route.abort("internetdisconnected");
    }
    const rule = [...rules].find(({ pattern }) => matchesPattern(route.request(), pattern));
    return rule ? rule.handleRoute(route) : route.continue();
  });

  await page.routeWebSocket(/\/ws\b/, async (socket) => {
    if (isOffline) {
      await socket.close();
    } else {
      sockets.push(socket, socket.connectToServer());
    }
  });

  return {
    async goOffline() {
      isOffline = true;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
      await reportConnectivity(page, true);
    },
    async goOnline() {
      isOffline = false;
      await reportConnectivity(page, false);
    },
    holdRoute: (pattern) =>
      addRule(pattern, async (route, released) => {
        pendingRequests.delete(route.request());
        await released;
        await route.continue();
      }),
    failRoute: (pattern, code = "internal_error") =>
      addRule(pattern, (route) => {
        const json = { code, message: `failure injected into ${pattern}` };
        return route.fulfill({ status: ERROR_STATUSES[code], json });
      }),
    dropResponses: (pattern) =>
      addRule(pattern, async (route) => {
        await route.fetch();
        await route.abort("connectionreset");
      }),
    releaseRoutes: () => rules.forEach((rule) => rule.release()),
    getPendingRequestCount: () => pendingRequests.size,
  };
}
