import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import type { Route } from "./route.ts";
import { errorSchema } from "./schemas.ts";

const binarySchema = z.string().meta({ format: "binary" });

function describeBody({ body, upload }: Route): NonNullable<RouteConfig["request"]>["body"] {
  if (upload) {
    const fileSchema = z.object({
      file: binarySchema.meta({ "x-max-bytes": upload.maxByteCount }),
    });
    const schema = body ? z.intersection(fileSchema, body) : fileSchema;
    return { required: true, content: { "multipart/form-data": { schema } } };
  }
  return body && { required: true, content: { "application/json": { schema: body } } };
}

function describeSuccess({ response, contentType }: Route): RouteConfig["responses"] {
  if (!response && !contentType) return { 204: { description: "Done" } };
  const content = { [contentType ?? "application/json"]: { schema: response ?? z.string() } };
  return { 200: { description: "OK", content } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: route.access === "public" ? [{}, { bearer: [] }] : [{ bearer: [] }],
    "x-access": route.access,
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: {
      ...describeSuccess(route),
      default: { description: "Error", content: { "application/json": { schema: errorSchema } } },
    },
  };
}

/** `socketSchemas` describe the frames of /ws, which OpenAPI has no operation for. */
export function createOpenApiDocument(routes: Route[], socketSchemas: z.ZodType[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "bearer",
      component: { type: "http", scheme: "bearer" },
    },
    ...socketSchemas,
    ...routes.map((route) => ({ type: "route" as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: "3.1.0",
    info: {
      title: "Asimon API",
      version: "1",
      description:
        "Guests send a random UUID in X-Device-Id. /ws takes ClientFrame and sends ServerFrame.",
    },
  });
}
