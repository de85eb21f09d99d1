import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createMany,
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../support/factories.ts";
import {
  createDiscussion,
  createParticipant,
  getDiscussion,
  postReply,
  VIOLATING_TEXT,
} from "../support/posts.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const listIds = (items) => items.map(({ id }) => id);

async function getThread(viewer, insight) {
  const { items } = await getDiscussion(viewer, { id: insight.articleId });
  return items.find(({ id }) => id === insight.id);
}

async function createInOrder(count, create) {
  const items = [];
  while (items.length < count) items.push(await create());
  return items;
}

describe("insights", () => {
  it("pages through the viewer's insight first, then the newest", async () => {
    const article = await createTestArticle(server);
    const viewer = await createParticipant(server, article);
    const insights = await createInOrder(25, () => createTestInsight(server, { article }));
    const firstPage = await getDiscussion(viewer, article);
    const secondPage = await getDiscussion(viewer, article, firstPage.nextCursor);
    expect(listIds([...firstPage.items, ...secondPage.items])).toEqual(
      listIds([viewer.insight, ...insights.reverse()]),
    );
  });

  it.each(["pending", "flagged", "removed", "withdrawn"])(
    "omits another member's %s insight",
    async (status) => {
      const article = await createTestArticle(server);
      const viewer = await createParticipant(server, article);
      await createTestInsight(server, { article, status });
      expect(await getDiscussion(viewer, article)).toMatchObject({
        insightCount: 1,
        items: [{ id: viewer.insight.id }],
      });
    },
  );

  it("keeps replies under a placeholder when the insight is withdrawn", async () => {
    const { author, reader } = await createDiscussion(server);
    const reply = await createTestReply(server, { insight: author.insight, user: reader });
    await author.delete(`/insights/${author.insight.id}`);
    expect(await getThread(reader, author.insight)).toMatchObject({
      status: "withdrawn",
      author: null,
      text: null,
      replies: { items: [{ text: reply.text }] },
    });
  });

  it("keeps replies under a placeholder when the insight's author is suspended", async () => {
    const { article, reader } = await createDiscussion(server);
    const user = await createTestUser(server, { suspensionRuleId: "hate" });
    const insight = await createTestInsight(server, { article, user });
    const reply = await createTestReply(server, { insight, user: reader });
    expect(await getThread(reader, insight)).toMatchObject({
      status: "removed",
      author: null,
      text: null,
      replies: { items: [{ id: reply.id }] },
    });
  });

  it("shows a placeholder while an edited insight is checked again", async () => {
    const { author, reader } = await createDiscussion(server);
    await createTestReply(server, { insight: author.insight, user: reader });
    await author.patch(`/insights/${author.insight.id}`, {
      text: "An unchecked edit.",
      revision: 1,
    });
    expect(await getThread(reader, author.insight)).toMatchObject({
      status: "hidden",
      author: null,
      text: null,
    });
  });

  it("marks the replies of an author who withdrew their insight", async () => {
    const { author, reader } = await createDiscussion(server);
    await createTestReply(server, { insight: reader.insight, user: author });
    await author.delete(`/insights/${author.insight.id}`);
    expect((await getThread(reader, reader.insight)).replies.items).toMatchObject([
      { isAuthorInsightWithdrawn: true },
    ]);
  });

  it("reports an unfollow", async () => {
    const { article, reader } = await createDiscussion(server);
    await reader.delete(`/follows/discussion/${article.id}`);
    expect((await getDiscussion(reader, article)).isFollowing).toBe(false);
  });
});

