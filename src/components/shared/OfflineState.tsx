import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";

import { ScrollableEmptyState } from "./ScrollableEmptyState";

/** Replaces content that is not cached. It has no Retry, since queries resume on reconnection. */
export function OfflineState(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollableEmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t("common.offlineTitle")}
      message={t("common.offlineMessage")}
    />
  );
}
