import pg from "pg";
import type { Logger } from "pino";
import { SECOND_MS } from "../clock.ts";

export const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 15 * SECOND_MS;

/** Creates a pool that logs a dropped connection and replaces it, instead of ending the process. */
export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Ends a query whose connection went silent, which statement_timeout cannot detect.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: 2 * STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  const logError = (err: Error): void => logger.warn({ err }, "database connection failed");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}
