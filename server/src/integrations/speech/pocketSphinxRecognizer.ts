import { devNull } from "node:os";
import { probeProgram, runProgram } from "../programs.ts";
import type { Recognizer } from "./recognizer.ts";

const COMMAND = "pocketsphinx_continuous";
// In 10 ms frames. The default of 50 merges the sentences of a fluent speaker into one phrase.
const MIN_PAUSE_FRAME_COUNT = 30;

function buildArguments(audioPath: string): string[] {
  return [
    "-infile",
    audioPath,
    "-vad_postspeech",
    String(MIN_PAUSE_FRAME_COUNT),
    "-logfn",
    devNull,
  ];
}

/** Decodes an empty input, which fails unless both the program and its model are installed. */
export async function isPocketSphinxInstalled(): Promise<boolean> {
  return (await probeProgram(COMMAND, buildArguments(devNull))) !== undefined;
}

export const pocketSphinxRecognizer: Recognizer = {
  languages: ["en"],
  async recognizePhrases(wavPath, _language, signal) {
    const { stdout } = await runProgram(COMMAND, buildArguments(wavPath), signal);
    // The output has no punctuation; each pause in the speech ends a line.
    return stdout.split("\n");
  },
};
