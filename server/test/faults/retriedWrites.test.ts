import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { expect, it, vi } from "vitest";
import { createClient } from "../support/client.ts";
import { createMany, createTestArticle, createTestUser } from "../support/factories.ts";
import { postInsight, postReply } from "../support/posts.ts";
import { startServerProcess } from "../support/serverProcess.ts";
import { startTcpProxy } from "../support/tcpProxy.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const USER_COUNT = 20;
const WRITES_PER_USER = 50;
const WRITES_BETWEEN_FAULTS = 230;
const RECOVERY_OPTIONS = { timeout: 60_000, interval: 100 };
const TEST_TIMEOUT_MS = 240_000;

/**
 * Has each user write an insight and then replies, retrying each write as the app's queue does.
 * Calls `injectFault` at regular write counts, and returns the acknowledged ids.
 */
async function writeThroughFaults(target, injectFault) {
  const article = await createTestArticle(server);
  const acknowledgedIds = [];

  async function writeWithRetries(send) {
    const id = randomUUID();
    await vi.waitFor(() => send({ id }).expect(200), RECOVERY_OPTIONS);
    acknowledgedIds.push(id);
    if (acknowledgedIds.length % WRITES_BETWEEN_FAULTS === 0) await injectFault();
    return { id };
  }

  await createMany(USER_COUNT, async () => {
    const client = createClient(target, (await createTestUser(server)).token);
    const insight = await writeWithRetries((fields) => postInsight(client, article, fields));
    for (let writeCount = 1; writeCount < WRITES_PER_USER; writeCount += 1) {
      await writeWithRetries((fields) => postReply(client, insight, fields));
    }
  });
  return acknowledgedIds;
}

async function expectAllPostedOnce(acknowledgedIds) {
  const posts = await vi.waitUntil(async () => {
    const rows = await server.database.queryRows(sql`
      SELECT id, status FROM insights UNION ALL SELECT id, status FROM replies ORDER BY id`);
    return rows.every(({ status }) => status !== "pending") && rows;
  }, RECOVERY_OPTIONS);
  expect(posts).toEqual(acknowledgedIds.toSorted().map((id) => ({ id, status: "posted" })));
}

it(
  "posts each of 1,000 retried writes once while the server is killed",
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    let serverProcess = await startServerProcess(server.environment);
    const environment = { ...server.environment, PORT: String(serverProcess.port) };
    const acknowledgedIds = await writeThroughFaults(serverProcess, async () => {
      await serverProcess.stop("SIGKILL");
      serverProcess = await startServerProcess(environment);
    });
    await expectAllPostedOnce(acknowledgedIds);
  },
);

it(
  "posts each of 1,000 retried writes once while database connections are cut",
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const proxy = await startTcpProxy(server.environment.DATABASE_URL);
    const serverProcess = await startServerProcess({
      ...server.environment,
      DATABASE_URL: proxy.url,
    });
    await expectAllPostedOnce(await writeThroughFaults(serverProcess, proxy.cutConnections));
  },
);
