import { environmentSchema, parseEnvironment } from "../config.ts";
import { createDatabase, type Database } from "../database/database.ts";
import { createLogger } from "../logger.ts";

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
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

/** Runs a command that needs only DATABASE_URL. */
export function runDatabaseCommand(run: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = createDatabase(readDatabaseUrl(), createLogger());
    await run(database);
    await database.pool.end();
  });
}
