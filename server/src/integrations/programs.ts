import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

const PROBE_TIMEOUT_MS = 30_000;

interface ProgramOutput {
  stdout: string;
  stderr: string;
}

/** A failed run. The message omits the program's output, which can quote user content. */
export class ProgramError extends Error {
  constructor(
    command: string,
    /** The exit status, or a Node.js error code such as ENOENT when the program did not exit. */
    readonly code: number | string,
  ) {
    super(`${command} failed with code ${code}`);
  }
}

/** Runs `command` without a shell and terminates it when `signal` aborts. */
export function runProgram(
  command: string,
  args: string[],
  signal: AbortSignal,
): Promise<ProgramOutput> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { signal }, (error, stdout, stderr) => {
      if (error) reject(new ProgramError(command, error.code ?? error.signal ?? "unknown"));
      else resolve({ stdout, stderr });
    });
  });
}

/** Returns the stdout of an optional program, or undefined when it is missing or fails. */
export async function probeProgram(command: string, args: string[]): Promise<string | undefined> {
  try {
    const { stdout } = await runProgram(command, args, AbortSignal.timeout(PROBE_TIMEOUT_MS));
    return stdout;
  } catch {
    return undefined;
  }
}

/** Passes a new private directory to `callback` and deletes it when `callback` settles. */
export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), "asimon-"));
  try {
    return await callback(directory);
  } finally {
    // The retries cover a terminated program that creates its output file during the deletion.
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