describe("replies", () => {
  it("pages through a thread oldest first, from the discussion's cursor", async () => {
    const { author, reader } = await createDiscussion(server);
    const replies = await createInOrder(30, () =>
      createTestReply(server, { insight: author.insight, user: reader }),
    );
    const pages = [(await getThread(reader, author.insight)).replies];
    while (pages.at(-1).nextCursor) {
      const response = await reader
        .get(`/insights/${author.insight.id}/replies`)
        .query({ cursor: pages.at(-1).nextCursor });
      pages.push(response.body);
    }
    expect(listIds(pages.flatMap((page) => page.items))).toEqual(listIds(replies));
  });

  it.each(["pending", "flagged", "removed"])(
    "shows a %s reply to its author only",
    async (status) => {
      const { author, reader } = await createDiscussion(server);
      await createTestReply(server, { insight: author.insight, user: reader, status });
      const threads = await Promise.all(
        [reader, author].map((viewer) => getThread(viewer, author.insight)),
      );
      expect(threads.map((thread) => thread.replies.items.length)).toEqual([1, 0]);
    },
  );

  it("stores concurrent repeats once", async () => {
    const { author, reader } = await createDiscussion(server);
    const id = randomUUID();
    await createMany(5, () => postReply(reader, author.insight, { id }).expect(200));
    expect(listIds((await getThread(reader, author.insight)).replies.items)).toEqual([id]);
  });

  it("returns the stored reply to a repeat after its author lost access", async () => {
    const { author, reader } = await createDiscussion(server);
    const { body: reply } = await postReply(reader, author.insight);
    await reader.delete(`/insights/${reader.insight.id}`);
    expect((await postReply(reader, author.insight, { id: reply.id })).body.id).toBe(reply.id);
  });

  it("refuses another member's id", async () => {
    const { author, reader } = await createDiscussion(server);
    const { body: reply } = await postReply(reader, author.insight);
    expect((await postReply(author, author.insight, { id: reply.id })).body.code).toBe(
      "id_conflict",
    );
  });

  it("refuses a reply under an insight that was never posted", async () => {
    const { article, reader } = await createDiscussion(server);
    const insight = await createTestInsight(server, { article, status: "pending" });
    expect((await postReply(reader, insight)).status).toBe(404);
  });

  it("does not revive a deleted reply", async () => {
    const { author, reader } = await createDiscussion(server);
    const { body: reply } = await postReply(reader, author.insight);
    await reader.delete(`/replies/${reply.id}`).expect(204);
    expect((await postReply(reader, author.insight, { id: reply.id })).body.code).toBe(
      "item_deleted",
    );
  });

  it("returns 404 when another member deletes it", async () => {
    const { author, reader } = await createDiscussion(server);
    const reply = await createTestReply(server, { insight: author.insight, user: reader });
    expect((await author.delete(`/replies/${reply.id}`)).status).toBe(404);
  });

  it("refuses 1,001 graphemes", async () => {
    const { author, reader } = await createDiscussion(server);
    const response = await postReply(reader, author.insight, { text: "a".repeat(1001) });
    expect(response.body.message).toBe("text: must be 1-1000 graphemes, received 1001");
  });
});

describe("the check of a reply", () => {
  async function getCheckedStatus({ insightText, replyText, isInsightDeleted }) {
    const { article, author } = await createDiscussion(server);
    const user = await createParticipant(server, article, "pending");
    const { body: reply } = await postReply(user, author.insight, replyText && { text: replyText });
    if (insightText)
      await user.patch(`/insights/${user.insight.id}`, { text: insightText, revision: 1 });
    if (isInsightDeleted) await user.delete(`/insights/${user.insight.id}`);
    await server.runJobs();
    return (await postReply(user, author.insight, { id: reply.id })).body.status;
  }

  it("posts it once its author's insight has posted", async () => {
    expect(await getCheckedStatus({})).toBe("posted");
  });

  it("flags violating text", async () => {
    expect(await getCheckedStatus({ replyText: VIOLATING_TEXT })).toBe("flagged");
  });

  it("flags it when its author's insight is flagged first", async () => {
    expect(await getCheckedStatus({ insightText: VIOLATING_TEXT })).toBe("flagged");
  });

  it("flags it when its author's insight is deleted first", async () => {
    expect(await getCheckedStatus({ isInsightDeleted: true })).toBe("flagged");
  });
});
