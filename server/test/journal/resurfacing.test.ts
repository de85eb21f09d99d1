import { expect, it } from "vitest";
import { addMilliseconds, DAY_MS } from "../../src/clock.ts";
import { createMany, createTestUser } from "../support/factories.ts";
import { createJournalEntry } from "../support/journal.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

function createOldEntry(user, { ageDays = 91, status = "posted" } = {}) {
  const createdAt = addMilliseconds(server.clock.getNow(), -ageDays * DAY_MS);
  return createJournalEntry(server, user, { createdAt, status });
}

async function createUserWithOldEntries(entryCount) {
  const user = await createTestUser(server);
  for (let index = 0; index < entryCount; index++) await createOldEntry(user);
  return user;
}

function getTodayPath() {
  return `/journal/resurfaced/${server.clock.getNow().toISOString().slice(0, 10)}`;
}

async function getResurfacedId(user) {
  return (await user.put(getTodayPath()).expect(200)).body.entry?.id ?? null;
}

it("resurfaces an insight older than 90 days", async () => {
  const user = await createTestUser(server);
  const { id } = await createOldEntry(user);
  expect(await getResurfacedId(user)).toBe(id);
});

it.each([{ ageDays: 89 }, { status: "flagged" }, { status: "removed" }, { status: "withdrawn" }])(
  "does not resurface an insight with %o",
  async (options) => {
    const user = await createTestUser(server);
    await createOldEntry(user, options);
    expect(await getResurfacedId(user)).toBeNull();
  },
);

it("does not resurface another member's insight", async () => {
  await getResurfacedId(await createUserWithOldEntries(1));
  expect(await getResurfacedId(await createTestUser(server))).toBeNull();
});

it("returns one insight to concurrent requests on the same day", async () => {
  const user = await createUserWithOldEntries(5);
  const ids = await createMany(8, () => getResurfacedId(user));
  expect([...new Set(ids)]).toEqual([expect.any(String)]);
});

it("shows every eligible insight before it repeats one", async () => {
  const user = await createUserWithOldEntries(4);
  const ids = [];
  for (let visitIndex = 0; visitIndex < 5; visitIndex++) {
    ids.push(await getResurfacedId(user));
    server.clock.advance(7 * DAY_MS);
  }
  expect(new Set(ids.slice(0, 4)).size).toBe(4);
  expect(ids[4]).toBe(ids[0]);
});

it("does not repeat the only eligible insight on the next day", async () => {
  const user = await createUserWithOldEntries(1);
  await getResurfacedId(user);
  server.clock.advance(DAY_MS);
  expect(await getResurfacedId(user)).toBeNull();
});

it("shows nothing more on the day of a dismissal", async () => {
  const user = await createUserWithOldEntries(2);
  await getResurfacedId(user);
  await user.delete(getTodayPath()).expect(204);
  expect(await getResurfacedId(user)).toBeNull();
});

it("shows another insight on the day after a dismissal", async () => {
  const user = await createUserWithOldEntries(2);
  const dismissedId = await getResurfacedId(user);
  await user.delete(getTodayPath()).expect(204);
  server.clock.advance(DAY_MS);
  expect([dismissedId, null]).not.toContain(await getResurfacedId(user));
});

it("does not replace the day's insight when its author deletes it", async () => {
  const user = await createUserWithOldEntries(2);
  await user.delete(`/insights/${await getResurfacedId(user)}`).expect(204);
  expect(await getResurfacedId(user)).toBeNull();
});
