import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createMany, createTestArticle, createTestUser } from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

function createUserPair() {
  return Promise.all([
    createTestUser(server),
    createTestUser(server, { displayName: "Rex Stone" }),
  ]);
}

describe("PUT /blocks/{userId}", () => {
  it("lists a person once after a repeated block", async () => {
    const [blocker, blocked] = await createUserPair();

    await blocker.put(`/blocks/${blocked.id}`).expect(204);
    await blocker.put(`/blocks/${blocked.id}`).expect(204);

    expect((await blocker.get("/blocks")).body.items).toMatchObject([
      { user: { id: blocked.id, displayName: "Rex Stone" } },
    ]);
  });

  it("tells the blocked person nothing", async () => {
    const [blocker, blocked] = await createUserPair();

    await blocker.put(`/blocks/${blocked.id}`);

    expect((await blocked.get("/blocks")).body.items).toEqual([]);
    expect((await blocked.get("/notifications")).body.items).toEqual([]);
  });

  it("removes the follows in both directions for good", async () => {
    const [blocker, blocked] = await createUserPair();
    await blocker.put(`/follows/writer/${blocked.id}`);
    await blocked.put(`/follows/writer/${blocker.id}`);

    await blocker.put(`/blocks/${blocked.id}`);
    await blocker.delete(`/blocks/${blocked.id}`);

    expect((await blocker.get(`/users/${blocked.id}`)).body.isFollowing).toBe(false);
    expect((await blocked.get(`/users/${blocker.id}`)).body.isFollowing).toBe(false);
  });

  it("refuses the viewer's own id", async () => {
    const user = await createTestUser(server);

    await user.put(`/blocks/${user.id}`).expect(400);
  });

  it("returns 404 for an unknown user", async () => {
    await (await createTestUser(server)).put(`/blocks/${randomUUID()}`).expect(404);
  });

  it("stores two people's blocks of each other at the same time", async () => {
    const pairs = await createMany(10, createUserPair);
    const directions = pairs.flatMap(([first, second]) => [
      [first, second],
      [second, first],
    ]);
    await Promise.all(directions.map(([user, other]) => user.put(`/follows/writer/${other.id}`)));

    const responses = await Promise.all(
      directions.map(([user, other]) => user.put(`/blocks/${other.id}`)),
    );

    expect(responses.filter(({ ok }) => !ok)).toEqual([]);
  });
});

describe("DELETE /blocks/{userId}", () => {
  it("shows the person's content again", async () => {
    const [blocker, blocked] = await createUserPair();
    const article = await createTestArticle(server, { author: blocked });
    await blocker.put(`/blocks/${blocked.id}`);

    await blocker.delete(`/blocks/${blocked.id}`).expect(204);

    await blocker.get(`/articles/${article.id}`).expect(200);
  });

  it("cannot lift the other person's block", async () => {
    const [blocker, blocked] = await createUserPair();
    await blocker.put(`/blocks/${blocked.id}`);

    await blocked.delete(`/blocks/${blocker.id}`);

    await blocked.get(`/users/${blocker.id}`).expect(404);
  });
});

describe("GET /blocks", () => {
  it("pages the whole list", async () => {
    const blocker = await createTestUser(server);
    await createMany(21, async () => blocker.put(`/blocks/${(await createTestUser(server)).id}`));

    const first = (await blocker.get("/blocks")).body;
    const second = (await blocker.get("/blocks").query({ cursor: first.nextCursor })).body;

    expect(new Set([...first.items, ...second.items].map(({ user }) => user.id)).size).toBe(21);
  });
});
