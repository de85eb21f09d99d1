import cors from "cors";
import { Router } from "express";
import type { GoogleIssuer } from "./googleIssuer.ts";

/** What the browser preview needs and a phone does not: CORS, and a stand-in for Google's dialog. */
export function createDevRouter(googleIssuer: GoogleIssuer): Router {
  const router = Router();
  router.use(cors({ exposedHeaders: ["Retry-After"], maxAge: 600 }), (_request, response, next) => {
    response.setHeader("Cross-Origin-Resource-Policy", "cross-origin");
    next();
  });
  router.post("/dev/google-id-token", async (_request, response) => {
    response.json({ idToken: await googleIssuer.signIdToken({}) });
  });
  return router;
}
