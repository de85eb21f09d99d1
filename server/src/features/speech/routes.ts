import { z } from "zod";
import type { RateLimit } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { languageSchema } from "../../http/schemas.ts";
import { getUploadPath } from "../../http/body.ts";
import { splitTranscript } from "./splitTranscript.ts";

// Six minutes take about 3 MB as the app's AAC, and 12 MB as 16 kHz WAV.
const MAX_RECORDING_BYTE_COUNT = 16 * 1024 * 1024;
const SPEAK_RATE_LIMIT: RateLimit = { name: "speak", maxCount: 30, windowSeconds: 60 * 60 };

const speakFieldsSchema = z.object({
  language: languageSchema.optional().meta({ description: "Defaults to the member's UI language" }),
});

const transcriptionSchema = z
  .object({
    transcript: z.string(),
    parts: z
      .object({ title: z.string(), teaser: z.string(), body: z.string(), takeaway: z.string() })
      .meta({ description: "Every word of the transcript once; a part can be empty" }),
  })
  .meta({ id: "Transcription" });

export const speechRoutes = [
  defineRoute({
    method: "post",
    path: "/speak",
    summary: "Transcribe a recording and sort it into an article's parts; the audio is not kept",
    access: "author",
    rateLimit: SPEAK_RATE_LIMIT,
    upload: { maxByteCount: MAX_RECORDING_BYTE_COUNT, tooLargeCode: "audio_too_long" },
    body: speakFieldsSchema,
    response: transcriptionSchema,
    async handle({ body, viewer, request, response, services }) {
      // Free the recognizer when the client disconnects.
      const controller = new AbortController();
      response.once("close", () => controller.abort());
      const phrases = await services.speechService.transcribe(
        getUploadPath(request),
        body.language ?? viewer.uiLanguage,
        controller.signal,
      );
      return { transcript: phrases.join(" "), parts: splitTranscript(phrases) };
    },
  }),
];
