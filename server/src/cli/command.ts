import path from "node:path";
import pg from "pg";
import { environmentSchema, parseEnvironment } from "../config.ts";
import { createDatabase, type Database } from "../database/database.ts";
import { emailSchema } from "../features/auth/schemas.ts";
import { createLogger } from "../logger.ts";

// SQLSTATE codes for an undefined table and an undefined schema.
const UNMIGRATED_SQLSTATE = /^(42P01|3F000)$/;

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof pg.DatabaseError && UNMIGRATED_SQLSTATE.test(error.code ?? "")) {
    return `${error.message}; run "npm run migrate" first`;
  }
  // Node reports a refused connection as an AggregateError with a code and no message.
  const message = error.message || ("code" in error ? String(error.code) : error.name);
  return error.cause ? `${message}: ${describeError(error.cause)}` : message;
}

/** Runs a command. On failure it prints the cause without a stack trace and exits with 1. */
export async function runCommand(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

export function readDatabaseUrl(): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), process.env).DATABASE_URL;
}

/** Returns the command's argument, and throws `usage` unless there is exactly one. */
function readArgument(usage: string): string {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || extraArguments.length > 0) throw new Error(`Usage: ${usage}`);
  return argument;
}

/** npm runs scripts in server/, and sets INIT_CWD to the directory that the path is relative to. */
export function readPathArgument(usage: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", readArgument(usage));
}

export function readEmailArgument(usage: string): string {
  const argument = readArgument(usage);
  const email = emailSchema.safeParse(argument).data;
  if (!email) throw new Error(`<email> must be an email address, received "${argument}"`);
  return email;
}

/** Runs a command that needs only DATABASE_URL. */
export function runDatabaseCommand(run: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = createDatabase(readDatabaseUrl(), createLogger());
    await run(database);
    await database.pool.end();
  });
}
