import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/clock.ts";
import { clampLocalDate } from "../../src/features/insights/localDate.ts";
import { createMany, createTestArticle, createTestUser } from "../support/factories.ts";
import {
  createParticipant,
  getDiscussion,
  getViewerInsight,
  postInsight,
  VIOLATING_TEXT,
} from "../support/posts.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const FAMILY_EMOJI = "👨‍👩‍👧‍👦";
const EDITED_TEXT = "A second thought, better put.";

async function createReaderAndArticle() {
  return { user: await createTestUser(server), article: await createTestArticle(server) };
}

async function createOwnInsight(status) {
  const article = await createTestArticle(server);
  const user = await createParticipant(server, article, status);
  const edit = (fields) =>
    user.patch(`/insights/${user.insight.id}`, { text: EDITED_TEXT, revision: 1, ...fields });
  return { article, user, edit, withdraw: () => user.delete(`/insights/${user.insight.id}`) };
}

describe("writing", () => {
  it("stores the insight as pending", async () => {
    const { user, article } = await createReaderAndArticle();
    expect((await postInsight(user, article)).body).toMatchObject({
      status: "pending",
      topicId: "health",
    });
  });

  it("follows the discussion", async () => {
    const { user, article } = await createReaderAndArticle();
    await postInsight(user, article);
    expect((await getDiscussion(user, article)).isFollowing).toBe(true);
  });

  it.each([
    ["200 graphemes that end in a family emoji", "a".repeat(199) + FAMILY_EMOJI, 200],
    ["201 graphemes", "a".repeat(200) + FAMILY_EMOJI, 400],
    ["9 graphemes after trimming", "  123456789  ", 400],
    ["only invisible characters", "\u200d".repeat(20), 400],
    ["thousands of combining marks", `ten letters${"\u0301".repeat(5000)}`, 400],
  ])("answers %s with %i", async (_name, text, status) => {
    const { user, article } = await createReaderAndArticle();
    expect((await postInsight(user, article, { text })).status).toBe(status);
  });

  it("turns line breaks into spaces and strips NUL and bidi overrides", async () => {
    const { user, article } = await createReaderAndArticle();
    const response = await postInsight(user, article, {
      text: "First line\r\nsecond\u0000 \u202eline",
    });
    expect(response.body.text).toBe("First line second line");
  });

  it("accepts an insight on an article that was hidden meanwhile", async () => {
    const article = await createTestArticle(server, { status: "removed" });
    expect((await postInsight(await createTestUser(server), article)).status).toBe(200);
  });

  it("returns article_unavailable for an unknown article", async () => {
    const response = await postInsight(await createTestUser(server), { id: randomUUID() });
    expect(response.body.code).toBe("article_unavailable");
  });

  it.each([
    [{ displayName: null }, "display_name_required"],
    [{ suspensionRuleId: "hate" }, "account_suspended"],
  ])("refuses a member with %j", async (options, code) => {
    const response = await postInsight(
      await createTestUser(server, options),
      await createTestArticle(server),
    );
    expect(response.body.code).toBe(code);
  });

  it.each([
    ["2027-01-09", "2027-01-09"],
    ["2027-01-11", "2027-01-11"],
    ["2030-01-01", "2027-01-11"],
    ["1970-01-01", "2026-12-11"],
  ])("files the local date %s under %s", (localDate, expected) => {
    expect(clampLocalDate(localDate, new Date("2027-01-10T12:00:00Z"))).toBe(expected);
  });
});

