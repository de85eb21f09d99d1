import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../database/database.ts";
import type { Services } from "../services.ts";

/** A job can run more than once, so `run` must be idempotent. Payloads hold ids, never text. */
export interface Job<Payload = void> {
  name: string;
  /** A cron expression in UTC. A scheduled job also runs when a server process starts. */
  schedule?: string;
  /** `attemptNumber` starts at 1. A job that throws is retried with exponential backoff. */
  run(services: Services, payload: Payload, attemptNumber: number): Promise<void>;
}

/** A SQL expression that enqueues `job` and yields its id, for a statement that makes the write. */
export function buildEnqueueExpression<Payload>(job: Job<Payload>, payload: Sql): Sql {
  return sql`(graphile_worker.add_job(${job.name}, ${payload})).id`;
}

/** Pass the transaction of the write that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  transaction: Queryable,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  const payloadJson = JSON.stringify(payload ?? {});
  await transaction.execute(sql`SELECT ${buildEnqueueExpression(job, sql`${payloadJson}`)}`);
}
