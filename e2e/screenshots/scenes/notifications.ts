import { HOUR_MS, MINUTE_MS } from "../../../server/src/clock.ts";
import {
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
    writerName: "Maya Levin",
    memberName: "Omer Katz",
    newTitle: "Bread goes stale faster in the fridge",
    discussedTitle: "Bees choose a home by dancing",
    reply: "Same here. I moved my walk by an hour.",
    removedReply: "The shop by the station has the best deals.",
  },
  he: {
    writerName: "נועה ברק",
    memberName: "Omer Katz",
    newTitle: "לחם מתייבש מהר יותר במקרר",
    discussedTitle: "דבורים בוחרות בית בריקוד",
    reply: "גם אצלי. הקדמתי את ההליכה בשעה.",
    removedReply: "בחנות ליד התחנה יש מחירים מעולים.",
  },
};

export const scenes: Scenes = {
  async full({ server, openApp, capture, t, language }) {
    const texts = TEXTS[language];
    const user = await createTestUser(server, { uiLanguage: language });
    const writer = await createTestUser(server, { displayName: texts.writerName });
    const member = await createTestUser(server, { displayName: texts.memberName });

    server.clock.advance(-96 * HOUR_MS);
    const article = await createTestArticle(server, {
      title: texts.discussedTitle,
      topicId: "nature",
      language,
    });
    const insight = await createTestInsight(server, { article, user });
    await user.put(`/follows/writer/${writer.id}`);
    const removedReply = await createTestReply(server, { insight, user, text: texts.removedReply });
    await postDecision(
      await createTestModerator(server),
      toTarget("reply", removedReply),
      "remove",
    );

    server.clock.advance(70 * HOUR_MS);
    await createTestInsight(server, { article, user: member });
    await createTestInsight(server, { article });
    await createTestInsight(server, { article });
    await user.put("/notifications/read", { readUntil: server.clock.getNow().toISOString() });

    server.clock.advance(24 * HOUR_MS);
    await createTestArticle(server, { author: writer, title: texts.newTitle, language });
    server.clock.advance(115 * MINUTE_MS);
    await createTestReply(server, { insight, user: member, text: texts.reply });
    server.clock.reset();

    const app = await openApp({ user });
    const bell = app.page.getByRole("button", { name: t("notifications.titleWithUnread") });
    await bell.waitFor();
    await capture("notifications-bell");

    await bell.tap();
    await app.page.getByText(texts.reply).waitFor();
    await capture("notifications-full");

    await app.goOffline();
    await capture("notifications-cached");
  },

  async outcomes({ server, openApp, capture, t, language }) {
    const { removedReply: text, newTitle: title } = TEXTS[language];
    const user = await createTestUser(server, { uiLanguage: language });
    const moderator = await createTestModerator(server);
    const article = await createTestArticle(server, { author: user, title, status: "flagged" });
    await postDecision(moderator, toTarget("article", article), "approve");
    const insight = await createTestInsight(server, { article, user, text });
    const deletedReply = await createTestReply(server, { insight, user });
    await postDecision(moderator, toTarget("reply", deletedReply), "remove");
    await user.delete(`/replies/${deletedReply.id}`);
    await postDecision(moderator, toTarget("insight", insight), "remove");
    await postAppeal(user, toTarget("insight", insight));
    await postDecision(moderator, toTarget("insight", insight), "reverse");

    const { page } = await openApp({ user, route: { name: "Notifications" } });
    await page.getByText(t("notifications.deleted")).waitFor();
    await capture("notifications-outcomes");
  },

  async states({ server, openApp, capture, captureRequestStates, t, language }) {
    const user = await createTestUser(server, { uiLanguage: language });
    const options = { user, route: { name: "Notifications" } } as const;
    await captureRequestStates("notifications", "/notifications", options);

    const { page } = await openApp(options);
    await page.getByText(t("notifications.emptyTitle")).waitFor();
    await capture("notifications-empty");
  },
};
