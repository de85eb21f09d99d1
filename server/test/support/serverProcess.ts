import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a file of src/ in a process of its own, which ends with the current test. */
function spawnSource(fileName: string, environment: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, ["--import", "tsx", `src/${fileName}`, ...args], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  let stderr = "";
  child.stderr.on("data", (chunk) => (stderr += chunk));
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, stderr }));
  return { child, exit };
}

/** Runs a file of src/ to its end, and returns its exit code and error output. */
export function runSource(fileName: string, environment: Record<string, string>, args?: string[]) {
  const { child, exit } = spawnSource(fileName, environment, args);
  child.stdout.resume();
  return exit;
}

/** Starts the production entry point, and resolves once it listens. */
export async function startServerProcess(environment: Record<string, string>) {
  const { child, exit } = spawnSource("main.ts", environment);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
    });
    exit.then(({ stderr }) => reject(new Error(`the server exited: ${stderr}`)));
  });
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}
