import type { Request, Response } from "express";
import type { z } from "zod";
import type { Services } from "../services.ts";
import type { Access, Viewer } from "./authentication.ts";
import type { RateLimit } from "./rateLimits.ts";
import type { UploadLimit } from "./body.ts";

interface RouteContext<Params, Query, Body, RouteViewer> {
  params: Params;
  query: Query;
  body: Body;
  viewer: RouteViewer;
  services: Services;
  request: Request;
  response: Response;
}

interface RouteDefinition<Params, Query, Body, Result, RouteAccess extends Access> {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI form: `/articles/{id}`. */
  path: string;
  summary: string;
  access: RouteAccess;
  /**
   * Counted per member, and per address for guests. Every method but GET has DEFAULT_RATE_LIMIT
   * unless it names another.
   */
  rateLimit?: RateLimit;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Takes multipart data: a `file` part, read with getUploadPath, and the fields of `body`. */
  upload?: UploadLimit;
  /** The 200 response. A route with neither `response` nor `contentType` answers 204. */
  response?: z.ZodType<Result>;
  /** Set when `handle` writes the response itself. */
  contentType?: string;
  handle(
    context: RouteContext<
      Params,
      Query,
      Body,
      RouteAccess extends "public" ? Viewer | null : Viewer
    >,
  ): Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<unknown, unknown, unknown, unknown, Access>;

/** One definition yields a route's validation, its handler's types and its OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = void,
>(definition: RouteDefinition<Params, Query, Body, Result, RouteAccess>): Route {
  return definition as Route;
}
