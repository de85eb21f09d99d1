import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, statSync, utimesSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const SOURCE_DIRECTORIES = ["src", "dev", "assets"];
const SOURCE_FILES = ["app.json", "babel.config.js", "package-lock.json"];

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
const INDEX_PATH = path.join(PREVIEW_DIRECTORY, "index.html");

function listSourcePaths(): string[] {
  const nestedPaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: "utf8" }).map(
      (entry) => path.join(directory, entry),
    ),
  );
  return [...SOURCE_FILES, ...nestedPaths]
    .filter((sourcePath) => !/^dev.(dist|\.expo)\b|\.test\.tsx?$/.test(sourcePath))
    .map((sourcePath) => path.join(ROOT_DIRECTORY, sourcePath));
}

function isPreviewCurrent(): boolean {
  if (!existsSync(INDEX_PATH)) {
    return false;
  }
  const exportedAtMs = statSync(INDEX_PATH).mtimeMs;
  return listSourcePaths().every((sourcePath) => statSync(sourcePath).mtimeMs < exportedAtMs);
}

/** Exports the static preview, unless no source has changed since the last export. */
export function exportPreview(): void {
  if (isPreviewCurrent()) {
    return;
  }
  console.log("Exporting the preview");
  const startedAt = new Date();
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: path.dirname(PREVIEW_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  // A source that was edited during the export must count as newer than the export.
  utimesSync(INDEX_PATH, startedAt, startedAt);
}
