import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../server/test/support/factories.ts";
import { createTestModerator, createTestTarget } from "../server/test/support/moderation.ts";
import { expect, test } from "./support/fixtures.ts";

test("a block hides the person's articles, insights and replies, and clears them from the device", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const rex = await createTestUser(server, { displayName: "Rex Stone" });
  const article = await createTestArticle(server);
  const ownInsight = await createTestInsight(server, { article, user });
  const { id: rexArticleId, title } = await createTestArticle(server, {
    author: rex,
    title: "Bees choose by dancing",
  });
  const insight = await createTestInsight(server, {
    article,
    user: rex,
    text: "Walking is overrated.",
  });
  const reply = await createTestReply(server, {
    insight: ownInsight,
    user: rex,
    text: "You are wrong.",
  });
  const app = await openApp({
    user,
    route: [
      { name: "Article", params: { articleId: rexArticleId } },
      { name: "Discussion", params: { articleId: article.id } },
    ],
  });
  const { page, t } = app;
  const getStoredCache = () => page.evaluate(() => localStorage.getItem("asimon.queries") ?? "");
  await expect(page.getByText(reply.text)).toBeVisible();
  await expect.poll(getStoredCache).toContain(title);

  await page
    .getByRole("button", { name: t("discussion.insightMenu", { name: "Rex Stone" }) })
    .tap();
  await page.getByRole("menuitem", { name: t("safety.block.action", { name: "Rex Stone" }) }).tap();
  await page.getByRole("button", { name: t("safety.block.confirm"), exact: true }).tap();

  await expect(page.getByText(t("safety.block.done", { name: "Rex Stone" }))).toBeVisible();
  await expect(page.getByText(ownInsight.text)).toBeVisible();
  await expect(page.getByText(insight.text)).toHaveCount(0);
  await expect(page.getByText(reply.text)).toHaveCount(0);
  await expect.poll(getStoredCache).not.toContain(rex.id);

  // The block has closed the article, so Back leads to the feed.
  await page.getByRole("button", { name: t("common.back") }).tap();
  await expect(page.getByText(article.title).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(title)).toHaveCount(0);
});

test("a reported reply is removed under a rule, and its author can appeal once", async ({
  server,
  openApp,
}) => {
  const { author, reader, article, text } = await createTestTarget(server, "reply");
  const discussionRoute = { name: "Discussion", params: { articleId: article.id } } as const;

  const { page: readerPage, t } = await openApp({ user: reader, route: discussionRoute });
  await readerPage
    .getByRole("button", { name: t("discussion.reply.menu", { name: "Rex Stone" }) })
    .tap();
  await readerPage.getByRole("menuitem", { name: t("safety.report.action") }).tap();
  await readerPage.getByRole("radio", { name: t("rules.advertising.name") }).tap();
  await readerPage.getByRole("button", { name: t("safety.report.send") }).tap();
  await readerPage.getByRole("button", { name: t("common.done") }).tap();

  const moderator = await createTestModerator(server);
  const { page: moderatorPage } = await openApp({
    user: moderator,
    route: { name: "ModerationQueue" },
  });
  await moderatorPage.getByRole("tab", { name: t("moderation.queues.reports.name") }).tap();
  await moderatorPage.getByRole("button", { name: t("moderation.review") }).tap();
  await moderatorPage.getByRole("button", { name: t("moderation.actions.remove") }).tap();
  await moderatorPage.getByRole("button", { name: t("moderation.removeButtons.reply") }).tap();
  await expect(moderatorPage.getByText(t("moderation.emptyTitle"))).toBeVisible();
  await expect(readerPage.getByText(text)).toHaveCount(0);

  const { page } = await openApp({ user: author });
  const appealButton = page.getByRole("button", { name: t("safety.appeal.action"), exact: true });
  await page.getByRole("button", { name: t("notifications.titleWithUnread") }).tap();
  await expect(
    page.getByText(t("notifications.removed.reply", { rule: "Advertising" })),
  ).toBeVisible();
  await appealButton.tap();
  await page.getByRole("textbox").fill("It was a tip, not an advert.");
  await page.getByRole("button", { name: t("safety.appeal.send") }).tap();
  await expect(page.getByText(t("safety.appeal.states.open.message"))).toBeVisible();
  await page.getByRole("button", { name: t("common.back") }).tap();

  await expect(
    page.getByRole("button", { name: t("safety.appeal.states.open.label") }),
  ).toBeVisible();
  await expect(appealButton).toHaveCount(0);
});
