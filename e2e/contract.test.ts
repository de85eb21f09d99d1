// The same requests go to the real server and to dev/fakeApi.ts, which the screen tests rely on.
import { randomUUID } from "node:crypto";

import { createFakeBackend, createServerBackend } from "./support/contractBackends.ts";
import { test as baseTest, expect } from "./support/fixtures.ts";

const TEXT = "I don't need a workout, I need better timing.";
const TODAY = new Date().toISOString().slice(0, 10);

async function signUp(backend, displayName = "Lia Baron") {
  const email = `${randomUUID()}@example.com`;
  const guest = backend.createClient();
  await guest.POST("/auth/email", { body: { email, language: "en" } });
  const code = await backend.getSignInCode(email);
  const session = await guest.POST("/auth/verify", { body: { email, code } });
  const api = backend.createClient(session.data.token);
  await api.PATCH("/me", { body: { displayName } });
  const params = { path: { id: backend.articleId } };

  return {
    api,
    getDiscussion: () => api.GET("/articles/{id}/discussion", { params }),
    getViewerInsight: async () => (await api.GET("/articles/{id}", { params })).data.viewerInsight,
    writeInsight: (id = randomUUID()) =>
      api.POST("/articles/{id}/insights", { params, body: { id, text: TEXT, localDate: TODAY } }),
    writeReply: (insightId, id = randomUUID()) =>
      api.POST("/insights/{id}/replies", {
        params: { path: { id: insightId } },
        body: { id, text: "Same here." },
      }),
    deleteInsight: (id) => api.DELETE("/insights/{id}", { params: { path: { id } } }),
  };
}

/** Returns a new member whose insight has posted. */
async function joinDiscussion(backend, displayName) {
  const member = await signUp(backend, displayName);
  const { data } = await member.writeInsight();
  await expect.poll(member.getViewerInsight).toMatchObject({ status: "posted" });
  return { ...member, insightId: data.id };
}

function getRefusal({ response, error }) {
  return [response.status, error?.code];
}

const BACKEND_FIXTURES = {
  server: async ({ server }, provide) => provide(await createServerBackend(server)),
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  fake: async ({}, provide) => provide(createFakeBackend()),
};

for (const [name, backend] of Object.entries(BACKEND_FIXTURES)) {
  const test = baseTest.extend({ backend });

  test.describe(name, () => {
    test("refuses the discussion to a member without an insight", async ({ backend }) => {
      const member = await signUp(backend);

      expect(getRefusal(await member.getDiscussion())).toEqual([403, "insight_required"]);
    });

    test("stores a new insight as pending", async ({ backend }) => {
      const member = await signUp(backend);

      const { data } = await member.writeInsight();

      expect(data).toMatchObject({ text: TEXT, status: "pending", topicId: "health", revision: 1 });
    });

    test("opens the discussion with the viewer's insight first", async ({ backend }) => {
      const member = await joinDiscussion(backend);
      const laterMember = await joinDiscussion(backend, "Omer Katz");

      expect((await member.getDiscussion()).data).toMatchObject({
        items: [{ id: member.insightId }, { id: laterMember.insightId }],
        insightCount: 2,
        isFollowing: true,
        canReply: true,
        nextCursor: null,
      });
    });

    test("lists the insight in this month's journal", async ({ backend }) => {
      const member = await joinDiscussion(backend);

      const query = { month: TODAY.slice(0, 7) };
      const { data } = await member.api.GET("/journal", { params: { query } });

      expect(data.items).toMatchObject([{ id: member.insightId, text: TEXT, topicId: "health" }]);
    });

    test("returns the stored insight for a repeated id", async ({ backend }) => {
      const member = await joinDiscussion(backend);

      const { data } = await member.writeInsight(member.insightId);

      expect(data).toMatchObject({ id: member.insightId, status: "posted" });
    });

    test("refuses a second insight under another id", async ({ backend }) => {
      const member = await joinDiscussion(backend);

      expect(getRefusal(await member.writeInsight())).toEqual([409, "insight_exists"]);
    });

    test("returns an edited insight to pending", async ({ backend }) => {
      const { api, insightId } = await joinDiscussion(backend);

      const { data } = await api.PATCH("/insights/{id}", {
        params: { path: { id: insightId } },
        body: { text: "Timing beats effort.", revision: 1 },
      });

      expect(data).toMatchObject({ text: "Timing beats effort.", status: "pending", revision: 2 });
    });

    test("stores a repeated reply once", async ({ backend }) => {
      const member = await joinDiscussion(backend);
      const id = randomUUID();

      await member.writeReply(member.insightId, id);
      await member.writeReply(member.insightId, id);

      expect((await member.getDiscussion()).data.items[0].replies.items).toMatchObject([{ id }]);
    });

    test("does not revive a deleted insight", async ({ backend }) => {
      const member = await joinDiscussion(backend);

      await member.deleteInsight(member.insightId);

      expect(getRefusal(await member.writeInsight(member.insightId))).toEqual([
        410,
        "item_deleted",
      ]);
    });

    test("keeps replies under the placeholder of a deleted insight", async ({ backend }) => {
      const author = await joinDiscussion(backend);
      const replier = await joinDiscussion(backend, "Omer Katz");
      await replier.writeReply(author.insightId);

      await author.deleteInsight(author.insightId);

      expect((await replier.getDiscussion()).data.items[1]).toMatchObject({
        status: "withdrawn",
        author: null,
        text: null,
        replies: { items: [{ text: "Same here." }] },
      });
    });
  });
}
