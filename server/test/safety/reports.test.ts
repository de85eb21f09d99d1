import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { createTestBlock, createTestUser } from "../support/factories.ts";
import {
  createTestModerator,
  createTestTarget,
  postDecision,
  postReport,
} from "../support/moderation.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

async function listQueue(kind = "reports") {
  const moderator = await createTestModerator(server);
  return (await moderator.get(`/moderation/queue?kind=${kind}`).expect(200)).body.items;
}

describe("POST /reports", () => {
  it.each(["article", "insight", "reply", "user"] as const)(
    "queues a reported %s",
    async (type) => {
      const { target, reader } = await createTestTarget(server, type);

      await postReport(reader, target).expect(204);

      expect(await listQueue()).toMatchObject([
        { ...target, reportCount: 1, reportedRuleId: "advertising" },
      ]);
    },
  );

  it("groups the reports on one item and counts each reporter once", async () => {
    const { target, reader } = await createTestTarget(server, "reply");

    await postReport(reader, target);
    await postReport(reader, target);
    await postReport(await createTestUser(server), target);

    expect(await listQueue()).toMatchObject([{ reportCount: 2 }]);
  });

  it("leaves the item visible", async () => {
    const { target, reader, article, text } = await createTestTarget(server, "insight");

    await postReport(reader, target);

    expect((await reader.get(`/articles/${article.id}/discussion`)).text).toContain(text);
  });

  it("keeps the reported text after the author edits it", async () => {
    const { target, reader, author, text } = await createTestTarget(server, "insight");
    await postReport(reader, target, "This is an advert.");

    await author.patch(`/insights/${target.targetId}`, {
      text: "A harmless sentence.",
      revision: 1,
    });

    const moderator = await createTestModerator(server);
    const { body } = await moderator.get(`/moderation/items/insight/${target.targetId}`);
    expect(body.item.text).toBe("A harmless sentence.");
    expect(body.reports).toMatchObject([{ note: "This is an advert.", snapshot: { text } }]);
  });

  it("keeps the reported text after the author deletes it", async () => {
    const { target, reader, author, text } = await createTestTarget(server, "reply");
    await postReport(reader, target);

    await author.delete(`/replies/${target.targetId}`);

    expect(await listQueue()).toMatchObject([{ status: "deleted", text }]);
  });

  it("accepts a report from a member whom the author blocks", async () => {
    const { target, reader, author } = await createTestTarget(server, "reply");
    await createTestBlock(server, author, reader);

    await postReport(reader, target).expect(204);
  });

  it("does not queue a report on an item that is already removed", async () => {
    const { target, reader } = await createTestTarget(server, "reply", "removed");

    await postReport(reader, target).expect(204);

    expect(await listQueue()).toEqual([]);
  });

  it("refuses a report on the viewer's own item", async () => {
    const { target, author } = await createTestTarget(server, "reply");

    await postReport(author, target).expect(400);
  });

  it("returns 404 when the id belongs to another type", async () => {
    const { target, reader } = await createTestTarget(server, "reply");

    await postReport(reader, { ...target, targetType: "insight" }).expect(404);
  });

  it("refuses a note of 501 characters", async () => {
    const { target, reader } = await createTestTarget(server, "reply");

    await postReport(reader, target, "a".repeat(501)).expect(400);
  });

  it("does not tell the author about a dismissed report", async () => {
    const { target, reader, author } = await createTestTarget(server, "reply");
    await postReport(reader, target);

    await postDecision(await createTestModerator(server), target, "approve");

    expect((await author.get("/notifications")).body.items).toEqual([]);
  });

  it("does not name the reporter to a moderator", async () => {
    const { target } = await createTestTarget(server, "user");
    const reporter = await createTestUser(server);
    await postReport(reporter, target);

    const moderator = await createTestModerator(server);
    const response = await moderator.get(`/moderation/items/user/${target.targetId}`).expect(200);

    expect(response.text).not.toContain(reporter.id);
  });

  it("deletes the snapshots with the author's account", async () => {
    const { target, reader, author } = await createTestTarget(server, "user");
    await postReport(reader, target);
    await postDecision(await createTestModerator(server), target, "remove");

    await server.database.execute(sql`DELETE FROM users WHERE id = ${author.id}`);

    const rows = await server.database.queryRows(sql`
      SELECT snapshot_text FROM reports UNION ALL SELECT snapshot_text FROM decisions`);
    expect(rows).toEqual([]);
  });
});
