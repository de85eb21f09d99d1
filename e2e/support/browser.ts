import { existsSync } from "node:fs";
import path from "node:path";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const CHROMIUM_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  // A synthetic microphone. Recording still needs the "microphone" permission.
  "--use-fake-device-for-media-stream",
];

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error("chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable");
  }
  return executablePath;
}
