import { once } from "node:events";
import { request } from "node:http";
import { gzipSync } from "node:zlib";
import { expect, it } from "vitest";
import { createClient } from "../support/client.ts";
import { createTestUser } from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const MEGABYTE = 1024 * 1024;
const FILE_PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n';

/** Announces a 1 GB body and sends only its start, so a response shows that the rest is not awaited. */
async function sendStartOfLargeBody(path, contentType, bodyStart) {
  const { token } = await createTestUser(server);
  const pendingRequest = request(`${server.url}${path}`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${token}`,
      "Content-Type": contentType,
      "Content-Length": 1024 * MEGABYTE,
    },
  });
  pendingRequest.write(bodyStart);
  const [response] = await once(pendingRequest, "response");
  pendingRequest.on("error", () => undefined).destroy();
  return response.statusCode;
}

it("refuses a large JSON body before it has arrived", async () => {
  expect(await sendStartOfLargeBody("/read-events", "application/json", "{")).toBe(413);
});

it.each(["/photos", "/speak"])(
  "refuses a large upload to %s before it has arrived",
  async (path) => {
    expect(
      await sendStartOfLargeBody(path, "multipart/form-data; boundary=b", FILE_PART_HEADER),
    ).toBe(413);
  },
);

it("refuses a compressed JSON body that expands past the limit", async () => {
  const response = await createClient(server)
    .post("/read-events")
    .set({ "Content-Type": "application/json", "Content-Encoding": "gzip" })
    .serialize((body) => body)
    .send(gzipSync(" ".repeat(50 * MEGABYTE)));
  expect(response.status).toBe(413);
});

it("refuses oversized headers", async () => {
  expect((await createClient(server, "a".repeat(20_000)).get("/me")).status).toBe(431);
});
