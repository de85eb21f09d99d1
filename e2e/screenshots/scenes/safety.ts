import {
  createTestBlock,
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../../../server/test/support/factories.ts";
import {
  createTestModerator,
  postAppeal,
  postDecision,
  toTarget,
} from "../../../server/test/support/moderation.ts";
import type { Scenes } from "../scene.ts";

const TEXTS = {
  en: {
    insight:
      "Distance is why I carry Zeiss binoculars. The shop by the station has the best deals.",
    appeal: "I have nothing to do with that shop. It was just a tip for other hikers.",
    note: "The same link is in three other discussions.",
  },
  he: {
    insight: "בשביל מראות כאלה קניתי משקפת. בחנות ליד התחנה יש מחירים מעולים.",
    appeal: "אין לי שום קשר לחנות. זה היה רק טיפ למטיילים.",
    note: "אותו קישור מופיע בעוד שלושה דיונים.",
  },
};
const UNKNOWN_TARGET = toTarget("reply", { id: "00000000-0000-4000-8000-000000000000" });

export const scenes: Scenes = {
  async report({ loadSample, openApp, capture, t, language }) {
    const { reader, writer, article } = await loadSample();
    const params = {
      ...toTarget("article", article),
      authorId: writer.id,
      authorName: writer.displayName,
    };
    const app = await openApp({
      user: reader,
      route: [
        { name: "Article", params: { articleId: article.id } },
        { name: "Report", params },
      ],
    });
    const { page } = app;
    const sendButton = page.getByRole("button", { name: t("safety.report.send") });
    await page.getByRole("radio", { name: t("rules.advertising.name") }).tap();
    await capture("report-form");

    const failure = await app.failRoute("POST /reports");
    await page.getByRole("textbox", { name: t("safety.report.note") }).fill(TEXTS[language].note);
    await sendButton.tap();
    await page.getByRole("alert").waitFor();
    await capture("report-error");

    await failure.release();
    await sendButton.tap();
    await page.getByRole("heading", { name: t("safety.report.sentTitle") }).waitFor();
    await capture("report-sent");

    await page
      .getByRole("button", { name: t("safety.block.action", { name: params.authorName ?? "" }) })
      .tap();
    await page.getByText(t("safety.block.message")).waitFor();
    await capture("block-confirmation");
  },

  async appeal({ server, loadSample, openApp, capture, t, language }) {
    const { article } = await loadSample();
    const user = await createTestUser(server, { uiLanguage: language });
    const insight = await createTestInsight(server, {
      article,
      user,
      text: TEXTS[language].insight,
    });
    const target = toTarget("insight", insight);
    const moderator = await createTestModerator(server);
    await postDecision(moderator, target, "remove");

    const app = await openApp({ user, route: { name: "Appeal", params: target } });
    const { page } = app;
    await page.getByRole("textbox").waitFor();
    await capture("appeal-form");

    await page.getByRole("textbox").fill(TEXTS[language].appeal);
    await page.getByRole("button", { name: t("safety.appeal.send") }).tap();
    await page.getByText(t("safety.appeal.states.open.label")).waitFor();
    await capture("appeal-open");

    await postDecision(moderator, target, "reverse");
    await app.restart();
    await app.page.getByText(t("safety.appeal.states.reversed.label")).waitFor();
    await capture("appeal-accepted");
  },

  async removalNotice({ server, openApp, capture, t, language }) {
    const user = await createTestUser(server, { uiLanguage: language });
    const article = await createTestArticle(server);
    const insight = await createTestInsight(server, { article, user });
    const replyOptions = {
      insight,
      user,
      text: TEXTS[language].insight,
      status: "removed",
    } as const;
    await createTestReply(server, replyOptions);
    await postAppeal(user, toTarget("reply", await createTestReply(server, replyOptions)));

    const { page } = await openApp({
      user,
      route: { name: "Discussion", params: { articleId: article.id } },
    });
    await page.getByText(t("safety.appeal.states.open.label")).waitFor();
    await capture("removal-notice");
  },

  async suspension({ server, openApp, capture, t, language }) {
    const user = await createTestUser(server, {
      uiLanguage: language,
      bio: TEXTS[language].insight,
    });
    const target = toTarget("user", user);
    const moderator = await createTestModerator(server);
    await postDecision(moderator, target, "remove");
    await user.post("/appeals", { ...target, text: TEXTS[language].appeal });
    await postDecision(moderator, target, "uphold");

    const { page } = await openApp({ user, route: { name: "Appeal", params: target } });
    await page.getByText(t("safety.appeal.states.upheld.label")).waitFor();
    await capture("appeal-declined");
  },

  async suspendedWriter({ server, loadSample, openApp, capture, t }) {
    const { reader, ownArticle } = await loadSample();
    await postDecision(await createTestModerator(server), toTarget("user", reader), "remove");

    const { page } = await openApp({
      user: reader,
      route: { name: "Article", params: { articleId: ownArticle.id } },
    });
    await page
      .getByRole("button", { name: t("safety.appeal.action") })
      .first()
      .waitFor();
    await page.getByTestId("article-content").locator("img").first().waitFor();
    await capture("suspended-article");
  },

  async removedArticle({ server, loadSample, openApp, capture }) {
    const { reader, ownArticle } = await loadSample();
    const target = toTarget("article", ownArticle);
    await postDecision(await createTestModerator(server), target, "remove");

    const { page } = await openApp({ user: reader, route: { name: "Appeal", params: target } });
    await page.getByRole("textbox").waitFor();
    await capture("appeal-article");
  },

  async appealStates({ server, openApp, capture, captureRequestStates, t, language }) {
    const user = await createTestUser(server, { uiLanguage: language });
    const options = { user, route: { name: "Appeal", params: UNKNOWN_TARGET } } as const;
    await captureRequestStates("appeal", "/removals/*/*", options);

    const { page } = await openApp(options);
    await page.getByText(t("safety.removal.goneTitle")).waitFor();
    await capture("appeal-gone");
  },

  async blockedUsers({ server, loadSample, openApp, capture, t }) {
    const { reader, members } = await loadSample();
    for (const member of [members.rex, members.tamar, members.theo]) {
      await createTestBlock(server, reader, member);
    }
    const { page } = await openApp({ user: reader, route: { name: "BlockedUsers" } });
    await page.getByText(t("safety.blocked.introduction")).waitFor();
    await capture("blocked-full");
  },

  async blockedStates({ server, openApp, capture, captureRequestStates, t, language }) {
    const user = await createTestUser(server, { uiLanguage: language });
    const options = { user, route: { name: "BlockedUsers" } } as const;
    await captureRequestStates("blocked", "/blocks", options);

    const { page } = await openApp(options);
    await page.getByText(t("safety.blocked.emptyTitle")).waitFor();
    await capture("blocked-empty");
  },

  async rules({ openApp, capture, t }) {
    const { page } = await openApp({ route: { name: "Rules" } });
    await page.getByText(t("safety.rules.subtitle")).waitFor();
    await capture("rules-top");

    await page.getByText(t("safety.rules.steps.appeal.text")).scrollIntoViewIfNeeded();
    await capture("rules-end");
  },
};
