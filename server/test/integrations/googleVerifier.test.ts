import { decodeJwt, UnsecuredJWT } from "jose";
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { startGoogleIssuer } from "../../dev/googleIssuer.ts";
import { startLoopbackServer } from "../../dev/loopbackServer.ts";
import { createGoogleVerifier } from "../../src/integrations/google/googleVerifier.ts";

const TOKEN_INVALID = { code: "google_token_invalid" };
const SECOND_CLIENT_ID = "second.apps.googleusercontent.com";

let issuer;
beforeAll(async () => {
  issuer = await startGoogleIssuer();
});
afterAll(() => issuer.close());

function createVerifier(keySetUrl = issuer.keySetUrl) {
  return createGoogleVerifier({ clientIds: [issuer.clientId, SECOND_CLIENT_ID], keySetUrl });
}

async function startKeySetServer(listener) {
  const server = await startLoopbackServer(listener);
  onTestFinished(server.close);
  return server;
}

describe("verifyIdToken", () => {
  it("returns the subject and the lowercased email", async () => {
    const idToken = await issuer.signIdToken({ sub: "42", email: "Dana@Example.com" });
    const identity = await createVerifier().verifyIdToken(idToken);
    expect(identity).toEqual({ subject: "42", email: "dana@example.com" });
  });

  it.each([
    ["the issuer without a scheme", { iss: "accounts.google.com" }],
    ["any configured client id", { aud: SECOND_CLIENT_ID }],
    ["email_verified as a string", { email_verified: "true" }],
  ])("accepts %s", async (_name, claims) => {
    const idToken = await issuer.signIdToken({ sub: "42", ...claims });
    expect(await createVerifier().verifyIdToken(idToken)).toMatchObject({ subject: "42" });
  });

  it.each([
    ["another issuer", { iss: "https://accounts.example.com" }],
    ["another audience", { aud: "other.apps.googleusercontent.com" }],
    ["an expiry in the past", { exp: 1_700_000_000 }],
    ["no expiry", { exp: undefined }],
    ["no subject", { sub: undefined }],
    ["no email", { email: undefined }],
    ["email_verified false", { email_verified: false }],
    ['email_verified "false"', { email_verified: "false" }],
    ["no email_verified", { email_verified: undefined }],
  ])("rejects a token with %s", async (_name, claims) => {
    const idToken = await issuer.signIdToken(claims);
    await expect(createVerifier().verifyIdToken(idToken)).rejects.toMatchObject(TOKEN_INVALID);
  });

  it("rejects a token whose payload does not match its signature", async () => {
    const [header, , signature] = (await issuer.signIdToken({ sub: "1" })).split(".");
    const [, otherPayload] = (await issuer.signIdToken({ sub: "2" })).split(".");
    const result = createVerifier().verifyIdToken([header, otherPayload, signature].join("."));
    await expect(result).rejects.toMatchObject(TOKEN_INVALID);
  });

  it("rejects a token signed with a key outside the key set", async () => {
    const otherIssuer = await startGoogleIssuer();
    onTestFinished(otherIssuer.close);
    const result = createVerifier().verifyIdToken(await otherIssuer.signIdToken());
    await expect(result).rejects.toMatchObject(TOKEN_INVALID);
  });

  it("rejects an unsigned token", async () => {
    const idToken = new UnsecuredJWT(decodeJwt(await issuer.signIdToken())).encode();
    await expect(createVerifier().verifyIdToken(idToken)).rejects.toMatchObject(TOKEN_INVALID);
  });

  it.each(["", "not a token", "a.b.c"])("rejects the malformed token %j", async (idToken) => {
    await expect(createVerifier().verifyIdToken(idToken)).rejects.toMatchObject(TOKEN_INVALID);
  });

  it("rejects every token when no client id is configured", async () => {
    const verifier = createGoogleVerifier({ clientIds: [], keySetUrl: issuer.keySetUrl });
    const result = verifier.verifyIdToken(await issuer.signIdToken());
    await expect(result).rejects.toMatchObject(TOKEN_INVALID);
  });

  it.each([
    ["drops the connection", (request) => request.socket.destroy()],
    ["returns HTTP 500", (_request, response) => response.writeHead(500).end()],
    ["returns no key set", (_request, response) => response.end("{}")],
  ])("throws service_unavailable when the key set server %s", async (_name, listener) => {
    const server = await startKeySetServer(listener);
    const result = createVerifier(server.url).verifyIdToken(await issuer.signIdToken());
    await expect(result).rejects.toMatchObject({ code: "service_unavailable" });
  });

  it("recovers after a key set outage", async () => {
    const keySet = await (await fetch(issuer.keySetUrl)).text();
    const listener = vi
      .fn((_request, response) => response.end(keySet))
      .mockImplementationOnce((_request, response) => response.writeHead(503).end());
    const verifier = createVerifier((await startKeySetServer(listener)).url);
    const idToken = await issuer.signIdToken({ sub: "42" });
    await expect(verifier.verifyIdToken(idToken)).rejects.toThrow();

    expect(await verifier.verifyIdToken(idToken)).toMatchObject({ subject: "42" });
  });
});
