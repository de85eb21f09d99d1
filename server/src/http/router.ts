import { Router, type Request, type Response } from "express";
import type { z } from "zod";
import type { Services } from "../services.ts";
import { authenticateRequest } from "./authentication.ts";
import { ApiError } from "./errors.ts";
import { consumeRateLimit, DEFAULT_RATE_LIMIT, getClientAddress } from "./rateLimits.ts";
import type { Route } from "./route.ts";
import { receiveJson, receiveUpload, removeUpload } from "./body.ts";

function parseInput(schema: z.ZodType | undefined, input: unknown, inputName: string): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue?.path.join(".") || inputName;
  throw new ApiError("invalid_request", `${field}: ${issue?.message}`, { field });
}

async function handleRequest(
  route: Route,
  services: Services,
  request: Request,
  response: Response,
): Promise<void> {
  const viewer = await authenticateRequest(services, request, route.access);
  const rateLimit = route.rateLimit ?? (route.method === "get" ? null : DEFAULT_RATE_LIMIT);
  if (rateLimit)
    await consumeRateLimit(services, rateLimit, viewer?.id ?? getClientAddress(request));

  let result: unknown;
  try {
    if (route.upload) await receiveUpload(request, response, route.upload);
    else if (route.body) await receiveJson(request, response);
    result = await route.handle({
      params: parseInput(route.params, request.params, "params"),
      query: parseInput(route.query, request.query, "query"),
      body: parseInput(route.body, request.body ?? {}, "body"),
      viewer,
      services,
      request,
      response,
    });
  } finally {
    await removeUpload(request);
  }

  if (route.contentType) return;
  if (route.response) response.json(result);
  else response.status(204).end();
}

export function createRouter(routes: Route[], services: Services): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ":$1");
    router[route.method](expressPath, (request, response) =>
      handleRequest(route, services, request, response),
    );
  }
  return router;
}
