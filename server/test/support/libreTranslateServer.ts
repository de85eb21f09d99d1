import express from "express";
import { onTestFinished } from "vitest";
import { startLoopbackServer } from "../../dev/loopbackServer.ts";

const LANGUAGE_CODES = ["en", "fr", "he"];

/**
 * Starts a server with LibreTranslate's HTTP contract for the duration of the current test. It
 * translates between English, French and Hebrew by prefixing each text with `[target] `.
 * `respond(request, response)` replaces the reply of POST /translate.
 */
export async function startLibreTranslateServer({ respond = sendTranslations } = {}) {
  const requests = [];
  const app = express()
    .get("/languages", (_request, response) => {
      response.json(LANGUAGE_CODES.map((code) => ({ code, targets: LANGUAGE_CODES })));
    })
    .post("/translate", express.json(), (request, response) => {
      requests.push(request.body);
      respond(request, response);
    });
  const server = await startLoopbackServer(app);
  onTestFinished(server.close);
  return { ...server, requests };
}

function sendTranslations(request, response) {
  const { q, source, target } = request.body;
  const unsupportedCode = [source, target].find((code) => !LANGUAGE_CODES.includes(code));
  if (unsupportedCode) response.status(400).json({ error: `${unsupportedCode} is not supported` });
  else response.json({ translatedText: q.map((text) => `[${target}] ${text}`) });
}
