import { stat } from "node:fs/promises";
import { ApiError } from "../../http/errors.ts";
import { ProgramError, runProgram } from "../programs.ts";

const MAX_RECORDING_SECONDS = 6 * 60;
// A phone stops recording slightly after its timer fires, and AAC pads the last frame.
const DURATION_TOLERANCE_SECONDS = 5;
const ACCEPTED_SECONDS = MAX_RECORDING_SECONDS + DURATION_TOLERANCE_SECONDS;
const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const SILENCE_PEAK_DB = -50;

/**
 * Decodes the upload at `inputPath` to a 16 kHz mono WAV file at `wavPath`.
 * Throws audio_invalid, audio_too_long or audio_silent.
 */
export async function decodeRecording(
  inputPath: string,
  wavPath: string,
  signal: AbortSignal,
): Promise<void> {
  const ffmpegLog = await convertToWav(inputPath, wavPath, signal);

  // Measure the decoded samples: a container's duration field can be absent or false.
  const { size } = await stat(wavPath);
  const durationSeconds = (size - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE / SAMPLE_RATE;
  if (durationSeconds > ACCEPTED_SECONDS) {
    throw new ApiError("audio_too_long", `audio must be at most ${MAX_RECORDING_SECONDS} seconds`);
  }
  if (parsePeakDb(ffmpegLog) < SILENCE_PEAK_DB) {
    throw new ApiError("audio_silent", `audio peak level is below ${SILENCE_PEAK_DB} dBFS`);
  }
}

/** Returns ffmpeg's log, which includes the report of the volumedetect filter. */
async function convertToWav(
  inputPath: string,
  wavPath: string,
  signal: AbortSignal,
): Promise<string> {
  const args = [
    ["-nostdin", "-hide_banner", "-nostats"],
    // Playlist demuxers (hls, concat, dash) would open the files and URLs that an upload names.
    ["-format_whitelist", "mov,matroska,wav"],
    ["-protocol_whitelist", "file"],
    ["-i", `file:${inputPath}`],
    ["-map", "0:a:0"],
    // Renumber timestamps by sample count, so that -t bounds the output size for any input.
    ["-af", "asetpts=N/SR/TB,volumedetect"],
    ["-t", String(ACCEPTED_SECONDS + 1)],
    ["-ac", "1", "-ar", String(SAMPLE_RATE), "-c:a", "pcm_s16le"],
    // PocketSphinx reads a fixed 44-byte header, so the file must have no metadata chunk.
    ["-map_metadata", "-1", "-bitexact"],
    ["-f", "wav", wavPath],
  ].flat();
  try {
    const { stderr } = await runProgram("ffmpeg", args, signal);
    return stderr;
  } catch (error) {
    const hasExitStatus = error instanceof ProgramError && typeof error.code === "number";
    if (!hasExitStatus) throw error;
    throw new ApiError("audio_invalid", "audio must be a decodable M4A, WebM or WAV file");
  }
}

/** volumedetect reports no peak when the input has no samples. */
function parsePeakDb(ffmpegLog: string): number {
  const match = /^\[Parsed_volumedetect.*\] max_volume: (\S+) dB/m.exec(ffmpegLog);
  return match ? Number(match[1]) : -Infinity;
}
