import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/clock.ts";
import { createDraftWithPhoto, publishTestDraft } from "../support/drafts.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../support/factories.ts";
import { postInsight, postReply } from "../support/posts.ts";
import { openSocket, openSubscribedSocket } from "../support/socket.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

/**
 * `viewer` follows `other` and has an insight on one of their two articles. On the viewer's own
 * article, `other` has an insight with a third member's reply, and a reply to the viewer's insight.
 */
async function createScenario() {
  const [viewer, other, third] = await Promise.all([
    createTestUser(server),
    createTestUser(server),
    createTestUser(server),
  ]);
  await viewer.put(`/follows/writer/${other.id}`);
  const { draft, photo } = await createDraftWithPhoto(other);
  const article = (await publishTestDraft(other, draft).expect(200)).body;
  const journalArticle = await createTestArticle(server, { author: other, title: "Bees dance" });
  await createTestInsight(server, { article: journalArticle, user: viewer });

  const ownArticle = await createTestArticle(server, { author: viewer, title: "Dunes walk" });
  await createTestInsight(server, { article: ownArticle, user: third });
  const ownInsight = await createTestInsight(server, { article: ownArticle, user: viewer });
  server.clock.advance(MINUTE_MS);
  const insight = await createTestInsight(server, { article: ownArticle, user: other });
  const threadReply = await createTestReply(server, { insight, user: third });
  const reply = await createTestReply(server, { insight: ownInsight, user: other });
  return {
    viewer,
    other,
    third,
    article,
    photo,
    journalArticle,
    ownArticle,
    ownInsight,
    insight,
    threadReply,
    reply,
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Each entry gives a path, and a value that its response contains only without the block. */
const READ_PATHS: Record<string, (scenario: Scenario) => [path: string, value: string]> = {
  "Following feed": (s) => ["/feed/following", s.article.id],
  article: (s) => [`/articles/${s.article.id}`, s.article.title],
  "short link": (s) => [`/links/${s.journalArticle.shortCode}`, s.journalArticle.id],
  profile: (s) => [`/users/${s.other.id}`, "displayName"],
  "profile's articles": (s) => [`/users/${s.other.id}/articles`, s.article.id],
  "article's discussion": (s) => [`/articles/${s.journalArticle.id}/discussion`, "viewerInsight"],
  "title in the journal": (s) => ["/journal", s.journalArticle.title],
  insight: (s) => [`/articles/${s.ownArticle.id}/discussion`, s.insight.id],
  "reply preview": (s) => [`/articles/${s.ownArticle.id}/discussion`, s.reply.id],
  "reply page": (s) => [`/insights/${s.ownInsight.id}/replies`, s.reply.id],
  "thread under the insight": (s) => [`/insights/${s.insight.id}/replies`, s.threadReply.id],
  "insight in the stats": (s) => [`/articles/${s.ownArticle.id}/stats/insights`, s.insight.id],
  "reply notification": (s) => ["/notifications", s.reply.id],
  "article notification": (s) => ["/notifications", s.article.id],
  "discussion notification": () => ["/notifications", "postCount"],
  "unread state": () => ["/notifications/unread", "true"],
};

describe.each([
  ["the viewer blocks the other", (s: Scenario) => s.viewer.put(`/blocks/${s.other.id}`)],
  ["the other blocks the viewer", (s: Scenario) => s.other.put(`/blocks/${s.viewer.id}`)],
])("when %s", (_direction, putBlock) => {
  it.each(Object.entries(READ_PATHS))("hides the %s", async (_name, getCase) => {
    const scenario = await createScenario();
    const [path, value] = getCase(scenario);
    expect((await scenario.viewer.get(path).expect(200)).text).toContain(value);

    await putBlock(scenario).expect(204);

    const response = await scenario.viewer.get(path);
    expect([200, 404]).toContain(response.status);
    expect(response.text).not.toContain(value);
  });

  it.each(["/articles/{id}", "/articles/{id}/discussion", "/articles/{id}/stats", "/me/articles"])(
    "leaves the insight out of the count at %s",
    async (path) => {
      const scenario = await createScenario();
      async function getInsightCount() {
        const { body } = await scenario.viewer
          .get(path.replace("{id}", scenario.ownArticle.id))
          .expect(200);
        return body.insightCount ?? body.items[0].insightCount;
      }
      const initialCount = await getInsightCount();

      await putBlock(scenario);

      expect(await getInsightCount()).toBe(initialCount - 1);
    },
  );

  it("hides a card that For You has already served", async () => {
    const scenario = await createScenario();
    const { viewer, article } = scenario;
    expect((await viewer.post("/feed/for-you", {})).text).toContain(article.id);

    await putBlock(scenario);

    expect((await viewer.post("/feed/for-you", {}).expect(200)).text).not.toContain(article.id);
  });

  it("hides the article's photo", async () => {
    const scenario = await createScenario();
    await scenario.viewer.get(`/photos/${scenario.photo.id}`).expect(200);

    await putBlock(scenario);

    await scenario.viewer.get(`/photos/${scenario.photo.id}`).expect(404);
  });

  it("refuses a reply to the other's insight", async () => {
    const scenario = await createScenario();

    await putBlock(scenario);

    await postReply(scenario.viewer, scenario.insight).expect(404);
  });

  it("refuses a new follow", async () => {
    const scenario = await createScenario();

    await putBlock(scenario);

    await scenario.viewer.put(`/follows/writer/${scenario.other.id}`).expect(404);
  });

  it("refuses a subscription to the other's discussion", async () => {
    const scenario = await createScenario();
    const client = await openSocket(server, scenario.viewer);

    await putBlock(scenario);

    expect(await client.subscribe(scenario.journalArticle.id)).toMatchObject({ type: "error" });
  });

  it("sends an open socket nothing by the other or under their insight", async () => {
    const scenario = await createScenario();
    const { viewer, other, third } = scenario;
    const article = await createTestArticle(server);
    await createTestInsight(server, { article, user: viewer });
    const thirdInsight = await createTestInsight(server, { article, user: third });
    const client = await openSubscribedSocket(server, viewer, article);
    await putBlock(scenario);

    const otherInsight = (await postInsight(other, article).expect(200)).body;
    await postReply(other, thirdInsight).expect(200);
    await server.runJobs();
    await postReply(third, otherInsight).expect(200);
    await server.runJobs();
    // Frames arrive in commit order, so this reply shows that the earlier posts were withheld.
    const { id } = (await postReply(third, thirdInsight).expect(200)).body;
    await server.runJobs();

    await client.waitForFrame((frame) => frame.type === "reply.posted" && frame.reply.id === id);
    expect(client.frames).toHaveLength(1);
  });
});
