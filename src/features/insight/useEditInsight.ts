import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { callApi, hasErrorCode } from "@/api";
import { holdCheckingStatus } from "@/features/writeQueue/postStatus";
import { updateWrite } from "@/features/writeQueue/writeQueueStore";
import { normalizeLine } from "@/utils/text";

import { refreshViewerInsight, storeViewerInsight } from "./insightCache";
import { deleteInsightDraft } from "./insightDraftStore";
import type { ViewerInsight } from "./useViewerInsight";

async function saveText({ id, stored }: ViewerInsight, text: string): Promise<void> {
  if (!stored) return updateWrite(id, { text });
  const request = { params: { path: { id } }, body: { text, revision: stored.revision } };
  const insight = await callApi((api) => api.PATCH("/insights/{id}", request));
  holdCheckingStatus(insight);
  storeViewerInsight(insight);
}

/** Replaces the text of a stored insight, or of a queued one that has not been attempted. */
export function useEditInsight(insight: ViewerInsight): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (text) => saveText(insight, normalizeLine(text)),
    onSuccess: () => deleteInsightDraft(insight.id),
    onError: (error) => {
      if (hasErrorCode(error, "revision_conflict")) refreshViewerInsight(insight.articleId);
    },
  });
}
