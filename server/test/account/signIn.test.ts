import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { DAY_MS, MINUTE_MS } from "../../src/clock.ts";
import { createClient } from "../support/client.ts";
import { createMany, createTestUser } from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const guest = createClient(server);
const EMAIL = "dana@example.com";

async function requestCode(language = "en") {
  await guest.post("/auth/email", { email: EMAIL, language }).expect(204);
  return server.mailServer.getLatestCode(EMAIL);
}

function verifyCode(code) {
  return guest.post("/auth/verify", { email: EMAIL, code });
}

function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

describe("email code", () => {
  it("creates an account with no display name", async () => {
    const { body } = await verifyCode(await requestCode());
    expect(body).toMatchObject({ isNewAccount: true, user: { email: EMAIL, displayName: null } });
  });

  it("signs in to the existing account of a trimmed, lowercased address", async () => {
    const user = await createTestUser(server, { email: EMAIL });
    const email = "\u200f Dana@Example.COM\n";
    await guest.post("/auth/email", { email });
    const { body } = await guest.post("/auth/verify", {
      email,
      code: server.mailServer.getLatestCode(EMAIL),
    });
    expect(body).toMatchObject({ isNewAccount: false, user: { id: user.id } });
  });

  it("accepts a code pasted with spaces and a newline", async () => {
    const code = await requestCode();
    expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  it("mails the code right to left in Hebrew", async () => {
    await requestCode("he");
    expect(server.mailServer.mails[0].html).toContain('lang="he" dir="rtl"');
  });

  it.each(["dana", "a@b.co, c@d.co", "a@b.co\r\nBcc: c@d.co"])(
    "refuses the address %j",
    async (email) => {
      expect((await guest.post("/auth/email", { email })).body.code).toBe("invalid_request");
    },
  );

  it("accepts a code only once", async () => {
    const code = await requestCode();
    await verifyCode(code);
    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });

  it("refuses a code after ten minutes", async () => {
    const code = await requestCode();
    server.clock.advance(10 * MINUTE_MS);
    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });

  it("allows five of many concurrent attempts", async () => {
    const wrongCode = getWrongCode(await requestCode());
    const responses = await createMany(12, () => verifyCode(wrongCode));
    expect(responses.filter(({ body }) => body.code === "code_invalid")).toHaveLength(5);
  });

  it("uses no attempt for an incomplete code", async () => {
    const wrongCode = getWrongCode(await requestCode());
    await verifyCode("012");
    expect((await verifyCode(wrongCode)).body.remainingAttemptCount).toBe(4);
  });

  it("limits the failed attempts across new codes", async () => {
    for (let codeCount = 0; codeCount < 4; codeCount += 1) {
      const wrongCode = getWrongCode(await requestCode());
      await createMany(5, () => verifyCode(wrongCode));
    }
    expect((await verifyCode(await requestCode())).status).toBe(429);
  });

  it("limits the codes for one address, with Retry-After", async () => {
    await createMany(5, () => requestCode());
    const response = await guest.post("/auth/email", { email: EMAIL });
    expect([response.status, Number(response.get("Retry-After")) > 0]).toEqual([429, true]);
  });

  it("limits the codes that one client address requests", async () => {
    await createMany(100, () => guest.post("/auth/email", {}));
    expect((await guest.post("/auth/email", { email: EMAIL })).status).toBe(429);
  });

  it("stores the code only as a hash", async () => {
    const code = await requestCode();
    const { row } = await server.database.queryRow(
      sql`SELECT sign_in_codes::text AS row FROM sign_in_codes`,
    );
    expect(row).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

describe("Google", () => {
  async function signInWithGoogle(claims) {
    return guest.post("/auth/google", { idToken: await server.googleIssuer.signIdToken(claims) });
  }

  it("links to the account that has the verified email", async () => {
    const user = await createTestUser(server, { email: EMAIL });
    expect((await signInWithGoogle({ email: "Dana@example.com" })).body.user.id).toBe(user.id);
  });

  it("refuses an unverified email", async () => {
    const response = await signInWithGoogle({ email: EMAIL, email_verified: false });
    expect(response.body.code).toBe("google_token_invalid");
  });

  it("keeps the account when the Google email changes", async () => {
    const { body } = await signInWithGoogle({ email: EMAIL });
    expect((await signInWithGoogle({ email: "other@example.com" })).body.user.id).toBe(
      body.user.id,
    );
  });

  it("returns google_unavailable when it is not configured", async () => {
    server.services.googleVerifier = null;
    expect((await signInWithGoogle({})).body.code).toBe("google_unavailable");
  });
});

describe("sessions", () => {
  it("expires after 90 days without use", async () => {
    const user = await createTestUser(server);
    server.clock.advance(90 * DAY_MS);
    expect((await user.get("/me")).status).toBe(401);
  });

  it("is renewed by GET /me", async () => {
    const user = await createTestUser(server);
    server.clock.advance(60 * DAY_MS);
    await user.get("/me");
    server.clock.advance(60 * DAY_MS);
    expect((await user.get("/me")).status).toBe(200);
  });

  it("ends on sign-out", async () => {
    const user = await createTestUser(server);
    await user.delete("/auth/session");
    expect((await user.get("/me")).status).toBe(401);
  });

  it("ends on every device on request", async () => {
    const user = await createTestUser(server, { email: EMAIL });
    const { body } = await verifyCode(await requestCode());
    await createClient(server, body.token).delete("/auth/sessions");
    expect((await user.get("/me")).status).toBe(401);
  });

  it("returns 401 on a public route for an unknown token", async () => {
    expect((await createClient(server, "unknown").post("/feed/for-you")).status).toBe(401);
  });
});
