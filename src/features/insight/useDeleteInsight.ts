import { callApi } from "@/api";
import { useDeletePost } from "@/features/writeQueue/useDeletePost";
import { useTranslation } from "@/i18n";

import { clearViewerInsight } from "./insightCache";
import { deleteInsightDraft } from "./insightDraftStore";

interface InsightReference {
  id: string;
  articleId: string;
}

/** Returns a function that asks for confirmation, deletes the insight and shows the result. */
export function useDeleteInsight(): (insight: InsightReference) => Promise<void> {
  const { t } = useTranslation();
  const deletePost = useDeletePost();

  return async ({ id, articleId }) => {
    const isDeleted = await deletePost({
      id,
      title: t("insight.delete.title"),
      message: t("insight.delete.message"),
      successMessage: t("insight.delete.done"),
      deleteFromServer: async () => {
        await callApi((api) => api.DELETE("/insights/{id}", { params: { path: { id } } }));
        clearViewerInsight(articleId);
      },
    });
    if (isDeleted) deleteInsightDraft(id);
  };
}
