import sql from "sql-template-tag";
import { addMilliseconds, MINUTE_MS } from "../clock.ts";
import type { Job } from "./job.ts";

const JOB_LOCK_TIMEOUT_MS = 10 * MINUTE_MS;

/** A killed process leaves its jobs locked, and the queue alone would wait four hours for them. */
export const unlockAbandonedJobs: Job = {
  name: "unlockAbandonedJobs",
  schedule: "*/5 * * * *",
  async run({ database, clock }) {
    await database.execute(sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
      FROM graphile_worker.jobs
      WHERE locked_at < ${addMilliseconds(clock.getNow(), -JOB_LOCK_TIMEOUT_MS)}`);
  },
};

export const purgeExpiredRows: Job = {
  name: "purgeExpiredRows",
  schedule: "7 * * * *",
  async run({ database, clock }) {
    const now = clock.getNow();
    await database.execute(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
    await database.execute(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
    await database.execute(sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
  },
};

export const maintenanceJobs = [unlockAbandonedJobs, purgeExpiredRows];
