import { useErrorMessage } from "@/api";
import { useConfirmation, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { findWrite, isLocalOnly, removeWrite } from "./writeQueueStore";

interface PostDeletion {
  id: string;
  /** The title and message of the confirmation. */
  title: string;
  message: string;
  successMessage: string;
  deleteFromServer: () => Promise<void>;
}

/** Returns a function that deletes the viewer's queued or stored post, and reports whether it did. */
export function useDeletePost(): (deletion: PostDeletion) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();

  return async ({ id, title, message, successMessage, deleteFromServer }) => {
    const confirmLabel = t("common.delete");
    if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))) {
      return false;
    }
    try {
      // Read after the confirmation, during which the queue may have sent the post.
      if (!isLocalOnly(findWrite(id))) {
        showSnackbar(t("writeQueue.deleting"));
        await deleteFromServer();
      }
      removeWrite(id);
      showSnackbar(successMessage);
      return true;
    } catch (error) {
      showSnackbar(getErrorMessage(error));
      return false;
    }
  };
}
