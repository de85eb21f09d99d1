import { createAccountStore } from "@/stores/accountStore";

interface InsightDraftState {
  /** A new insight is keyed by its article's id, and an edit by its insight's id. */
  textsByKey: Record<string, string>;
}

export const useInsightDraftStore = createAccountStore<InsightDraftState>(
  {
    name: "insightDrafts",
    hasUnsentWriting: ({ textsByKey }) => Object.values(textsByKey).some((text) => text.trim()),
  },
  () => ({ textsByKey: {} }),
);

export function getInsightDraft(key: string): string | undefined {
  return useInsightDraftStore.getState().textsByKey[key];
}

export function useInsightDraft(key: string): string | undefined {
  return useInsightDraftStore((state) => state.textsByKey[key]);
}

export function setInsightDraft(key: string, text: string): void {
  useInsightDraftStore.setState(({ textsByKey }) => ({
    textsByKey: { ...textsByKey, [key]: text },
  }));
}

export function deleteInsightDraft(key: string): void {
  useInsightDraftStore.setState(({ textsByKey: { [key]: _deletedText, ...textsByKey } }) => ({
    textsByKey,
  }));
}

export function useIsInsightEdited(insightId: string | undefined): boolean {
  return useInsightDraftStore((state) => insightId !== undefined && insightId in state.textsByKey);
}
