import { ApiError, type ErrorBody } from "@/api/errors";
import type { paths } from "@/api/generated/schema";
import type { SocketEvent } from "@/api/socketClient";
import type { Schemas } from "@/api/types";

import { getSessions } from "./fake/auth";
import { refuse, type FakeRoute, type Method } from "./fake/route";
import { FAKE_ROUTES } from "./fake/routes";
import type { FakeState } from "./fake/state";
import { getUsers } from "./fake/users";

export type RouteName = `${Uppercase<Method>} ${keyof paths}`;

export type Fault =
  /** The request is handled at once; its response waits for `until`. */
  | { type: "delay"; until: Promise<unknown> }
  /** The request never arrives. */
  | { type: "fail" }
  /** The request is handled, but its response is lost. */
  | { type: "dropResponse" }
  | { type: "refuse"; status: number; code: ErrorBody["code"]; details?: Partial<ErrorBody> };

export interface ReceivedRequest {
  route: string;
  url: string;
  body: unknown;
  viewerId: string | undefined;
}

/** Returns the path parameters, or undefined when `pathname` does not match `route`. */
function matchPath(route: FakeRoute, pathname: string): Record<string, string> | undefined {
  const pattern = new RegExp(`^${route.path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
  const match = pattern.exec(pathname);
  return match ? { ...match.groups } : undefined;
}

function createResponse(status: number, body: unknown): Response {
  return body === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(body), { status });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectRequest = (): void => reject(new Error("The request was aborted"));
    if (signal.aborted) {
      rejectRequest();
    }
    signal.addEventListener("abort", rejectRequest);
  });
}

/** The server's routes over in-memory state. It does no validation, ranking or moderation. */
export class FakeApi {
  private readonly faults = new Map<string, Fault>();
  private readonly requests: ReceivedRequest[] = [];

  constructor(
    readonly state: FakeState,
    private readonly emit: (event: SocketEvent) => void,
  ) {}

  /** Applies `fault` to every request to `route` until `clearFault` is called. */
  setFault(route: RouteName, fault: Fault): void {
    this.faults.set(route, fault);
  }

  clearFault(route: RouteName): void {
    this.faults.delete(route);
  }

  getRequests(route: RouteName): ReceivedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const { pathname } = new URL(request.url);
    const route = FAKE_ROUTES.find(
      (candidate) =>
        candidate.method === request.method.toLowerCase() && matchPath(candidate, pathname),
    );
    if (!route) {
      const message = `The fake API has no route for ${request.method} ${pathname}`;
      return createResponse(404, { code: "not_found", message });
    }
    const fault = this.faults.get(`${request.method} ${route.path}`);
    if (fault?.type === "fail") {
      throw new TypeError("Network request failed");
    }
    const response = await this.handleRequest(route, request, fault);
    if (fault?.type === "dropResponse") {
      throw new TypeError("Network request failed");
    }
    if (fault?.type === "delay") {
      await Promise.race([fault.until, rejectOnAbort(request.signal)]);
    }
    return response;
  };

  private findViewer(request: Request): Schemas["Me"] | null {
    const token = request.headers.get("Authorization")?.replace("Bearer ", "");
    const session = getSessions(this.state).find((candidate) => candidate.token === token);
    return getUsers(this.state).find((user) => user.id === session?.userId) ?? null;
  }

  private async handleRequest(
    route: FakeRoute,
    request: Request,
    fault?: Fault,
  ): Promise<Response> {
    const url = new URL(request.url);
    const text = await request.text();
    const body: unknown = text ? JSON.parse(text) : undefined;
    const viewer = this.findViewer(request);
    const requireViewer = (): Schemas["Me"] => viewer ?? refuse(401, "authentication_required");
    this.requests.push({
      route: `${request.method} ${route.path}`,
      url: request.url,
      body,
      viewerId: viewer?.id,
    });
    try {
      if (fault?.type === "refuse") {
        refuse(fault.status, fault.code, fault.details);
      }
      if (request.headers.has("Authorization")) {
        requireViewer();
      }
      const { state, emit } = this;
      const params = matchPath(route, url.pathname);
      const context = { params, query: url.searchParams, body, state, viewer, requireViewer, emit };
      return createResponse(200, route.handle(context));
    } catch (error) {
      if (error instanceof ApiError) {
        return createResponse(error.status, error.body);
      }
      throw error;
    }
  }
}
