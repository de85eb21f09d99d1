import { readdir, readFile, rename, symlink } from "node:fs/promises";
import { execFileSync } from "node:child_process";
import path from "node:path";
import { afterEach, describe, expect, it, vi } from "vitest";
import { createSpeechService, SPEECH_LIMITS } from "../../src/integrations/speech/speechService.ts";
import {
  createSilentAudio,
  createSpeechAudio,
  createToneAudio,
  createUploadFile,
} from "../support/audio.ts";
import { createTemporaryDirectory } from "../support/temporaryDirectory.ts";
import { startWhisperServer } from "../support/whisperServer.ts";

vi.setConfig({ testTimeout: 60_000 });
afterEach(() => vi.unstubAllEnvs());

function transcribe(service, audioPath, { language = "en", signal = undefined } = {}) {
  return service.transcribe(audioPath, language, signal ?? new AbortController().signal);
}

async function createWhisperService({ limits = {}, ...serverOptions } = {}) {
  const server = await startWhisperServer(serverOptions);
  const service = await createSpeechService(server.url, { ...SPEECH_LIMITS, ...limits });
  return { server, service };
}

function withholdResponse() {}

/** Replaces PATH with a directory that holds only `commands`. */
async function restrictPath(commands) {
  const directory = await createTemporaryDirectory();
  for (const command of commands) {
    const commandPath = execFileSync("which", [command], { encoding: "utf8" }).trim();
    await symlink(commandPath, path.join(directory, command));
  }
  vi.stubEnv("PATH", directory);
}

describe("recognizer selection", () => {
  it("offers English and Hebrew with a whisper.cpp server", async () => {
    const { service } = await createWhisperService();
    expect(service.languages).toEqual(["en", "he"]);
  });

  it("offers English with PocketSphinx", async () => {
    expect((await createSpeechService(undefined)).languages).toEqual(["en"]);
  });

  it.each([
    ["PocketSphinx", ["ffmpeg"]],
    ["ffmpeg", ["pocketsphinx_continuous"]],
  ])("offers no language when %s is not installed", async (_name, installedCommands) => {
    await restrictPath(installedCommands);
    expect((await createSpeechService(undefined)).languages).toEqual([]);
  });

  it("rejects a transcription URL when ffmpeg is not installed", async () => {
    await restrictPath([]);
    await expect(createWhisperService()).rejects.toThrow("ffmpeg is not on PATH");
  });

  it("throws speech_unavailable for an unsupported language", async () => {
    const { service } = await createWhisperService();
    const result = transcribe(service, await createToneAudio(), { language: "fr" });
    await expect(result).rejects.toMatchObject({ code: "speech_unavailable" });
  });
});

describe("PocketSphinx", () => {
  it.each(["m4a", "webm", "wav"])("returns one phrase per pause in %s speech", async (format) => {
    const service = await createSpeechService(undefined);
    const phrases = ["people read books in the morning", "we need more time to think"];
    const audioPath = await createSpeechAudio(phrases, { format });

    expect(await transcribe(service, audioPath)).toEqual([
      expect.stringContaining("in the morning"),
      expect.stringContaining("more time"),
    ]);
  });
});

describe("whisper.cpp", () => {
  it("sends the language and response format with every request", async () => {
    const { server, service } = await createWhisperService();
    const audioPath = await createToneAudio();

    await transcribe(service, audioPath, { language: "he" });
    await transcribe(service, audioPath, { language: "en" });

    expect(server.requests).toMatchObject([
      { fields: { language: "he", response_format: "json" } },
      { fields: { language: "en", response_format: "json" } },
    ]);
  });

  it("sends a stereo 44.1 kHz recording as 16 kHz mono WAV", async () => {
    const { server, service } = await createWhisperService();

    await transcribe(service, await createToneAudio({ format: "m4a" }));

    const [{ wav }] = server.requests;
    const header = { channelCount: wav.readUInt16LE(22), sampleRate: wav.readUInt32LE(24) };
    expect(header).toEqual({ channelCount: 1, sampleRate: 16_000 });
  });

  it("accepts the full URL of the inference route", async () => {
    const server = await startWhisperServer({ text: "Hello." });
    const service = await createSpeechService(`${server.url}/inference`);
    expect(await transcribe(service, await createToneAudio())).toEqual(["Hello."]);
  });

  it.each([
    [
      "en",
      " Bees dance. They tell\n each other where.\n",
      ["Bees dance.", "They tell each other where."],
    ],
    ["he", " למה ישנים?\n המוח מסדר\n זיכרונות.\n", ["למה ישנים?", "המוח מסדר זיכרונות."]],
  ])("splits %s text at sentences, not at segment breaks", async (language, text, expected) => {
    const { service } = await createWhisperService({ text });
    expect(await transcribe(service, await createToneAudio(), { language })).toEqual(expected);
  });

  it("throws audio_silent when the text has only non-speech annotations", async () => {
    const { service } = await createWhisperService({ text: " [BLANK_AUDIO]\n [Music]\n" });
    const result = transcribe(service, await createToneAudio());
    await expect(result).rejects.toMatchObject({ code: "audio_silent" });
  });

  it.each([
    [200, '{"error":"failed to process audio"}'],
    [200, '{"text":null}'],
    [500, '{"text":"partial"}'],
    [502, "<h1>Bad Gateway</h1>"],
  ])("throws speech_unavailable for HTTP %i with %s", async (status, body) => {
    const respond = (_request, response) => response.status(status).send(body);
    const { service } = await createWhisperService({ respond });
    const result = transcribe(service, await createToneAudio());
    await expect(result).rejects.toMatchObject({ code: "speech_unavailable" });
  });

  it("throws speech_unavailable when the connection drops", async () => {
    const { service } = await createWhisperService({ respond: ({ socket }) => socket.destroy() });
    const result = transcribe(service, await createToneAudio());
    await expect(result).rejects.toMatchObject({ code: "speech_unavailable" });
  });
});

