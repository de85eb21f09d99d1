import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../server/test/support/factories.ts";
import {
  createTestModerator,
  postAppeal,
  postDecision,
  toTarget,
} from "../server/test/support/moderation.ts";
import type { TestApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";

const route = { name: "Notifications" } as const;

function getButton({ page }: TestApp, name: string) {
  return page.getByRole("button", { name });
}

function goBack({ page, t }: TestApp) {
  return page.getByRole("button", { name: t("common.back"), exact: true }).tap();
}

test("a followed writer's article opens from its notification", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const author = await createTestUser(server);
  await user.put(`/follows/writer/${author.id}`);
  const { title } = await createTestArticle(server, { author });
  const app = await openApp({ user, route });

  await getButton(app, title).tap();

  await expect(app.page.getByRole("heading", { name: title })).toBeVisible();
});

test("reading a followed discussion clears its notification", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server);
  await createTestInsight(server, { article, user });
  server.clock.advance(1000);
  const { text } = await createTestInsight(server, { article, text: "Timing beats effort." });
  const app = await openApp({ user, route });

  await getButton(app, app.t("notifications.posts", { count: 1 })).tap();
  await app.page.getByText(text).waitFor();
  await goBack(app);

  await expect(app.page.getByText(app.t("notifications.emptyTitle"))).toBeVisible();
});

test("a reply's notification says so when its article has been removed since", async ({
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server);
  const insight = await createTestInsight(server, { article, user });
  const member = await createTestUser(server);
  await createTestInsight(server, { article, user: member });
  const { text } = await createTestReply(server, { insight, user: member });
  const app = await openApp({ user, route });
  await getButton(app, text).waitFor();
  await postDecision(await createTestModerator(server), toTarget("article", article), "remove");

  await getButton(app, text).tap();

  await expect(app.page.getByText(app.t("article.unavailableTitle"))).toBeVisible();
});

test("an accepted appeal opens the restored article", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const article = await createTestArticle(server, { author: user, status: "removed" });
  await postAppeal(user, toTarget("article", article));
  await postDecision(await createTestModerator(server), toTarget("article", article), "reverse");
  const app = await openApp({ user, route });

  await getButton(app, app.t("notifications.reversed.article")).tap();

  await expect(app.page.getByRole("heading", { name: article.title })).toBeVisible();
});

test("Settings drops the suspension once its reversal is listed", async ({ server, openApp }) => {
  const user = await createTestUser(server, { displayName: "Rex Stone" });
  const moderator = await createTestModerator(server);
  await postDecision(moderator, toTarget("user", user), "remove");
  await postAppeal(user, toTarget("user", user));
  const app = await openApp({ user, route: { name: "Settings" } });
  await app.page.getByText(app.t("safety.appeal.states.open.label")).waitFor();
  await postDecision(moderator, toTarget("user", user), "reverse");

  await app.page.getByRole("tab", { name: app.t("common.tabs.feed") }).tap();
  await getButton(app, app.t("notifications.title")).tap();
  await app.page.getByText(app.t("notifications.reversed.user")).waitFor();
  await goBack(app);
  await app.page.getByRole("tab", { name: app.t("common.tabs.settings") }).tap();

  await expect(getButton(app, "Rex Stone")).toBeVisible();
});
