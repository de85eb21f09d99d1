import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import document from "../../openapi.json" with { type: "json" };
import { createClient, type TestClient } from "../support/client.ts";
import { createDraftWithPhoto } from "../support/drafts.ts";
import { createTestArticle, createTestUser } from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method: method as Exclude<keyof TestClient, "deviceId">,
    path,
    access: operation["x-access"],
  })),
);

function sendRequest(client: TestClient, { method, path }: (typeof operations)[number]) {
  return client[method](path.replace(/\{\w+\}/g, randomUUID()));
}

describe("the routes in openapi.json", () => {
  it.each(operations.filter(({ access }) => access !== "public"))(
    "refuses a guest at $method $path",
    async (operation) => {
      const { status, body } = await sendRequest(createClient(server), operation);

      expect([status, body.code]).toEqual([401, "authentication_required"]);
    },
  );

  it.each(
    operations.filter(
      ({ access, path }) => access === "moderator" || path.startsWith("/moderation"),
    ),
  )("refuses a member at $method $path", async (operation) => {
    const { status, body } = await sendRequest(await createTestUser(server), operation);

    expect([status, body.code]).toEqual([403, "moderator_required"]);
  });

  it.each(operations.filter(({ access }) => access === "author"))(
    "refuses a suspended member at $method $path",
    async (operation) => {
      const user = await createTestUser(server, { suspensionRuleId: "hate" });

      const { status, body } = await sendRequest(user, operation);

      expect([status, body.code]).toEqual([403, "account_suspended"]);
    },
  );

  it("lets a guest write nothing but a sign-in and reading records", () => {
    const publicWrites = operations.filter(
      ({ access, method }) => access === "public" && method !== "get",
    );

    expect(publicWrites.map(({ path }) => path).sort()).toEqual([
      "/auth/email",
      "/auth/google",
      "/auth/verify",
      "/feed/for-you",
      "/read-events",
    ]);
  });
});

describe("another member", () => {
  it("cannot read, change, publish or delete a draft", async () => {
    const [author, member] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const { draft } = await createDraftWithPhoto(author);
    const path = `/drafts/${draft.id}`;

    await member.get(path).expect(404);
    await member.put(path, { ...draft, sections: [], title: "Another title" });
    await member.post(`${path}/publish`, { revision: draft.revision }).expect(404);
    await member.delete(path);

    expect((await author.get(path)).body).toEqual(draft);
  });

  it.each(["stats", "stats/insights"])("cannot read an article's %s", async (suffix) => {
    const article = await createTestArticle(server);

    await (await createTestUser(server)).get(`/articles/${article.id}/${suffix}`).expect(404);
  });

  it("cannot mark the viewer's notifications read", async () => {
    const [viewer, writer] = await Promise.all([createTestUser(server), createTestUser(server)]);
    await viewer.put(`/follows/writer/${writer.id}`);
    await createTestArticle(server, { author: writer });

    await writer.put("/notifications/read", { readUntil: server.clock.getNow().toISOString() });

    expect((await viewer.get("/notifications/unread")).body.hasUnread).toBe(true);
  });
});
