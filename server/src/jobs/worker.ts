import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type RunnerOptions,
  type Task,
} from "graphile-worker";
import { createPool } from "../database/pool.ts";
import type { Services } from "../services.ts";
import { enqueueJob, type Job } from "./job.ts";
import { jobs } from "./registry.ts";

// Enough workers that slow translations leave some free for checking posts.
const CONCURRENCY = 10;
const POOL_SIZE = 4;
// Jobs are fetched and completed in batches, which saves two queries per job under load.
const FETCH_BATCH_SIZE = 50;
const COMPLETION_BATCH_DELAY_MS = 50;

export interface Worker {
  close(): Promise<void>;
}

function createTask(services: Services, job: Job<unknown>): Task {
  return async (payload, helpers) => {
    try {
      await job.run(services, payload, helpers.job.attempts);
    } catch (err) {
      services.logger.error({ err, job: job.name }, "job failed");
      // The queue stores and logs the thrown message, and the original can quote user text.
      throw new Error(`job ${job.name} failed`, { cause: err });
    }
  };
}

function createRunnerOptions(services: Services): RunnerOptions {
  return {
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(services, job)])),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === "error") services.logger.error(message);
    }),
  };
}

export async function startWorker(services: Services): Promise<Worker> {
  const scheduledJobs = jobs.flatMap((job) => (job.schedule ? [{ job, match: job.schedule }] : []));
  const pgPool = createPool(
    { connectionString: services.config.DATABASE_URL, max: POOL_SIZE },
    services.logger,
  );
  const runner = await run({
    ...createRunnerOptions(services),
    pgPool,
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(
      scheduledJobs.map(({ job, match }) => ({ task: job.name, match })),
    ),
    preset: {
      worker: {
        localQueue: { size: FETCH_BATCH_SIZE },
        completeJobBatchDelay: COMPLETION_BATCH_DELAY_MS,
      },
    },
  });
  for (const { job } of scheduledJobs) await enqueueJob(services.database, job, undefined);

  return {
    async close() {
      await runner.stop();
      await pgPool.end();
    },
  };
}

/** Runs the jobs that are due, including those that they enqueue, and returns. */
export async function runDueJobs(services: Services): Promise<void> {
  await runOnce({
    ...createRunnerOptions(services),
    connectionString: services.config.DATABASE_URL,
  });
}
