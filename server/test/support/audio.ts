import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { createTemporaryDirectory } from "./temporaryDirectory.ts";

// Each function returns the path of a file that is deleted when the current test finishes.

// Flite adds about 0.2 seconds of silence of its own between phrases.
const PAUSE_SECONDS = 0.3;

const ENCODER_ARGUMENTS = {
  m4a: ["-c:a", "aac", "-ar", "44100", "-ac", "2", "-f", "ipod"],
  // A browser's MediaRecorder writes a live stream, which has no duration field.
  webm: ["-c:a", "libopus", "-f", "webm", "-live", "1"],
  wav: ["-f", "wav"],
};

// Like a multipart upload, the file has no extension.
async function createAudioPath() {
  return path.join(await createTemporaryDirectory(), "upload");
}

async function renderAudio(filterGraph, format) {
  const audioPath = await createAudioPath();
  const args = ["-filter_complex", filterGraph, ...ENCODER_ARGUMENTS[format], audioPath];
  await promisify(execFile)("ffmpeg", ["-nostdin", "-v", "error", ...args]);
  return audioPath;
}

/** Speaks English `phrases` (letters and spaces only) with ffmpeg's Flite voice, with pauses. */
export function createSpeechAudio(phrases, { format = "m4a" } = {}) {
  const sources = phrases.map(
    (phrase, index) =>
      `flite=text='${phrase}':voice=slt,apad=pad_dur=${PAUSE_SECONDS}[phrase${index}];`,
  );
  const labels = phrases.map((_phrase, index) => `[phrase${index}]`);
  const concatenation = `concat=n=${phrases.length}:v=0:a=1`;
  return renderAudio([...sources, ...labels, concatenation].join(""), format);
}

export function createToneAudio({ seconds = 1, format = "wav" } = {}) {
  return renderAudio(`sine=sample_rate=8000:duration=${seconds}`, format);
}

export function createSilentAudio({ seconds = 1, format = "m4a" } = {}) {
  return renderAudio(`anullsrc=duration=${seconds}`, format);
}

export async function createUploadFile(content) {
  const audioPath = await createAudioPath();
  await writeFile(audioPath, content);
  return audioPath;
}
