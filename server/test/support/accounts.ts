import { createClient } from "./client.ts";
import { createDraftWithPhoto, createTestDraft, publishTestDraft } from "./drafts.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "./factories.ts";
import {
  createTestModerator,
  postAppeal,
  postDecision,
  postReport,
  toTarget,
} from "./moderation.ts";
import type { TestServer } from "./testServer.ts";

/** Signs in by email code, and returns the response body with an HTTP client. */
export async function signInByCode(server: TestServer, email: string) {
  const guest = createClient(server);
  await guest.post("/auth/email", { email, language: "en" }).expect(204);
  const code = await server.mailServer.getLatestCode(email);
  const { body } = await guest.post("/auth/verify", { email, code }).expect(200);
  return { ...body, ...createClient(server, body.token) };
}

/**
 * Creates a member who has written one of everything, and `other`, who has replied to, reported
 * and written an insight on the member's texts.
 */
export async function createActiveAccount(server: TestServer) {
  const profile = { email: "tamar@example.com", displayName: "Tamar Gal", bio: "Keeps bees." };
  const user = await createTestUser(server, profile);
  const other = await createTestUser(server, { displayName: "Omer Katz" });

  const { photo, draft: article } = await createDraftWithPhoto(user);
  await publishTestDraft(user, article).expect(200);
  const draft = await createTestDraft(user, { title: "An unfinished thought on bees" });

  const otherArticle = await createTestArticle(server, {
    author: other,
    title: "Rivers move sideways",
    teaser: "A bend grows until the water cuts it off.",
    sections: [{ text: "The outer bank erodes.", photo: null }],
    takeaway: "No river stays straight.",
  });
  const insight = await createTestInsight(server, {
    article: otherArticle,
    user,
    text: "Bends feed themselves.",
  });
  const otherReply = await createTestReply(server, { insight, user: other, text: "So do habits." });
  const reply = await createTestReply(server, { insight, user, text: "My honey is half price." });
  const otherInsight = await createTestInsight(server, { article, user: other });

  const replyTarget = toTarget("reply", reply);
  await postReport(other, replyTarget).expect(204);
  await postReport(other, toTarget("user", user)).expect(204);
  await postDecision(await createTestModerator(server), replyTarget, "remove");
  const appeal = (await postAppeal(user, replyTarget).expect(200)).body;
  const reportNote = "This reads like a slogan.";
  await postReport(user, toTarget("reply", otherReply), reportNote).expect(204);
  await user
    .post("/read-events", { events: [{ articleId: otherArticle.id, kind: "finished" }] })
    .expect(204);

  const ownTexts = [
    ...Object.values(profile),
    article.title,
    article.teaser,
    article.sections[0].text,
    article.sections[0].caption,
    article.takeaway,
    draft.title,
    insight.text,
    reply.text,
    reportNote,
    appeal.text,
  ];
  return { user, other, article, photo, insight, otherArticle, otherInsight, otherReply, ownTexts };
}
