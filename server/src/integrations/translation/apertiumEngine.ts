import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { probeProgram, runProgram, withTemporaryDirectory } from "../programs.ts";
import type { TranslationEngine } from "./translationEngine.ts";

const TARGET_LANGUAGE = "en";
// Apertium reads this noncharacter as the end of input and exits 0 with truncated output.
const END_OF_INPUT = "\uFFFF";

interface ModeChain {
  source: string;
  /** Apertium modes that lead from `source` to English, in order of application. */
  modes: string[];
}

// In order of preference. Apertium has no French-English mode, so French needs a pivot language.
const MODE_CHAINS: ModeChain[] = [
  { source: "fr", modes: ["fra-cat", "cat-eng"] },
  { source: "fr", modes: ["fr-es", "spa-eng"] },
  { source: "ca", modes: ["cat-eng"] },
  { source: "es", modes: ["spa-eng"] },
];

/** Lists modes on every call, so that a newly installed package needs no server restart. */
async function listInstalledChains(): Promise<ModeChain[]> {
  const modeList = await probeProgram("apertium", ["-l"]);
  const installedModes = new Set(modeList?.split(/\s+/));
  return MODE_CHAINS.filter(({ modes }) => modes.every((mode) => installedModes.has(mode)));
}

/** Uses files because, with Node's socket as stdin, Apertium exits 0 with empty output. */
function applyModes(text: string, modes: string[], signal: AbortSignal): Promise<string> {
  return withTemporaryDirectory(async (directory) => {
    let inputPath = path.join(directory, "source.txt");
    await writeFile(inputPath, text.replaceAll(END_OF_INPUT, ""));
    for (const mode of modes) {
      const outputPath = path.join(directory, `${mode}.txt`);
      // The txt format escapes reserved characters; -u omits the markers on unknown words.
      await runProgram("apertium", ["-f", "txt", "-u", mode, inputPath, outputPath], signal);
      inputPath = outputPath;
    }
    return readFile(inputPath, "utf8");
  });
}

export const apertiumEngine: TranslationEngine = {
  async getLanguagePairs() {
    const sources = new Set((await listInstalledChains()).map(({ source }) => source));
    return Array.from(sources, (source) => ({ source, target: TARGET_LANGUAGE }));
  },
  async translateParagraphs(paragraphs, { source, target }, signal) {
    const chain = (await listInstalledChains()).find((candidate) => candidate.source === source);
    if (!chain || target !== TARGET_LANGUAGE) {
      throw new Error(`Apertium has no installed modes from ${source} to ${target}`);
    }
    // A blank line is a sentence boundary, so no word moves from one paragraph to another.
    const output = await applyModes(`${paragraphs.join("\n\n")}\n`, chain.modes, signal);
    return output.split("\n\n");
  },
};
