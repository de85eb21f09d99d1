import express from "express";
import { startLoopbackServer, type LoopbackServer } from "./loopbackServer.ts";

/** Serves a single-page application: unknown paths get index.html, so deep links work. */
export function startStaticServer(directory: string): Promise<LoopbackServer> {
  const app = express();
  app.use(express.static(directory));
  app.use((_request, response) => response.sendFile("index.html", { root: directory }));
  return startLoopbackServer(app);
}
