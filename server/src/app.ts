import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { handleError, handleUnknownRoute } from "./http/errorHandler.ts";
import { createRequestLogging } from "./http/requestLogging.ts";
import { createRouter } from "./http/router.ts";
import { routes } from "./routes.ts";
import type { Services } from "./services.ts";

/** `middleware` runs before the routes; the dev entry passes the preview's CORS permission. */
export function createApp(services: Services, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set("trust proxy", services.config.TRUSTED_PROXY_COUNT);
  // Responses depend on the viewer and are not cached, unless a route sets its own Cache-Control.
  app.set("etag", false);
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  app.use(createRequestLogging(services.logger), helmet(), ...middleware);
  app.use(createRouter(routes, services));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
