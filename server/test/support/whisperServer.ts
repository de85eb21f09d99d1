import express from "express";
import multer from "multer";
import { onTestFinished } from "vitest";
import { startLoopbackServer } from "../../dev/loopbackServer.ts";

/**
 * Starts a server with whisper.cpp's HTTP contract for the duration of the current test.
 * `respond(request, response)` replaces the default reply of `{ text }`.
 */
export async function startWhisperServer({ text = " Hello there.\n", respond = undefined } = {}) {
  const requests = [];
  const app = express().post("/inference", multer().single("file"), (request, response) => {
    requests.push({ fields: { ...request.body }, wav: request.file?.buffer });
    if (respond) respond(request, response);
    else if (request.file?.buffer.toString("latin1", 8, 12) === "WAVE") response.json({ text });
    else response.json({ error: "failed to read WAV file" });
  });
  const server = await startLoopbackServer(app);
  onTestFinished(server.close);
  return { ...server, requests };
}
