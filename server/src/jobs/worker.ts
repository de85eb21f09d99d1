import { setTimeout as delay } from "node:timers/promises";
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type RunnerOptions,
  type Task,
} from "graphile-worker";
import { SECOND_MS } from "../clock.ts";
import { createPool } from "../database/pool.ts";
import { checkPendingPosts } from "../features/checks/postChecks.ts";
import type { Services } from "../services.ts";
import { enqueueJob, type Job } from "./job.ts";
import { jobs } from "./registry.ts";

const CONCURRENCY = 4;
const POST_POLL_INTERVAL_MS = 150;
const POST_RETRY_DELAY_MS = SECOND_MS;

interface Worker {
  close(): Promise<void>;
}

function createTask(services: Services, job: Job<unknown>): Task {
  return async (payload, { abortSignal }) => {
    try {
      await job.run(services, payload, abortSignal);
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

async function pollPendingPosts(services: Services, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await checkPendingPosts(services, signal);
      await delay(POST_POLL_INTERVAL_MS);
    } catch (err) {
      services.logger.error({ err }, "checking pending posts failed");
      await delay(POST_RETRY_DELAY_MS);
    }
  }
}

/** Runs the queued jobs, the scheduled jobs and the check of pending posts. */
export async function startWorker(services: Services): Promise<Worker> {
  const scheduledJobs = jobs.flatMap((job) => (job.schedule ? [{ job, match: job.schedule }] : []));
  const pgPool = createPool(
    { connectionString: services.config.DATABASE_URL, max: CONCURRENCY },
    services.logger,
  );
  const runner = await run({
    ...createRunnerOptions(services),
    pgPool,
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(
      scheduledJobs.map(({ job, match }) => ({ task: job.name, match })),
    ),
  });
  for (const { job } of scheduledJobs) await enqueueJob(services.database, job, undefined);
  const pollingController = new AbortController();
  const polling = pollPendingPosts(services, pollingController.signal);

  return {
    async close() {
      pollingController.abort();
      await Promise.all([polling, runner.stop()]);
      await pgPool.end();
    },
  };
}

/** Does once what the worker does continuously, without the scheduled jobs. */
export async function runDueJobs(services: Services): Promise<void> {
  await checkPendingPosts(services);
  await runOnce({
    ...createRunnerOptions(services),
    connectionString: services.config.DATABASE_URL,
  });
}
