import path from "node:path";
import { ApiError } from "../../http/errors.ts";
import { normalizeLine } from "../../text/normalization.ts";
import { probeProgram, withTemporaryDirectory } from "../programs.ts";
import { decodeRecording } from "./decodeRecording.ts";
import { isPocketSphinxInstalled, pocketSphinxRecognizer } from "./pocketSphinxRecognizer.ts";
import type { Recognizer } from "./recognizer.ts";
import { createWhisperRecognizer } from "./whisperRecognizer.ts";

export interface SpeechService {
  /** ISO 639-1 codes that `transcribe` accepts; empty when no recognizer is available. */
  languages: string[];
  /** Returns the recording's phrases in spoken order. The caller deletes `audioPath`. */
  transcribe(audioPath: string, language: string, signal: AbortSignal): Promise<string[]>;
}

interface SpeechLimits {
  /** Transcriptions in progress in one server process. */
  maxConcurrency: number;
  /** Run time of one transcription, decoding included. */
  timeoutMs: number;
}

export const SPEECH_LIMITS: SpeechLimits = { maxConcurrency: 2, timeoutMs: 5 * 60_000 };
const BUSY_RETRY_SECONDS = 30;

/** Uses whisper.cpp when `transcriptionUrl` is set, otherwise PocketSphinx if it is installed. */
export async function createSpeechService(
  transcriptionUrl: string | undefined,
  { maxConcurrency, timeoutMs }: SpeechLimits = SPEECH_LIMITS,
): Promise<SpeechService> {
  const recognizer = await selectRecognizer(transcriptionUrl);
  let activeCount = 0;

  return {
    languages: recognizer?.languages ?? [],
    async transcribe(audioPath, language, signal) {
      if (!recognizer?.languages.includes(language)) {
        throw new ApiError("speech_unavailable", `no recognizer supports language ${language}`);
      }
      if (activeCount >= maxConcurrency) {
        throw new ApiError("speech_busy", `${maxConcurrency} transcriptions are in progress`, {
          retryAfterSeconds: BUSY_RETRY_SECONDS,
        });
      }

      activeCount += 1;
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      try {
        const combinedSignal = AbortSignal.any([signal, timeoutSignal]);
        return await transcribeRecording(recognizer, audioPath, language, combinedSignal);
      } catch (error) {
        if (timeoutSignal.aborted) {
          throw new ApiError("speech_unavailable", `transcription exceeded ${timeoutMs} ms`);
        }
        if (error instanceof ApiError) throw error;
        const reason = error instanceof Error ? error.message : String(error);
        throw new ApiError("speech_unavailable", `transcription failed: ${reason}`);
      } finally {
        activeCount -= 1;
      }
    },
  };
}

async function selectRecognizer(
  transcriptionUrl: string | undefined,
): Promise<Recognizer | undefined> {
  const hasFfmpeg = (await probeProgram("ffmpeg", ["-version"])) !== undefined;
  if (transcriptionUrl) {
    if (!hasFfmpeg) throw new Error("TRANSCRIPTION_URL is set, but ffmpeg is not on PATH");
    return createWhisperRecognizer(transcriptionUrl);
  }
  return hasFfmpeg && (await isPocketSphinxInstalled()) ? pocketSphinxRecognizer : undefined;
}

function transcribeRecording(
  recognizer: Recognizer,
  audioPath: string,
  language: string,
  signal: AbortSignal,
): Promise<string[]> {
  return withTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, "recording.wav");
    await decodeRecording(audioPath, wavPath, signal);
    const rawPhrases = await recognizer.recognizePhrases(wavPath, language, signal);
    const phrases = rawPhrases.map(normalizeLine).filter(Boolean);
    if (phrases.length === 0) throw new ApiError("audio_silent", "audio contains no speech");
    return phrases;
  });
}
