import type { ReactElement } from "react";

import { ApiError, hasErrorCode, isTransientError, useErrorMessage } from "@/api";
import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { createDraft, findDraft, removeDraft, updateDraft, useDraft } from "./draft/draftStore";
import { useSyncStatusStore } from "./draft/syncStatusStore";

interface SyncNoticesProps {
  draftId: string;
}

/** Tells the writer of a merge with another device's text, and of a save that was refused. */
export function SyncNotices({ draftId }: SyncNoticesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const wasMerged = useDraft(draftId, (draft) => draft.wasMerged);
  const error = useSyncStatusStore((state) => state.saveFailures[draftId]?.error);
  const isDeleted = hasErrorCode(error, "item_deleted", "id_conflict");
  const isRefused = !isDeleted && error instanceof ApiError && !isTransientError(error);

  function keepAsNewDraft(): void {
    const draft = findDraft(draftId);
    if (!draft) return;
    navigation.setParams({ draftId: createDraft(draft.content, { step: draft.step }) });
    removeDraft(draftId);
  }

  return (
    <>
      {wasMerged && (
        <Notice
          tone="warning"
          icon="call-merge"
          message={t("composer.sync.merged")}
          action={{
            label: t("composer.sync.acknowledge"),
            onPress: () => updateDraft(draftId, { wasMerged: false }),
          }}
        />
      )}
      {isDeleted && (
        <Notice
          tone="warning"
          message={t("composer.sync.deleted")}
          action={{ label: t("composer.sync.keepAsDraft"), onPress: keepAsNewDraft }}
        />
      )}
      {isRefused && (
        <Notice
          tone="warning"
          message={
            hasErrorCode(error, "invalid_request", "payload_too_large")
              ? t("composer.sync.tooLong")
              : `${t("composer.sync.refused")} ${getErrorMessage(error)}`
          }
        />
      )}
    </>
  );
}
