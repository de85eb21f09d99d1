import { openAsBlob } from "node:fs";
import { z } from "zod";
import { normalizeLine } from "../../text/normalization.ts";
import type { Recognizer } from "./recognizer.ts";

// Some versions report errors as HTTP 200 with `{ error }`, so the status alone is not enough.
const inferenceSchema = z.object({ text: z.string() });

// Whisper describes non-speech audio in square brackets, such as [BLANK_AUDIO] or [Music].
const NON_SPEECH_ANNOTATION = /\[[^[\]]*\]/g;

/** `transcriptionUrl` is a whisper.cpp server's origin, or the full URL of its inference route. */
export function createWhisperRecognizer(transcriptionUrl: string): Recognizer {
  const inferenceUrl = new URL(transcriptionUrl);
  if (inferenceUrl.pathname === "/") inferenceUrl.pathname = "/inference";

  return {
    languages: ["en", "he"],
    async recognizePhrases(wavPath, language, signal) {
      const form = new FormData();
      form.set("file", await openAsBlob(wavPath, { type: "audio/wav" }), "recording.wav");
      // Some versions keep the previous request's language when the field is absent.
      form.set("language", language);
      form.set("response_format", "json");
      // Each segment ends with a line break, which could otherwise fall inside a word.
      form.set("split_on_word", "true");

      const response = await fetch(inferenceUrl, { method: "POST", body: form, signal });
      const inference = inferenceSchema.safeParse(await response.json().catch(() => undefined));
      if (!response.ok || !inference.success) {
        throw new Error(`whisper.cpp returned HTTP ${response.status} without a transcript`);
      }
      return splitSentences(inference.data.text.replace(NON_SPEECH_ANNOTATION, " "), language);
    },
  };
}

function splitSentences(text: string, language: string): string[] {
  const segmenter = new Intl.Segmenter(language, { granularity: "sentence" });
  return Array.from(segmenter.segment(normalizeLine(text)), ({ segment }) => segment);
}
