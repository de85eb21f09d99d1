import { z } from "zod";
import type { TranslationEngine } from "./translationEngine.ts";

const LANGUAGES_TIMEOUT_MS = 10_000;

const languagesSchema = z.array(z.object({ code: z.string(), targets: z.array(z.string()) }));
const translationSchema = z.object({ translatedText: z.array(z.string()) });

/** `translationUrl` is the base URL of a server that implements the LibreTranslate protocol. */
export function createLibreTranslateEngine(translationUrl: string): TranslationEngine {
  const baseUrl = translationUrl.replace(/\/$/, "");

  // Errors omit the response body, which can quote the submitted text.
  async function requestJson<Body>(
    route: string,
    schema: z.ZodType<Body>,
    options: RequestInit,
  ): Promise<Body> {
    const response = await fetch(`${baseUrl}${route}`, options);
    const body = schema.safeParse(await response.json().catch(() => undefined));
    if (!response.ok) throw new Error(`LibreTranslate ${route} returned HTTP ${response.status}`);
    if (!body.success) throw new Error(`LibreTranslate ${route} returned an invalid body`);
    return body.data;
  }

  return {
    async getLanguagePairs() {
      const signal = AbortSignal.timeout(LANGUAGES_TIMEOUT_MS);
      const languages = await requestJson("/languages", languagesSchema, { signal });
      return languages
        .flatMap(({ code, targets }) => targets.map((target) => ({ source: code, target })))
        .filter(({ source, target }) => source !== target);
    },
    async translateParagraphs(paragraphs, { source, target }, signal) {
      const { translatedText } = await requestJson("/translate", translationSchema, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ q: paragraphs, source, target, format: "text" }),
        signal,
      });
      return translatedText;
    },
  };
}
