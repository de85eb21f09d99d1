import { createAccountStore } from "@/stores/accountStore";

export interface ReplyDraft {
  text: string;
  /** The insight whose Reply was tapped. Null targets the viewer's own. */
  insightId: string | null;
}

interface ReplyDraftState {
  draftsByArticleId: Record<string, ReplyDraft>;
}

const EMPTY_DRAFT: ReplyDraft = { text: "", insightId: null };

const useReplyDraftStore = createAccountStore<ReplyDraftState>(
  {
    name: "replyDrafts",
    hasUnsentWriting: ({ draftsByArticleId }) =>
      Object.values(draftsByArticleId).some(({ text }) => text.trim()),
  },
  () => ({ draftsByArticleId: {} }),
);

export function getReplyDraft(articleId: string): ReplyDraft {
  return useReplyDraftStore.getState().draftsByArticleId[articleId] ?? EMPTY_DRAFT;
}

export function useReplyDraft(articleId: string): ReplyDraft {
  return useReplyDraftStore((state) => state.draftsByArticleId[articleId] ?? EMPTY_DRAFT);
}

export function updateReplyDraft(articleId: string, fields: Partial<ReplyDraft>): void {
  const draft = { ...getReplyDraft(articleId), ...fields };
  useReplyDraftStore.setState(({ draftsByArticleId }) => ({
    draftsByArticleId: { ...draftsByArticleId, [articleId]: draft },
  }));
}

export function deleteReplyDraft(articleId: string): void {
  useReplyDraftStore.setState(
    ({ draftsByArticleId: { [articleId]: _deletedDraft, ...draftsByArticleId } }) => ({
      draftsByArticleId,
    }),
  );
}
