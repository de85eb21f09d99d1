import { spawnSync } from "node:child_process";
import path from "node:path";

const [outputDirectory, sceneFilter = ""] = process.argv.slice(2);
if (!outputDirectory) {
  console.error("Usage: npm run screenshots -- <directory> [scene filter]");
  process.exit(2);
}

const configPath = path.join(import.meta.dirname, "playwright.config.ts");
const { status } = spawnSync(
  "npx",
  ["playwright", "test", "--config", configPath, "--grep", sceneFilter],
  {
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    stdio: "inherit",
  },
);
process.exit(status ?? 1);
