import { useEffect, useState } from "react";

import { useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { isContentEmpty } from "./draft/draftContent";
import { findDraft, hasLocalOnlyData } from "./draft/draftStore";

/** Tells a writer who closes the composer where the text is, and that readers do not see it. */
export function useClosingMessage(draftId: string): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const [openedAtMs] = useState(Date.now);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", ({ data }) => {
        const draft = findDraft(draftId);
        // A publication replaces the composer with its own confirmation.
        if (!draft || data.action.type === "REPLACE") return;
        if (draft.isPublished) {
          if (draft.updatedAtMs > openedAtMs) showSnackbar(t("composer.save.keptUnpublished"));
        } else if (hasLocalOnlyData(draft) || !isContentEmpty(draft.content)) {
          showSnackbar(t("composer.save.keptInList"));
        }
      }),
    [draftId, navigation, openedAtMs, showSnackbar, t],
  );
}