describe("decoding", () => {
  async function createTruncatedRecording() {
    const recording = await readFile(await createToneAudio({ format: "m4a" }));
    return createUploadFile(recording.subarray(0, 2000));
  }

  async function createPlaylist() {
    const playlistPath = await createUploadFile("ffconcat version 1.0\nfile other.wav\n");
    await rename(await createToneAudio(), path.join(path.dirname(playlistPath), "other.wav"));
    return playlistPath;
  }

  it.each([
    ["audio_invalid", "an empty file", () => createUploadFile("")],
    ["audio_invalid", "a text file", () => createUploadFile("not a recording")],
    ["audio_invalid", "an M4A file without its index", createTruncatedRecording],
    ["audio_invalid", "a playlist that names another file", createPlaylist],
    ["audio_silent", "silence", () => createSilentAudio()],
    [
      "audio_silent",
      "a WAV file with no samples",
      () => createSilentAudio({ seconds: 0, format: "wav" }),
    ],
    ["audio_too_long", "366 seconds", () => createToneAudio({ seconds: 366 })],
  ])("throws %s for %s", async (code, _name, createAudio) => {
    const { service } = await createWhisperService();
    await expect(transcribe(service, await createAudio())).rejects.toMatchObject({ code });
  });

  it("accepts a recording that stops two seconds after the six-minute limit", async () => {
    const { service } = await createWhisperService({ text: "Hello." });
    expect(await transcribe(service, await createToneAudio({ seconds: 362 }))).toEqual(["Hello."]);
  });

  it.each([
    ["success", createToneAudio],
    ["failure", createSilentAudio],
  ])("deletes its temporary files after a %s", async (_name, createAudio) => {
    const { service } = await createWhisperService();
    const audioPath = await createAudio();
    const temporaryRoot = await createTemporaryDirectory();
    vi.stubEnv("TMPDIR", temporaryRoot);

    await Promise.allSettled([transcribe(service, audioPath)]);

    expect(await readdir(temporaryRoot)).toEqual([]);
  });
});

describe("limits", () => {
  it("throws speech_busy above the concurrency limit", async () => {
    const { service } = await createWhisperService({ limits: { maxConcurrency: 1 } });
    const audioPath = await createToneAudio();

    const results = await Promise.allSettled([
      transcribe(service, audioPath),
      transcribe(service, audioPath),
    ]);

    expect(results).toMatchObject([{ status: "fulfilled" }, { reason: { code: "speech_busy" } }]);
  });

  it("accepts a new transcription after an aborted one", async () => {
    const controller = new AbortController();
    const respond = vi
      .fn((_request, response) => response.json({ text: "Hello." }))
      .mockImplementationOnce(() => controller.abort());
    const { service } = await createWhisperService({ respond, limits: { maxConcurrency: 1 } });
    const audioPath = await createToneAudio();
    await expect(transcribe(service, audioPath, { signal: controller.signal })).rejects.toThrow();

    expect(await transcribe(service, audioPath)).toEqual(["Hello."]);
  });

  it("throws speech_unavailable at the timeout", async () => {
    const limits = { timeoutMs: 200 };
    const { service } = await createWhisperService({ respond: withholdResponse, limits });

    await expect(transcribe(service, await createToneAudio())).rejects.toMatchObject({
      code: "speech_unavailable",
      message: "transcription exceeded 200 ms",
    });
  });
});
