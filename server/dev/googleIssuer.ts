import { randomUUID } from "node:crypto";
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";
import { startLoopbackServer } from "./loopbackServer.ts";

export interface GoogleIssuer {
  clientId: string;
  keySetUrl: string;
  /** Signs a valid ID token; `claims` override the defaults, and undefined removes a claim. */
  signIdToken(claims?: JWTPayload): Promise<string>;
  close(): Promise<void>;
}

const CLIENT_ID = "asimon-dev.apps.googleusercontent.com";
const ALGORITHM = "RS256";
const TOKEN_LIFETIME_SECONDS = 3600;

/** Starts a stand-in for Google: a loopback key set and a signer that holds its private key. */
export async function startGoogleIssuer(): Promise<GoogleIssuer> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  const header = { alg: ALGORITHM, kid: randomUUID() };
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), ...header, use: "sig" }] };
  const server = await startLoopbackServer((_request, response) => {
    response.setHeader("Content-Type", "application/json").end(JSON.stringify(keySet));
  });

  return {
    clientId: CLIENT_ID,
    keySetUrl: `${server.url}/oauth2/v3/certs`,
    signIdToken(claims = {}) {
      const nowSeconds = Math.floor(Date.now() / 1000);
      const payload = {
        iss: "https://accounts.google.com",
        aud: CLIENT_ID,
        sub: "100000000000000000001",
        email: "google.reader@example.com",
        email_verified: true,
        iat: nowSeconds,
        exp: nowSeconds + TOKEN_LIFETIME_SECONDS,
        ...claims,
      };
      return new SignJWT(payload).setProtectedHeader(header).sign(privateKey);
    },
    close: server.close,
  };
}
