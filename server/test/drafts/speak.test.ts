import { existsSync } from "node:fs";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createSpeechService } from "../../src/integrations/speech/speechService.ts";
import { createSilentAudio, createSpeechAudio, createToneAudio } from "../support/audio.ts";
import { createTestUser } from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";
import { startWhisperServer } from "../support/whisperServer.ts";

const server = await useTestServer();
const pocketSphinxService = await createSpeechService(undefined);

function postRecording(user, file, language = "en") {
  return user.post("/speak").field("language", language).attach("file", file, "recording.m4a");
}

describe("POST /speak", () => {
  beforeEach(() => {
    server.services.speechService = pocketSphinxService;
  });

  it("transcribes real audio with PocketSphinx and sorts every word into a part", async () => {
    const audioPath = await createSpeechAudio([
      "people read books",
      "the children play in the garden",
      "we walk to the river every morning",
      "water is very important for life",
    ]);

    const { body } = await postRecording(await createTestUser(server), audioPath);

    expect(body.parts.title).toContain("books");
    expect(body.parts.takeaway).toContain("important");
    expect(Object.values(body.parts).join(" ").split(/\s+/)).toEqual(body.transcript.split(" "));
  }, 60_000);

  it("transcribes Hebrew through a whisper.cpp server", async () => {
    const whisperServer = await startWhisperServer({ text: "הליכה קצרה אחרי הארוחה." });
    server.services.speechService = await createSpeechService(whisperServer.url);

    const { body } = await postRecording(
      await createTestUser(server),
      await createToneAudio(),
      "he",
    );

    expect(body.parts.body).toBe("הליכה קצרה אחרי הארוחה.");
  });

  it.each([
    ["silent audio", createSilentAudio, "audio_silent"],
    ["a file that is not audio", () => Buffer.from("Shopping list"), "audio_invalid"],
    ["a file over 16 MB", () => Buffer.alloc(16 * 1024 * 1024 + 1), "audio_too_long"],
  ])("refuses %s", async (_name, createFile, code) => {
    const { body } = await postRecording(await createTestUser(server), await createFile());

    expect(body.code).toBe(code);
  });

  it("refuses a language that the recognizer lacks", async () => {
    const { body } = await postRecording(
      await createTestUser(server),
      await createToneAudio(),
      "he",
    );

    expect(body.code).toBe("speech_unavailable");
  });

  it("aborts the transcription and deletes the audio when the client disconnects", async () => {
    const transcribe = vi.fn(
      (_audioPath, _language, signal) =>
        new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
    );
    server.services.speechService = { languages: ["en"], transcribe };
    const request = postRecording(await createTestUser(server), Buffer.from("audio"));
    const outcome = request.catch((error) => error.code);
    await vi.waitUntil(() => transcribe.mock.calls.length > 0, 10_000);

    request.abort();

    expect(await outcome).toBe("ABORTED");
    await expect.poll(() => existsSync(transcribe.mock.calls[0][0])).toBe(false);
  });
});
