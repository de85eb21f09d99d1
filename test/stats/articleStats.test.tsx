import { act, screen } from "@testing-library/react-native";

import { describeReach } from "@/features/stats/reach";
import { createTranslator } from "@/i18n";
import { createFakeBackend, renderScreen, SAMPLE_ARTICLES, SAMPLE_USERS } from "@test/support";

import { getReadEvents } from "../../dev/fake/feed";
import { SAMPLE_INSIGHT } from "../../dev/fake/insights";

const articleId = SAMPLE_ARTICLES.health.id;

function openStats(readKinds = [], user = SAMPLE_USERS.writer) {
  const backend = createFakeBackend();
  const events = readKinds.map((kind, index) => ({ readerId: `reader-${index}`, articleId, kind }));
  getReadEvents(backend.state).push(...events);
  return renderScreen("ArticleStats", { articleId }, { backend, user });
}

describe("the stats screen", () => {
  it("shows each count and the finish rate", async () => {
    await openStats(["seen", "opened", "opened", "finished"]);

    expect(await screen.findByLabelText("Seen: 4")).toBeOnTheScreen();
    expect(screen.getByLabelText("Opened: 3")).toBeOnTheScreen();
    expect(screen.getByLabelText("Finished: 1")).toBeOnTheScreen();
    expect(screen.getByText("33%")).toBeOnTheScreen();
  });

  it("updates the counts on a pull to refresh", async () => {
    const { backend } = await openStats();
    await screen.findByLabelText("Seen: 0");
    getReadEvents(backend.state).push({ readerId: "guest", articleId, kind: "seen" });

    await act(() => screen.getByTestId("stats-list").props.refreshControl.props.onRefresh());

    expect(await screen.findByLabelText("Seen: 1")).toBeOnTheScreen();
  });

  it("lists readers' insights", async () => {
    await openStats();

    expect(await screen.findByText(SAMPLE_INSIGHT.text)).toBeOnTheScreen();
  });

  it("shows nothing of another writer's article", async () => {
    await openStats([], SAMPLE_USERS.member);

    expect(await screen.findByText("This article is no longer available")).toBeOnTheScreen();
  });
});

describe("describeReach", () => {
  const { t } = createTranslator("en");
  const nextTier = { audienceLimit: 200, requiredOpenedCount: 20, requiredFinishRate: 0.4 };

  it("counts the opens that the next tier still needs", () => {
    const stats = { nextTier: { ...nextTier, openedCount: 17, finishedCount: 9 } };

    expect(describeReach(stats, t)).toMatch(/^After 3 more readers open it/);
  });

  it("never rounds a finish rate up to the required one", () => {
    const stats = { nextTier: { ...nextTier, openedCount: 1000, finishedCount: 399 } };

    expect(describeReach(stats, t)).toMatch(/^39% /);
  });

  it("says when there is no next tier", () => {
    expect(describeReach({ nextTier: null }, t)).toMatch(/widest reach/);
  });
});
