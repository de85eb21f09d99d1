import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";

import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

import { DEV_API_PORT } from "../apiAddress";
import { getLanAddress, isPortFree } from "./network";

const METRO_PORT = 8081;

function createServerCommand(): ConcurrentlyCommandInput {
  // Shared article links must open on a phone too.
  const publicUrl = `http://${getLanAddress() ?? "localhost"}:${DEV_API_PORT}`;
  return {
    name: "server",
    command: "npm run --silent dev --prefix server",
    env: { PORT: DEV_API_PORT, PUBLIC_URL: process.env.PUBLIC_URL ?? publicUrl },
  };
}

function createMetroCommand(usesFakeApi: boolean): ConcurrentlyCommandInput {
  return {
    name: "app",
    command: `expo start dev --dev-client --port ${METRO_PORT}`,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Otherwise Expo downloads the DevTools desktop shell on start, even with EXPO_OFFLINE.
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_FAKE_API: usesFakeApi ? "1" : "",
    },
  };
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function assertPortFree(port: number): Promise<void> {
  if (!(await isPortFree(port))) {
    exitWithError(`Port ${port} is in use: stop the process that listens on it and try again.`);
  }
}

/** Runs outside the server's watcher, which would keep running after a failure. */
function prepareDatabase(): void {
  if (!existsSync("server/node_modules")) {
    exitWithError("The server's packages are missing: run `npm ci --prefix server` first.");
  }
  const { status } = spawnSync(process.execPath, ["--import=tsx", "dev/prepareDatabase.ts"], {
    cwd: "server",
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(1);
  }
}

function printAddresses(): void {
  const lanAddress = getLanAddress();
  const phoneInstructions = lanAddress
    ? `on the same network, open the development build and enter http://${lanAddress}:${METRO_PORT}`
    : "connect this machine and the phone to one network, then run this command again";

  console.log(`
Preview  http://localhost:${METRO_PORT}
Phone    ${phoneInstructions}
         (\`npx expo run:ios --device\` or \`npx expo run:android --device\` installs the build)
Ctrl-C stops everything.
`);
}

async function runLauncher(): Promise<void> {
  const { values } = parseArgs({ options: { fake: { type: "boolean", default: false } } });
  const commands = [createMetroCommand(values.fake)];

  await assertPortFree(METRO_PORT);
  if (values.fake) {
    console.log("The API is an in-memory fake. Sign-in codes appear in the app's console.");
  } else {
    await assertPortFree(DEV_API_PORT);
    prepareDatabase();
    commands.push(createServerCommand());
  }

  printAddresses();
  await concurrently(commands, {
    killOthersOn: ["success", "failure"],
    prefixColors: ["magenta", "cyan"],
  }).result.catch(() => {
    // concurrently has already printed each command's exit code.
    process.exitCode = 1;
  });
}

void runLauncher();
