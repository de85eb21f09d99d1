import { once } from "node:events";
import sql from "sql-template-tag";
import { describe, expect, it, vi } from "vitest";
import { WebSocket } from "ws";
import {
  CLOSE_CODES,
  MAX_FRAMES_PER_HEARTBEAT,
  MAX_SUBSCRIPTION_COUNT,
  sendHeartbeat,
} from "../../src/realtime/connection.ts";
import { MAX_FRAME_BYTE_COUNT } from "../../src/realtime/realtime.ts";
import {
  createMany,
  createTestArticle,
  createTestReply,
  createTestUser,
} from "../support/factories.ts";
import {
  createDiscussion,
  createParticipant,
  INSIGHT_TEXT,
  postInsight,
  postReply,
  VIOLATING_TEXT,
} from "../support/posts.ts";
import { startServerProcess } from "../support/serverProcess.ts";
import { openSocket, openSubscribedSocket } from "../support/socket.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const hasType = (type) => (frame) => frame.type === type;

async function postCheckedReply(user, fields) {
  const { body } = await postReply(user, user.insight, fields).expect(200);
  await server.runJobs();
  return body;
}

/** Posts a reply, and returns what `client` has received once a witness has the reply. */
async function listFramesAfterReply(client, { article, author }) {
  const witness = await openSubscribedSocket(
    server,
    await createParticipant(server, article),
    article,
  );
  await postCheckedReply(author);
  await witness.waitForFrame(hasType("reply.posted"));
  // Frames arrive in order, so the answer to an invalid frame follows any earlier delivery.
  await client.sendAndWait("");
  return client.frames.filter(({ type }) => type.endsWith(".posted"));
}

describe("delivery", () => {
  it("sends a posted insight to subscribers", async () => {
    const { article, reader } = await createDiscussion(server);
    const client = await openSubscribedSocket(server, reader, article);
    await postInsight(await createTestUser(server), article);
    await server.runJobs();
    expect((await client.waitForFrame(hasType("insight.posted"))).insight.text).toBe(INSIGHT_TEXT);
  });

  it("sends the status to the author without a subscription", async () => {
    const { author } = await createDiscussion(server);
    const client = await openSocket(server, author);
    const reply = await postCheckedReply(author, { text: VIOLATING_TEXT });
    expect(await client.waitForFrame(hasType("item.status"))).toMatchObject({
      id: reply.id,
      status: "flagged",
    });
  });

  it("sends subscribers nothing about a flagged reply", async () => {
    const { article, author, reader } = await createDiscussion(server);
    const client = await openSubscribedSocket(server, reader, article);
    await postCheckedReply(author, { text: VIOLATING_TEXT });
    const reply = await postCheckedReply(author);
    await client.waitForFrame(hasType("reply.posted"));
    expect(client.frames.filter((frame) => frame.type !== "heartbeat")).toMatchObject([
      { reply: { id: reply.id } },
    ]);
  });

  it("tells subscribers that an edited insight is hidden", async () => {
    const { article, author, reader } = await createDiscussion(server);
    const client = await openSubscribedSocket(server, reader, article);
    await author.patch(`/insights/${author.insight.id}`, {
      text: "An unchecked edit.",
      revision: 1,
    });
    expect((await client.waitForFrame(hasType("item.status"))).status).toBe("hidden");
  });

  it("tells subscribers that a reply was deleted", async () => {
    const { article, author, reader } = await createDiscussion(server);
    const reply = await createTestReply(server, { insight: author.insight, user: author });
    const client = await openSubscribedSocket(server, reader, article);
    await author.delete(`/replies/${reply.id}`);
    expect(await client.waitForFrame(hasType("item.status"))).toMatchObject({
      id: reply.id,
      status: "deleted",
    });
  });

  it("stops when the subscriber deletes their insight", async () => {
    const discussion = await createDiscussion(server);
    const client = await openSubscribedSocket(server, discussion.reader, discussion.article);
    await discussion.reader.delete(`/insights/${discussion.reader.insight.id}`);
    expect(await listFramesAfterReply(client, discussion)).toEqual([]);
  });

  it("stops when the subscriber signs out", async () => {
    const discussion = await createDiscussion(server);
    const client = await openSubscribedSocket(server, discussion.reader, discussion.article);
    await discussion.reader.delete("/auth/session");
    expect(await listFramesAfterReply(client, discussion)).toEqual([]);
  });

  it("stops after an unsubscribe", async () => {
    const discussion = await createDiscussion(server);
    const client = await openSubscribedSocket(server, discussion.reader, discussion.article);
    client.socket.send(
      JSON.stringify({ type: "unsubscribe", discussionId: discussion.article.id }),
    );
    expect(await listFramesAfterReply(client, discussion)).toEqual([]);
  });

  it("reaches a socket on another server process", async () => {
    const { article, author, reader } = await createDiscussion(server);
    const otherProcess = await startServerProcess(server.environment);
    const client = await openSubscribedSocket(otherProcess, reader, article);
    const reply = await postCheckedReply(author);
    expect((await client.waitForFrame(hasType("reply.posted"))).reply.id).toBe(reply.id);
  });

  it("resumes for reconnected clients after the listening connection drops", async () => {
    const { article, author, reader } = await createDiscussion(server);
    const firstClient = await openSubscribedSocket(server, reader, article);
    await server.database.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query = 'LISTEN status_changes'`);
    await firstClient.closeCode;
    const secondClient = await openSubscribedSocket(server, reader, article);
    const reply = await postCheckedReply(author);
    expect((await secondClient.waitForFrame(hasType("reply.posted"))).reply.id).toBe(reply.id);
  });
});

describe("connections", () => {
  it("accepts the token in the query", async () => {
    const user = await createTestUser(server);
    const socket = new WebSocket(`${server.url}/ws?token=${user.token}`);
    await once(socket, "open");
    expect(socket.readyState).toBe(WebSocket.OPEN);
    socket.terminate();
  });

  it("closes on an oversized frame", async () => {
    const client = await openSocket(server, await createTestUser(server));
    client.socket.send("a".repeat(MAX_FRAME_BYTE_COUNT + 1));
    expect(await client.closeCode).toBe(1009);
  });

  it("closes on too many frames", async () => {
    const client = await openSocket(server, await createTestUser(server));
    for (let count = 0; count <= 2 * MAX_FRAMES_PER_HEARTBEAT; count += 1) client.socket.send("");
    expect(await client.closeCode).toBe(CLOSE_CODES.policyViolation);
  });

  it("refuses a subscription past the limit", async () => {
    const author = await createTestUser(server);
    const articles = await createMany(MAX_SUBSCRIPTION_COUNT + 1, () =>
      createTestArticle(server, { author }),
    );
    const client = await openSocket(server, author);
    for (const article of articles.slice(1)) await client.subscribe(article.id);
    expect((await client.subscribe(articles[0].id)).code).toBe("rate_limited");
  });

  it("drops a connection that does not answer a heartbeat", () => {
    const socket = { ping: vi.fn(), send: vi.fn(), terminate: vi.fn() };
    const connection = { socket, isAlive: true };
    sendHeartbeat(connection);
    sendHeartbeat(connection);
    expect(socket.terminate).toHaveBeenCalledOnce();
  });
});
