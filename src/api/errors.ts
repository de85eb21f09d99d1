import type { Schemas } from "./types";

export type ErrorBody = Schemas["Error"];
export type ErrorCode = ErrorBody["code"];

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** No complete response arrived, so the server may or may not have handled the request. */
export class NetworkError extends Error {}

/** The caller aborted the request, or its account left the device before the response arrived. */
export class RequestCancelledError extends Error {}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

export function createApiError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    return new ApiError(status, body);
  }
  // A reverse proxy answers with its own body.
  const code = status === 413 ? "payload_too_large" : "service_unavailable";
  return new ApiError(status, { code, message: `Received status ${status} with no error code` });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.status >= 500) ||
    hasErrorCode(error, "rate_limited", "service_unavailable")
  );
}
