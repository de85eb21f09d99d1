import sql from "sql-template-tag";
import type { Queryable } from "../database/database.ts";
import type { Services } from "../services.ts";

/** A job can run more than once, so `run` must be idempotent. Payloads hold ids, never text. */
export interface Job<Payload = void> {
  name: string;
  /** A cron expression in UTC. A scheduled job also runs when a server process starts. */
  schedule?: string;
  /** Waiting jobs with a lower number start first. The default is 0. */
  priority?: number;
  /**
   * A job that throws is retried with exponential backoff. `signal` aborts five seconds into a
   * shutdown, which waits for the job.
   */
  run(services: Services, payload: Payload, signal?: AbortSignal): Promise<void>;
}

/** Pass the transaction of the write that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  transaction: Queryable,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await transaction.execute(sql`
    SELECT FROM graphile_worker.add_job(${job.name}, ${JSON.stringify(payload ?? {})},
      priority => ${job.priority ?? 0})`);
}
