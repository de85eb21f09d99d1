import { ApiError, type ErrorBody } from "@/api/errors";
import type { paths } from "@/api/generated/schema";
import type { SocketEvent } from "@/api/socketClient";
import type { Schemas } from "@/api/types";

import type { FakeState } from "./state";

export type Method = "get" | "post" | "put" | "patch" | "delete";

type JsonOf<Message> = Message extends { content: { "application/json": infer Json } }
  ? Json
  : void;
type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonOf<NonNullable<Body>>
  : never;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;
type PathParameters<Operation> = Operation extends { parameters: { path: infer Path } }
  ? Path
  : unknown;

export interface FakeContext<Params = unknown, Body = unknown> {
  params: Params;
  query: URLSearchParams;
  body: Body;
  state: FakeState;
  /** Null for a guest. */
  viewer: Schemas["Me"] | null;
  /** Returns the viewer, or refuses a guest with 401. */
  requireViewer: () => Schemas["Me"];
  /** Sends an event to the sockets that are subscribed to its discussion. */
  emit: (event: SocketEvent) => void;
}

export interface FakeRoute {
  method: Method;
  path: keyof paths;
  handle(context: FakeContext): unknown;
}

/** Declares a handler whose parameters, body and result are typed from server/openapi.json. */
export function defineFakeRoute<RouteMethod extends Method, Path extends keyof paths>(
  method: RouteMethod,
  path: Path,
  handle: (
    context: FakeContext<
      PathParameters<paths[Path][RouteMethod]>,
      RequestBody<paths[Path][RouteMethod]>
    >,
  ) => ResponseBody<paths[Path][RouteMethod]>,
): FakeRoute {
  return { method, path, handle };
}

/** Ends the handler with an error response: `findArticle(id) ?? refuse(404, "not_found")`. */
export function refuse(
  status: number,
  code: ErrorBody["code"],
  details: Partial<ErrorBody> = {},
): never {
  throw new ApiError(status, { code, message: `The fake API refused with ${code}`, ...details });
}
