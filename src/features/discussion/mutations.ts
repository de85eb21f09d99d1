import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { callApi, useErrorMessage, type Schemas } from "@/api";
import { useSnackbar } from "@/components/shared";
import { useDeletePost } from "@/features/writeQueue/useDeletePost";
import { useTranslation } from "@/i18n";
import type { MenuItem } from "@/platform";

import { updateDiscussion } from "./discussionCache";
import { removeReply, updateFirstPage, upsertReplies } from "./discussionUpdates";
import { fetchReplyPage } from "./queries";

function useShowError(): (error: Error) => void {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  return (error) => showSnackbar(getErrorMessage(error));
}

/** The mutation's variable is whether to follow. */
export function useFollowDiscussion(articleId: string): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const params = { path: { targetType: "discussion" as const, targetId: articleId } };

  return useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: `follow-${articleId}` },
    mutationFn: (isFollowing) =>
      callApi((api) =>
        isFollowing
          ? api.PUT("/follows/{targetType}/{targetId}", { params })
          : api.DELETE("/follows/{targetType}/{targetId}", { params }),
      ),
    onSuccess: (_result, isFollowing) => {
      updateDiscussion(articleId, (data) => updateFirstPage(data, () => ({ isFollowing })));
      showSnackbar(t(isFollowing ? "discussion.followed" : "discussion.unfollowed"));
    },
    onError: useShowError(),
  });
}

/** Adds a page to a thread of the cached discussion. The mutation's variable is the cursor. */
export function useLoadMoreReplies(
  articleId: string,
  insightId: string,
): UseMutationResult<Schemas["ReplyPage"], Error, string> {
  return useMutation({
    mutationFn: (cursor) => fetchReplyPage(insightId, cursor),
    onSuccess: (page) =>
      updateDiscussion(articleId, (data) => upsertReplies(data, insightId, page)),
    onError: useShowError(),
  });
}

/** The item asks for confirmation, deletes the reply and shows the result. */
export function useDeleteReplyMenuItem(articleId: string, id: string): MenuItem {
  const { t } = useTranslation();
  const deletePost = useDeletePost();

  const deleteReply = (): void =>
    void deletePost({
      id,
      title: t("discussion.reply.deleteTitle"),
      message: t("discussion.reply.deleteMessage"),
      successMessage: t("discussion.reply.deleted"),
      deleteFromServer: async () => {
        await callApi((api) => api.DELETE("/replies/{id}", { params: { path: { id } } }));
        updateDiscussion(articleId, (data) => removeReply(data, id));
      },
    });
  return { id: "delete", title: t("common.delete"), isDestructive: true, onSelect: deleteReply };
}
