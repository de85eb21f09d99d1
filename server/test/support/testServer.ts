import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createDevRouter } from "../../dev/devRouter.ts";
import { startGoogleIssuer } from "../../dev/googleIssuer.ts";
import { startMailServer } from "../../dev/mailServer.ts";
import { environmentSchema, parseEnvironment } from "../../src/config.ts";
import { createDatabase } from "../../src/database/database.ts";
import { contentCheck } from "../../src/features/contentCheck/contentCheck.ts";
import { createGoogleVerifier } from "../../src/integrations/google/googleVerifier.ts";
import { createMailer } from "../../src/integrations/mail/mailer.ts";
import { createPhotoStorage } from "../../src/integrations/photos/photoStorage.ts";
import { runDueJobs } from "../../src/jobs/worker.ts";
import { createLogger } from "../../src/logger.ts";
import { startServer } from "../../src/server.ts";
import type { Services } from "../../src/services.ts";
import { createTestDatabase } from "./testDatabase.ts";

export interface TestServerOptions {
  /** Without the worker, jobs wait for `runJobs`, so a test can see the state before them. */
  runsWorker?: boolean;
  environment?: Record<string, string>;
}

/** A clock that runs with the system's, and that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advance: (milliseconds: number) => void (offsetMs += milliseconds),
    reset: () => void (offsetMs = 0),
  };
}

function rejectMissingEngine(): never {
  throw new Error("the test has not set this engine in server.services");
}

/**
 * Starts the server on a database of its own, with real SMTP and a loopback Google key set. It has
 * no speech or translation engine until a test assigns one in `services`.
 */
export async function startTestServer({ runsWorker = false, environment }: TestServerOptions = {}) {
  const [testDatabase, mailServer, googleIssuer, photoDirectory] = await Promise.all([
    createTestDatabase(),
    startMailServer(),
    startGoogleIssuer(),
    mkdtemp(join(tmpdir(), "asimon-photos-")),
  ]);
  const variables = {
    DATABASE_URL: testDatabase.url,
    SMTP_URL: mailServer.url,
    MAIL_FROM: "Asimon <hello@asimon.example>",
    PUBLIC_URL: "https://asimon.example",
    CONTACT_EMAIL: "hello@asimon.example",
    PHOTO_DIRECTORY: photoDirectory,
    PORT: "0",
    ...environment,
  };
  const config = parseEnvironment(environmentSchema, variables);
  const clock = createTestClock();
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const services: Services = {
    config,
    clock,
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    contentCheck,
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    photoStorage: createPhotoStorage(photoDirectory),
    speechService: { languages: [], transcribe: rejectMissingEngine },
    translator: { getLanguagePairs: async () => [], translateTexts: rejectMissingEngine },
    googleVerifier: createGoogleVerifier({
      clientIds: [googleIssuer.clientId],
      keySetUrl: googleIssuer.keySetUrl,
    }),
  };
  const server = await startServer(services, {
    runsWorker,
    middleware: [createDevRouter(googleIssuer)],
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    /** The variables that start another server process on the same database. */
    environment: variables,
    services,
    database: services.database,
    clock,
    mailServer,
    googleIssuer,
    logLines,
    runJobs: () => runDueJobs(services),
    async close() {
      await Promise.all([server.close(), mailServer.close(), googleIssuer.close()]);
      await Promise.all([testDatabase.drop(), rm(photoDirectory, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
