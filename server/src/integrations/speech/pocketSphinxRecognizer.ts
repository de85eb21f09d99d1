import { devNull } from "node:os";
import { probeProgram, runProgram } from "../programs.ts";
import type { Recognizer } from "./recognizer.ts";

const COMMAND = "pocketsphinx_continuous";

function buildArguments(audioPath: string): string[] {
  return ["-infile", audioPath, "-logfn", devNull];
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
