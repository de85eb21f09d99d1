import { randomUUID } from "node:crypto";
import type { NextFunction, Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";

/**
 * Logs one line per request, with an id that the client receives in X-Request-Id. The line names
 * the route's pattern and never the URL, headers or address, which can identify a reader.
 */
export function createRequestLogging(logger: Logger): RequestHandler {
  return (request: Request, response: Response, next: NextFunction): void => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader("X-Request-Id", requestId);
    response.on("close", () => {
      const line = {
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        err: response.locals.error,
      };
      logger[line.err ? "error" : "info"](line, "request");
    });
    next();
  };
}
