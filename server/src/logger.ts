import pg from "pg";
import { pino, type DestinationStream, type Logger } from "pino";

/**
 * Messages from PostgreSQL and from the mail server can quote user text or an address, so an error
 * is logged by its type, code and stack frames, without its message.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    constraint: error instanceof pg.DatabaseError ? error.constraint : undefined,
    frames: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
