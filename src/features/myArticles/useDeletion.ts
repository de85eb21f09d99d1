import { useMutation } from "@tanstack/react-query";

import { useErrorMessage } from "@/api";
import { useConfirmation, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import type { MenuItem } from "@/platform";

import { deleteArticle, deleteDraft, discardChanges } from "./queries";

const DELETIONS = { deleteDraft, discardChanges, deleteArticle };

type DeletionKind = keyof typeof DELETIONS;

interface Deletion {
  isPending: boolean;
  /** A menu item that asks first, then deletes and reports the result. */
  createMenuItem: (kind: DeletionKind) => MenuItem;
}

export function useDeletion(id: string): Deletion {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: (kind: DeletionKind) => DELETIONS[kind](id),
    onSuccess: (_result, kind) => showSnackbar(t(`myArticles.${kind}.done`)),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  async function confirmDeletion(kind: DeletionKind): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`myArticles.${kind}.title`),
      message: t(`myArticles.${kind}.message`),
      confirmLabel: t(kind === "discardChanges" ? "common.discard" : "common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) mutate(kind);
  }

  return {
    isPending,
    createMenuItem: (kind) => ({
      id: kind,
      title: t(`myArticles.${kind}.label`),
      isDestructive: true,
      onSelect: () => void confirmDeletion(kind),
    }),
  };
}
