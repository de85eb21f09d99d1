import type { NextFunction, Request, Response } from "express";
import { ApiError, ERROR_STATUSES } from "./errors.ts";

/** Express and its body parser report a malformed request as an error with a 4xx `status`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError("payload_too_large", "the request body is too large");
  if (status < 500) return new ApiError("invalid_request", "the request URL or body is malformed");
  return new ApiError("internal_error", "the request failed", {}, { cause: error });
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError("not_found", `no ${request.method} route matches the path`);
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { code, message, details } = toApiError(error);
  const status = ERROR_STATUSES[code];
  // The request's log line includes this error.
  if (status >= 500) response.locals.error = error;
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds));
  response
    .status(status)
    .type("json")
    .json({ code, message, ...details });
}
