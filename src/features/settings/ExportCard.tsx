import type { ReactElement } from "react";

import { useConnectivityState } from "@/api";
import { useExportData } from "@/features/account/useExportData";
import { useTranslation } from "@/i18n";

import { PromptCard } from "./PromptCard";

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const { isOffline } = useConnectivityState();
  const { exportData, isExporting } = useExportData();

  return (
    <PromptCard
      title={t("account.export.offerTitle")}
      message={t("account.export.offerMessage")}
      action={{
        icon: "tray-arrow-down",
        label: t("account.export.action"),
        loading: isExporting,
        disabled: isOffline,
        onPress: exportData,
      }}
    />
  );
}
