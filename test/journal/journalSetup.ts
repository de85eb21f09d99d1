import { createFakeBackend, renderScreen, SAMPLE_ARTICLES, SAMPLE_USERS } from "@test/support";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { submitInsightDraft } from "@/features/insight/submitInsight";
import { setInsightDraft } from "@/features/insight/insightDraftStore";
import { getLocalDate } from "@/utils/localDate";

import { createInsight, getInsights, type FakeInsight } from "../../dev/fake/insights";

export const INSIGHT_TEXT = "I don't need a workout, I need better timing.";

/** Returns a backend on which the sample member has one insight for each of `entries`. */
export function createJournalBackend(entries: Partial<FakeInsight>[]) {
  const backend = createFakeBackend();
  const defaults = {
    userId: SAMPLE_USERS.member.id,
    text: INSIGHT_TEXT,
    createdAt: new Date().toISOString(),
    localDate: getLocalDate(),
  };
  const insights = entries.map((fields, index) =>
    createInsight(100 + index, { ...defaults, ...fields }),
  );
  getInsights(backend.state).push(...insights);
  return { backend, insights };
}

export function renderJournal(entries: Partial<FakeInsight>[] = [], options = {}) {
  const { backend } = createJournalBackend(entries);
  return renderScreen(
    "Tabs",
    { screen: "Journal" },
    { user: SAMPLE_USERS.member, backend, ...options },
  );
}

export async function submitInsight(article = SAMPLE_ARTICLES.health) {
  await act(async () => {
    setInsightDraft(article.id, INSIGHT_TEXT);
    submitInsightDraft(article);
  });
}

export async function openEntryMenu() {
  fireEvent.press(await screen.findByRole("button", { name: /^Options for/ }));
}