describe("client ids", () => {
  it("returns the stored insight for concurrent repeats", async () => {
    const { user, article } = await createReaderAndArticle();
    const id = randomUUID();
    const responses = await createMany(5, () => postInsight(user, article, { id }));
    expect(responses.map(({ body }) => body.id)).toEqual(Array(5).fill(id));
  });

  it("stores one of several concurrent insights with different ids", async () => {
    const { user, article } = await createReaderAndArticle();
    const responses = await createMany(4, () => postInsight(user, article));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it("refuses another member's id", async () => {
    const { user, article } = await createOwnInsight();
    const response = await postInsight(await createTestUser(server), article, {
      id: user.insight.id,
    });
    expect(response.body.code).toBe("id_conflict");
  });

  it("does not revive a deleted insight", async () => {
    const { user, article, withdraw } = await createOwnInsight();
    await withdraw();
    expect((await postInsight(user, article, { id: user.insight.id })).body.code).toBe(
      "item_deleted",
    );
  });
});

describe("automated check", () => {
  it.each([
    ["posted", "Timing matters more than effort."],
    ["flagged", VIOLATING_TEXT],
  ])("leaves the insight %s for %j", async (status, text) => {
    const { user, article } = await createReaderAndArticle();
    await postInsight(user, article, { text });
    await server.runJobs();
    expect((await getViewerInsight(user, article)).status).toBe(status);
  });

  it("flags the insight when the check fails", async () => {
    const { user, article } = await createOwnInsight("pending");
    server.services.contentCheck = {
      checkPost() {
        throw new Error("check failed");
      },
    };
    await server.runJobs();
    expect((await getViewerInsight(user, article)).status).toBe("flagged");
  });

  it("never posts an edit on the result for the text before it", async () => {
    const article = await createTestArticle(server);
    const users = await createMany(10, () => createParticipant(server, article, "pending"));
    const edits = users.map((user) =>
      user.patch(`/insights/${user.insight.id}`, { text: VIOLATING_TEXT, revision: 1 }),
    );
    await Promise.all([...edits, server.runJobs()]);
    await server.runJobs();
    const insights = await Promise.all(users.map((user) => getViewerInsight(user, article)));
    expect(insights.map(({ status }) => status)).toEqual(Array(10).fill("flagged"));
  });
});

describe("editing", () => {
  it.each([
    ["posted", "pending"],
    ["flagged", "flagged"],
  ])("makes a %s insight %s", async (status, expectedStatus) => {
    const { edit } = await createOwnInsight(status);
    expect((await edit()).body).toMatchObject({ text: EDITED_TEXT, status: expectedStatus });
  });

  it("checks the new text", async () => {
    const { user, article, edit } = await createOwnInsight();
    await edit({ text: VIOLATING_TEXT });
    await server.runJobs();
    expect((await getViewerInsight(user, article)).status).toBe("flagged");
  });

  it("refuses a removed insight", async () => {
    const { edit } = await createOwnInsight("removed");
    expect((await edit()).body.code).toBe("item_removed");
  });

  it("ends ten minutes after the first receipt, whatever the edits", async () => {
    const { edit } = await createOwnInsight();
    server.clock.advance(9 * MINUTE_MS);
    await edit().expect(200);
    server.clock.advance(2 * MINUTE_MS);
    expect((await edit({ text: "A third thought.", revision: 2 })).body.code).toBe(
      "edit_window_closed",
    );
  });

  it("refuses an outdated revision", async () => {
    const { edit } = await createOwnInsight();
    await edit();
    expect((await edit({ text: "From another device." })).body.code).toBe("revision_conflict");
  });

  it("accepts a retry of an applied edit", async () => {
    const { edit } = await createOwnInsight();
    await edit();
    expect((await edit()).body.revision).toBe(2);
  });

  it.each(["patch", "delete"])("returns 404 for %s by another member", async (method) => {
    const { user } = await createOwnInsight();
    const member = await createTestUser(server);
    const response = await member[method](`/insights/${user.insight.id}`, {
      text: EDITED_TEXT,
      revision: 1,
    });
    expect(response.status).toBe(404);
  });
});

describe("deleting", () => {
  it.each([
    ["posted", "pending"],
    ["flagged", "flagged"],
    ["removed", "flagged"],
  ])("starts the successor of a %s insight as %s", async (status, expectedStatus) => {
    const { user, article, withdraw } = await createOwnInsight(status);
    await withdraw();
    expect((await postInsight(user, article)).body.status).toBe(expectedStatus);
  });

  it("can be repeated", async () => {
    const { withdraw } = await createOwnInsight();
    await withdraw();
    expect((await withdraw()).status).toBe(204);
  });
});
