import { describe, expect, it } from "vitest";
import { createClient } from "../support/client.ts";
import { createTestArticle, createTestInsight, createTestUser } from "../support/factories.ts";
import { createParticipant, postReply } from "../support/posts.ts";
import { openSocket } from "../support/socket.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const ALLOWED = undefined;
const REFUSED = "insight_required";

const VIEWERS = [
  { role: "member", insightStatus: "no", read: REFUSED, reply: REFUSED },
  { role: "member", insightStatus: "pending", read: ALLOWED, reply: ALLOWED },
  { role: "member", insightStatus: "posted", read: ALLOWED, reply: ALLOWED },
  { role: "member", insightStatus: "flagged", read: REFUSED, reply: REFUSED },
  { role: "member", insightStatus: "removed", read: REFUSED, reply: REFUSED },
  { role: "member", insightStatus: "withdrawn", read: REFUSED, reply: REFUSED },
  { role: "writer", insightStatus: "no", read: ALLOWED, reply: REFUSED },
  { role: "writer", insightStatus: "posted", read: ALLOWED, reply: ALLOWED },
];

describe.each(VIEWERS)(
  "a $role with $insightStatus insight",
  ({ role, insightStatus, read, reply }) => {
    async function arrangeDiscussion() {
      const viewer = await createTestUser(server);
      const article = await createTestArticle(server, {
        author: role === "writer" ? viewer : undefined,
      });
      if (insightStatus !== "no")
        await createTestInsight(server, { article, user: viewer, status: insightStatus });
      return { viewer, article, insight: await createTestInsight(server, { article }) };
    }

    it(`reads the discussion: ${read ?? "allowed"}`, async () => {
      const { viewer, article } = await arrangeDiscussion();
      expect((await viewer.get(`/articles/${article.id}/discussion`)).body.code).toBe(read);
    });

    it(`reads a thread: ${read ?? "allowed"}`, async () => {
      const { viewer, insight } = await arrangeDiscussion();
      expect((await viewer.get(`/insights/${insight.id}/replies`)).body.code).toBe(read);
    });

    it(`follows: ${read ?? "allowed"}`, async () => {
      const { viewer, article } = await arrangeDiscussion();
      expect((await viewer.put(`/follows/discussion/${article.id}`)).body.code).toBe(read);
    });

    it(`subscribes: ${read ?? "allowed"}`, async () => {
      const { viewer, article } = await arrangeDiscussion();
      const socket = await openSocket(server, viewer);
      expect((await socket.subscribe(article.id)).code).toBe(read);
    });

    it(`replies: ${reply ?? "allowed"}`, async () => {
      const { viewer, insight } = await arrangeDiscussion();
      expect((await postReply(viewer, insight)).body.code).toBe(reply);
    });
  },
);

describe("a guest", () => {
  it("cannot read", async () => {
    const article = await createTestArticle(server);
    expect((await createClient(server).get(`/articles/${article.id}/discussion`)).status).toBe(401);
  });

  it("cannot reply", async () => {
    const insight = await createTestInsight(server, { article: await createTestArticle(server) });
    expect((await postReply(createClient(server), insight)).status).toBe(401);
  });

  it("cannot open a socket", async () => {
    await expect(openSocket(server, {})).rejects.toThrow("401");
  });
});

describe.each(["flagged", "removed"])("a %s article", (status) => {
  it("hides its discussion from participants", async () => {
    const article = await createTestArticle(server, { status });
    const participant = await createParticipant(server, article);
    const response = await participant.get(`/articles/${article.id}/discussion`);
    expect(response.body.code).toBe("article_unavailable");
  });

  it("takes no reply, even from its writer", async () => {
    const writer = await createTestUser(server);
    const article = await createTestArticle(server, { status, author: writer });
    const insight = await createTestInsight(server, { article, user: writer });
    expect((await postReply(writer, insight)).body.code).toBe("article_unavailable");
  });

  it.each([
    ["its author", 200],
    ["a moderator", 200],
    ["a member", 404],
  ])("answers %s with %i", async (viewerName, expectedStatus) => {
    const viewer = await createTestUser(server, {
      role: viewerName === "a moderator" ? "moderator" : "member",
    });
    const article = await createTestArticle(server, {
      status,
      author: viewerName === "its author" ? viewer : undefined,
    });
    expect((await viewer.get(`/articles/${article.id}`)).status).toBe(expectedStatus);
  });
});
