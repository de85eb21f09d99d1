import { expect, it, vi } from "vitest";
import { createClient } from "../support/client.ts";
import { createDiscussion, postReply } from "../support/posts.ts";
import { startServerProcess } from "../support/serverProcess.ts";
import { openSubscribedSocket } from "../support/socket.ts";
import { startTcpProxy } from "../support/tcpProxy.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const RECOVERY_OPTIONS = { timeout: 30_000, interval: 100 };

/** Starts a server process that reaches the service in `variableName` through a proxy. */
async function startBehindProxy(variableName) {
  const proxy = await startTcpProxy(server.environment[variableName]);
  const serverProcess = await startServerProcess({
    ...server.environment,
    [variableName]: proxy.url,
  });
  return { proxy, serverProcess, guest: createClient(serverProcess) };
}

const requestCode = (guest) => guest.post("/auth/email", { email: "dana@example.com" });

it("answers 503 while PostgreSQL is down", async () => {
  const { proxy, guest } = await startBehindProxy("DATABASE_URL");
  proxy.startOutage();
  const responses = await Promise.all([
    guest.get("/health"),
    guest.post("/feed/for-you"),
    requestCode(guest),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
});

it("checks and delivers a reply once PostgreSQL is back", async () => {
  const { article, author, reader } = await createDiscussion(server);
  const { proxy, serverProcess, guest } = await startBehindProxy("DATABASE_URL");
  const firstClient = await openSubscribedSocket(serverProcess, reader, article);
  proxy.startOutage();
  await guest.get("/health").expect(503);
  proxy.endOutage();
  await firstClient.closeCode;

  const secondClient = await openSubscribedSocket(serverProcess, reader, article);
  const { body: reply } = await postReply(
    createClient(serverProcess, author.token),
    author.insight,
  );
  expect((await secondClient.waitForFrame(({ type }) => type === "reply.posted")).reply.id).toBe(
    reply.id,
  );
});

it("answers 503 while SMTP is down, and mails a code once it is back", async () => {
  const { proxy, guest } = await startBehindProxy("SMTP_URL");
  proxy.startOutage();
  // More failures than the limit of codes per address, which failures must not use up.
  for (let count = 0; count < 6; count += 1) await requestCode(guest).expect(503);
  proxy.endOutage();
  await vi.waitFor(() => requestCode(guest).expect(204), RECOVERY_OPTIONS);
  expect(server.mailServer.mails).toHaveLength(1);
});
