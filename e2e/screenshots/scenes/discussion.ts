import { randomUUID } from "node:crypto";

import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../../../server/test/support/factories.ts";
import {
  getInsightInput,
  getReplyInput,
  getVisibleText,
  sendInsight,
  sendReply,
} from "../../support/discussion.ts";
import { expireSessions } from "../../support/signIn.ts";
import type { Scenes } from "../scene.ts";

const TEXTS = {
  en: {
    name: "Lia Baron",
    title: "Why a short walk after dinner does so much",
    insight: "What looks solid is only moving too slowly for me to notice.",
    otherInsight: "Patience is a kind of eyesight.",
    reply: "I hadn't thought of it that way.",
    otherReply: "That changed how I read the ending.",
  },
  he: {
    name: "ליה ברון",
    title: "למה הליכה קצרה אחרי ארוחת הערב עושה כל כך הרבה",
    insight: "מה שנראה לי קבוע פשוט זז לאט מכדי שאשים לב.",
    otherInsight: "סבלנות היא סוג של ראייה.",
    reply: "לא חשבתי על זה ככה.",
    otherReply: "זה שינה לי את הקריאה של הסוף.",
  },
};

function toRoute(article: { id: string }, name: "Article" | "Discussion" = "Discussion") {
  return { name, params: { articleId: article.id } };
}

