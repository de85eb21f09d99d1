import { randomUUID } from "node:crypto";
import supertest from "supertest";

/** An HTTP client for one device: a guest's without `token`, a member's with it. */
export function createClient(
  server: { url: string },
  token?: string,
  deviceId: string = randomUUID(),
) {
  const headers = { "X-Device-Id": deviceId, ...(token && { Authorization: `Bearer ${token}` }) };
  const agent = supertest(server.url);
  return {
    deviceId,
    get: (path: string) => agent.get(path).set(headers),
    post: (path: string, body?: object) => agent.post(path).set(headers).send(body),
    put: (path: string, body?: object) => agent.put(path).set(headers).send(body),
    patch: (path: string, body?: object) => agent.patch(path).set(headers).send(body),
    delete: (path: string) => agent.delete(path).set(headers),
  };
}

export type TestClient = ReturnType<typeof createClient>;
