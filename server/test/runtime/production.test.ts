import { once } from "node:events";
import { request } from "node:http";
import sql from "sql-template-tag";
import { describe, expect, it, vi } from "vitest";
import { DAY_MS } from "../../src/clock.ts";
import { getClientAddress } from "../../src/http/rateLimits.ts";
import { enqueueJob } from "../../src/jobs/job.ts";
import { purgeExpiredRows, unlockAbandonedJobs } from "../../src/jobs/maintenance.ts";
import { createClient } from "../support/client.ts";
import { createTestArticle, createTestUser } from "../support/factories.ts";
import { INSIGHT_TEXT, postInsight } from "../support/posts.ts";
import { runSource, startServerProcess } from "../support/serverProcess.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const guest = createClient(server);
const EMAIL = "dana@example.com";

describe("process", () => {
  it("exits naming each missing or invalid variable", async () => {
    const environment = { ...server.environment, SMTP_URL: "", MAIL_FROM: "", PORT: "http" };
    expect(await runSource("main.ts", environment)).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/SMTP_URL is required; MAIL_FROM is required; PORT is invalid/),
    });
  });

  it("finishes a request in progress on SIGTERM, then exits with 0", async () => {
    const serverProcess = await startServerProcess(server.environment);
    const headers = { "Content-Type": "application/json", Expect: "100-continue" };
    const pendingRequest = request(`${serverProcess.url}/auth/email`, { method: "POST", headers });
    await once(pendingRequest, "continue");
    const exit = serverProcess.stop("SIGTERM");
    await vi.waitFor(
      () => expect(createClient(serverProcess).get("/health")).rejects.toThrow(),
      10_000,
    );
    const [response] = await once(pendingRequest.end(JSON.stringify({ email: EMAIL })), "response");
    expect([response.statusCode, (await exit).exitCode]).toEqual([204, 0]);
  });
});

describe("HTTP", () => {
  it("sends security headers", async () => {
    expect((await guest.get("/health")).headers).toMatchObject({
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
      "strict-transport-security": expect.any(String),
    });
  });

  it.each([
    ["an unknown route", () => guest.get("/unknown"), "not_found"],
    ["a malformed path", () => guest.get("/articles/%E0%A4"), "invalid_request"],
    ["malformed JSON", () => guest.post("/auth/email").type("json").send("{"), "invalid_request"],
    [
      "an oversized body",
      () => guest.post("/auth/email", { email: "a".repeat(1e6) }),
      "payload_too_large",
    ],
  ])("answers %s with a JSON error", async (_name, send, code) => {
    expect((await send()).body.code).toBe(code);
  });

  it("ignores X-Forwarded-For unless a proxy is trusted", async () => {
    await guest.post("/auth/email").set("X-Forwarded-For", "192.0.2.1");
    await guest.post("/auth/email").set("X-Forwarded-For", "192.0.2.2");
    expect(await server.database.queryRows(sql`SELECT points FROM rate_limits`)).toEqual([
      { points: 2 },
    ]);
  });

  it("treats an IPv6 /64 network as one address", () => {
    expect(getClientAddress({ ip: "2001:db8:0:1::1" })).toBe(
      getClientAddress({ ip: "2001:db8:0:1:f::2" }),
    );
  });
});

describe("logs", () => {
  it("hold the request id that the client received", async () => {
    const requestId = (await guest.get("/health")).get("X-Request-Id");
    await vi.waitFor(() => expect(server.logLines.join()).toContain(requestId));
  });

  it("hold no token, code, email address or user text", async () => {
    await guest.post("/auth/email", { email: EMAIL });
    const code = server.mailServer.getLatestCode(EMAIL);
    const { token } = (await guest.post("/auth/verify", { email: EMAIL, code })).body;
    const member = createClient(server, token);
    await member.patch("/me", { displayName: "Dana" });
    await postInsight(member, await createTestArticle(server)).expect(200);
    await guest.get(`/ws?token=${token}`);
    expect(server.logLines.join()).not.toMatch(
      new RegExp([token, `\\b${code}\\b`, EMAIL, INSIGHT_TEXT].join("|")),
    );
  });

  it("hold a failure's stack without its message", async () => {
    server.services.mailer = { sendMail: ({ to }) => Promise.reject(new Error(`rejected ${to}`)) };
    await guest.post("/auth/email", { email: EMAIL }).expect(500);
    const line = await vi.waitUntil(() => server.logLines.find((text) => text.includes("frames")));
    expect(line).not.toContain(EMAIL);
  });
});

describe("maintenance", () => {
  it("purges expired codes and sessions", async () => {
    await createTestUser(server);
    await guest.post("/auth/email", { email: EMAIL });
    server.clock.advance(91 * DAY_MS);
    await purgeExpiredRows.run(server.services);
    const rows = await server.database.queryRows(sql`
      SELECT FROM sessions UNION ALL SELECT FROM sign_in_codes UNION ALL SELECT FROM rate_limits`);
    expect(rows).toEqual([]);
  });

  it("unlocks the jobs of a process that was killed", async () => {
    await enqueueJob(server.database, purgeExpiredRows, undefined);
    await server.database.execute(sql`
      UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '1 hour'`);
    await unlockAbandonedJobs.run(server.services);
    await server.runJobs();
    expect(await server.database.queryRows(sql`SELECT FROM graphile_worker.jobs`)).toEqual([]);
  });
});
