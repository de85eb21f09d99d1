import { getCurrentRouteName, SAMPLE_ARTICLES, SAMPLE_USERS, signInAs } from "@test/support";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { signOut } from "@/api";
import { expireSession } from "@/api/session";
import { useSessionStore } from "@/stores/sessionStore";

import {
  createJournalBackend,
  INSIGHT_TEXT,
  openEntryMenu,
  renderJournal,
  submitInsight,
} from "./journalSetup";

const EMPTY_TITLE = "Your insights will collect here.";
const OLD_ENTRY = { createdAt: "2020-09-04T09:00:00.000Z", localDate: "2020-09-04" };
const RESURFACED_LABEL = "You wrote this in September 2020";
const DISMISSAL_ROUTE = "DELETE /journal/resurfaced/{localDate}";

describe("states", () => {
  it("offers a guest sign-in", async () => {
    await renderJournal([], { user: undefined });

    fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));

    expect(getCurrentRouteName()).toBe("SignIn");
  });

  it("asks a member whose session expired to sign in again", async () => {
    await renderJournal([{}]);
    await screen.findByText(INSIGHT_TEXT);

    await act(() => expireSession(useSessionStore.getState().token));

    expect(screen.getByRole("heading", { name: "Sign in again" })).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: "Sign in" })).toHaveLength(1);
  });

  it("leads from an empty journal to the feed", async () => {
    await renderJournal();

    fireEvent.press(await screen.findByRole("button", { name: "Find an idea" }));

    await waitFor(() => expect(getCurrentRouteName()).toBe("Feed"));
  });

  it("loads on Retry after a failure", async () => {
    const { backend } = createJournalBackend([{}]);
    backend.api.setFault("GET /journal", { type: "refuse", status: 400, code: "invalid_request" });
    await renderJournal([], { backend });
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    backend.api.clearFault("GET /journal");

    fireEvent.press(retryButton);

    expect(await screen.findByText(INSIGHT_TEXT)).toBeOnTheScreen();
  });

  it("shows the next account nothing of the previous one's journal", async () => {
    const { backend } = await renderJournal([{}]);
    await screen.findByText(INSIGHT_TEXT);
    await act(signOut);

    await act(() => signInAs(backend, SAMPLE_USERS.writer));

    expect(await screen.findByRole("button", { name: "Find an idea" })).toBeOnTheScreen();
    expect(screen.queryByText(INSIGHT_TEXT)).toBeNull();
  });

  it("shows the entries after an offline cold start", async () => {
    const { backend, restart } = await renderJournal([{}]);
    await screen.findByText(INSIGHT_TEXT);
    await act(async () => backend.setOnline(false));

    await restart();

    expect(await screen.findByText(INSIGHT_TEXT)).toBeOnTheScreen();
    expect(screen.getByText("You're offline. This is your saved journal.")).toBeOnTheScreen();
  });
});

describe("months", () => {
  it.each([
    ["en", "3 ideas · 2 topics", "Health: 2, Arts: 1"],
    ["he", "3 רעיונות · שני נושאים", "בריאות: 2, אמנות: 1"],
  ])("summarizes the month in %s", async (language, expectedCounts, expectedBarLabel) => {
    await renderJournal([{}, {}, { topicId: "arts" }], { language });

    expect(await screen.findByText(new RegExp(expectedCounts))).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedBarLabel)).toBeOnTheScreen();
  });

  it("requests the next page at the end of the list", async () => {
    const { backend } = await renderJournal(Array(25).fill({}));

    fireEvent(await screen.findByText("25 ideas · 1 topic"), "endReached");

    await waitFor(() => expect(backend.api.getRequests("GET /journal").at(-1).url).toMatch("=20"));
  });

  it("mounts only the rows near the screen", async () => {
    await renderJournal(Array(25).fill({}));

    expect((await screen.findAllByText(INSIGHT_TEXT)).length).toBeLessThan(20);
  });
});