export const scenes: Scenes = {
  async joining({ server, loadSample, openApp, capture, language, t }) {
    const { article } = await loadSample();
    const texts = TEXTS[language];
    const user = await createTestUser(server, { uiLanguage: language, displayName: texts.name });
    const app = await openApp({ user, route: toRoute(article) });
    await getVisibleText(app, t("discussion.locked.title")).waitFor();
    await capture("discussion-locked");

    await app.page.getByRole("button", { name: t("discussion.locked.action") }).tap();
    await sendInsight(app, texts.insight);
    await app.page.getByRole("button", { name: t("discussion.following") }).waitFor();
    await capture("discussion-joined");

    await app.page.getByRole("button", { name: t("common.edit") }).tap();
    await getInsightInput(app).fill(texts.otherInsight);
    await capture("discussion-editing");
  },

  async full({ server, loadSample, openApp, capture, language, t }) {
    const { reader, article } = await loadSample();
    const texts = TEXTS[language];
    const app = await openApp({ user: reader, route: toRoute(article) });
    const replyButtons = app.page.getByText(t("discussion.reply.action"), { exact: true });
    await replyButtons.first().waitFor();
    await capture("discussion-full");

    const user = await createTestUser(server, { displayName: texts.name });
    const body = { id: randomUUID(), text: texts.insight, localDate: "2027-01-10" };
    await user.post(`/articles/${article.id}/insights`, body);
    await server.runJobs();
    await replyButtons.first().tap();
    await getVisibleText(app, t("discussion.newInsightCount", { count: 1 })).waitFor();
    await capture("discussion-replying");

    await getReplyInput(app).fill(`${texts.reply} `.repeat(60).slice(0, 1000));
    await capture("discussion-long-reply");

    await app.goOffline();
    await sendReply(app, texts.reply);
    await getVisibleText(app, t("writeQueue.status.queued")).waitFor();
    await capture("discussion-queued-reply");

    app.failRoute("POST /insights/*/replies", "account_suspended");
    await app.goOnline();
    await getVisibleText(app, t("errors.codes.account_suspended")).waitFor();
    await capture("discussion-refused-reply");
  },

  async requestStates({ loadSample, captureRequestStates }) {
    const { reader, article } = await loadSample();
    const options = { user: reader, route: toRoute(article) };
    await captureRequestStates("discussion", "/articles/*/discussion", options);
  },

  async unsentInsight({ server, openApp, capture, language, t }) {
    const texts = TEXTS[language];
    const user = await createTestUser(server, { uiLanguage: language, displayName: texts.name });
    const article = await createTestArticle(server, { language, title: texts.title });
    const app = await openApp({ user, route: toRoute(article, "Article") });
    await getInsightInput(app).waitFor();
    await app.goOffline();
    await sendInsight(app, texts.insight);
    await getVisibleText(app, t("discussion.states.unsent.title")).waitFor();
    await capture("discussion-queued-insight");

    app.failRoute("POST /articles/*/insights");
    await app.goOnline();
    await getVisibleText(app, t("writeQueue.backingOff")).waitFor();
    await capture("discussion-retrying");

    await app.goOffline();
    await createTestInsight(server, { article, user, text: texts.otherInsight });
    app.releaseRoutes();
    await app.goOnline();
    await getVisibleText(app, t("errors.codes.insight_exists")).waitFor();
    await getVisibleText(app, t("discussion.states.empty.title")).waitFor();
    await capture("discussion-conflict");
  },

  async ownInsight({ server, openApp, capture, language, t }) {
    const texts = TEXTS[language];
    const states = { empty: "posted", flagged: "flagged", removed: "removed" } as const;
    for (const name of ["empty", "flagged", "removed"] as const) {
      const article = await createTestArticle(server, { language, title: texts.title });
      const user = await createTestUser(server, { uiLanguage: language, displayName: texts.name });
      await createTestInsight(server, { article, user, status: states[name], text: texts.insight });
      const app = await openApp({ user, route: toRoute(article) });
      await getVisibleText(app, t(`discussion.states.${name}.title`)).waitFor();
      await capture(`discussion-${name}`);
      await app.page.close();
    }
  },

  async placeholders({ server, openApp, capture, language, t }) {
    const texts = TEXTS[language];
    const user = await createTestUser(server, { uiLanguage: language });
    const author = await createTestUser(server, { displayName: texts.name });
    const article = await createTestArticle(server, { language, title: texts.title });
    const ownInsight = await createTestInsight(server, { article, user, text: texts.insight });
    const insight = await createTestInsight(server, { article, user: author, status: "withdrawn" });
    await createTestReply(server, { insight, user: author, text: texts.otherReply });
    await createTestReply(server, { insight, user, text: texts.reply, status: "removed" });
    await createTestReply(server, {
      insight: ownInsight,
      user,
      text: texts.reply,
      status: "flagged",
    });
    const app = await openApp({ user, route: toRoute(article) });
    await getVisibleText(app, t("discussion.placeholders.withdrawn")).waitFor();
    await capture("discussion-placeholders");
  },

  async expiredSession({ server, loadSample, openApp, capture, language, t }) {
    const { reader, article } = await loadSample();
    const app = await openApp({ user: reader, route: toRoute(article) });
    await app.page.getByText(t("discussion.reply.action"), { exact: true }).first().waitFor();
    await app.goOffline();
    await sendReply(app, TEXTS[language].reply);
    expireSessions(server);
    await app.goOnline();
    await getVisibleText(app, t("signIn.email.expiredTitle")).waitFor();
    await capture("discussion-expired-session");
  },

  async suspended({ server, openApp, capture, language, t }) {
    const texts = TEXTS[language];
    const user = await createTestUser(server, {
      uiLanguage: language,
      suspensionRuleId: "advertising",
    });
    const article = await createTestArticle(server, { language, title: texts.title });
    await createTestInsight(server, { article, user, text: texts.insight });
    const app = await openApp({ user, route: toRoute(article) });
    await getVisibleText(app, t("rules.advertising.name")).waitFor();
    await capture("discussion-suspended");
  },

  async writer({ loadSample, openApp, capture, t }) {
    const { reader, ownArticle } = await loadSample();
    const app = await openApp({ user: reader, route: toRoute(ownArticle) });
    await getVisibleText(app, t("discussion.readOnly.needsInsight")).waitFor();
    await capture("discussion-writer");
  },

  async unavailable({ server, openApp, capture, language, t }) {
    const user = await createTestUser(server, { uiLanguage: language });
    const article = await createTestArticle(server, { status: "removed" });
    const app = await openApp({ user, route: toRoute(article) });
    await getVisibleText(app, t("discussion.states.unavailable.title")).waitFor();
    await capture("discussion-unavailable");
  },
};