describe("entries", () => {
  it("opens the article on a tap", async () => {
    await renderJournal([{}]);

    fireEvent.press(await screen.findByText(INSIGHT_TEXT));

    expect(await screen.findByText(SAMPLE_ARTICLES.health.takeaway)).toBeOnTheScreen();
  });

  it.each([
    ["Open the discussion", "Discussion"],
    ["Share", "ShareInsight"],
  ])("offers %s", async (title, expectedRouteName) => {
    await renderJournal([{}]);
    await openEntryMenu();

    fireEvent.press(await screen.findByText(title));

    await waitFor(() => expect(getCurrentRouteName()).toBe(expectedRouteName));
  });

  it("deletes an entry after a confirmation", async () => {
    await renderJournal([{}]);
    await openEntryMenu();
    fireEvent.press(await screen.findByText("Delete"));

    fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it.each([{ status: "flagged" }, { articleId: "purged" }])(
    "offers only Delete for an entry with %j",
    async (fields) => {
      await renderJournal([fields]);

      await openEntryMenu();

      expect(await screen.findByText("Delete")).toBeOnTheScreen();
      expect(screen.queryByText(/^(Share|Open the discussion)$/)).toBeNull();
    },
  );

  it("dates an entry without the year, which its month's heading has", async () => {
    await renderJournal([OLD_ENTRY]);

    expect(await screen.findByText("4 Sep")).toBeOnTheScreen();
  });

  it("labels a flagged entry", async () => {
    await renderJournal([{ status: "flagged" }]);

    expect(await screen.findByText("Waiting for review")).toBeOnTheScreen();
  });

  it("names the rule of a removed entry", async () => {
    await renderJournal([{ status: "removed", removalRuleId: "advertising" }]);

    expect(await screen.findByText(/advertising/i)).toBeOnTheScreen();
  });

  it("keeps an entry whose article is gone, and says so", async () => {
    await renderJournal([{ articleId: "purged" }]);

    expect(await screen.findByText("Article no longer available")).toBeOnTheScreen();
    expect(screen.getByText(INSIGHT_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ["en", "DNA הוא לא גורל, נכון?", "rtl"],
    ["he", "Is sleep really free?", "ltr"],
  ])("in the %s UI sets %s as %s", async (language, text, writingDirection) => {
    await renderJournal([{ text }], { language });

    expect(await screen.findByText(text, { exact: false })).toHaveStyle({ writingDirection });
  });
});

describe("queued insights", () => {
  it("lists and counts one that is written offline", async () => {
    const { backend } = await renderJournal();
    await screen.findByText(EMPTY_TITLE);
    await act(async () => backend.setOnline(false));

    await submitInsight();

    expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
    expect(screen.getByLabelText("Health: 1")).toBeOnTheScreen();
  });

  it("keeps one entry between the insight's storage and the journal's refetch", async () => {
    const { backend } = await renderJournal();
    await screen.findByText(EMPTY_TITLE);
    backend.api.setFault("GET /journal", { type: "delay", until: new Promise(() => {}) });

    await submitInsight();

    expect(await screen.findByText("Checking…")).toBeOnTheScreen();
    expect(screen.getByLabelText("Health: 1")).toBeOnTheScreen();
  });

  it("keeps the text of a refused one, with its actions", async () => {
    const { backend } = await renderJournal();
    const refusal = { type: "refuse", status: 403, code: "account_suspended" };
    backend.api.setFault("POST /articles/{id}/insights", refusal);

    await submitInsight();

    expect(await screen.findByRole("button", { name: "Copy" })).toBeOnTheScreen();
    expect(screen.getByText(INSIGHT_TEXT)).toBeOnTheScreen();
  });
});

describe("the resurfaced insight", () => {
  async function dismissCard() {
    fireEvent.press(await screen.findByRole("button", { name: "Hide for today" }));
  }

  it("names the month in which it was written", async () => {
    await renderJournal([OLD_ENTRY]);

    expect(await screen.findByText(RESURFACED_LABEL)).toBeOnTheScreen();
  });

  it("stays closed after an offline dismissal and a restart", async () => {
    const { backend, restart } = await renderJournal([OLD_ENTRY]);
    await screen.findByText(RESURFACED_LABEL);
    await act(async () => backend.setOnline(false));
    await dismissCard();
    await restart();

    await act(async () => backend.setOnline(true));

    await waitFor(() => expect(backend.api.getRequests(DISMISSAL_ROUTE)).toHaveLength(1));
    expect(screen.queryByText(RESURFACED_LABEL)).toBeNull();
  });

  it("closes offline, and sends the dismissal on reconnect", async () => {
    const { backend } = await renderJournal([OLD_ENTRY]);
    await screen.findByText(RESURFACED_LABEL);
    await act(async () => backend.setOnline(false));

    await dismissCard();
    await waitFor(() => expect(screen.queryByText(RESURFACED_LABEL)).toBeNull());
    await act(async () => backend.setOnline(true));

    await waitFor(() => expect(backend.api.getRequests(DISMISSAL_ROUTE)).toHaveLength(1));
  });
});
