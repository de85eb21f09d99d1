import { useMutation } from "@tanstack/react-query";

import { callApi, RequestCancelledError, useErrorMessage } from "@/api";
import { useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { getServices } from "@/platform";
import { getLocalDate } from "@/utils/localDate";

// An account with 10,000 insights exports several megabytes.
const EXPORT_TIMEOUT_MS = 120_000;

async function shareExport(title: string): Promise<void> {
  const data = await callApi((api) => api.GET("/export"), { timeoutMs: EXPORT_TIMEOUT_MS });
  await getServices().sharing.shareJsonFile({
    fileName: `asimon-export-${getLocalDate()}.json`,
    json: JSON.stringify(data, null, 2),
    title,
  });
}

/** Downloads everything that the member wrote, and offers it through the share sheet. */
export function useExportData(): { exportData: () => void; isExporting: boolean } {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareExport(t("account.export.shareTitle")),
    onError: (error) => {
      if (!(error instanceof RequestCancelledError)) showSnackbar(getErrorMessage(error));
    },
  });
  return { exportData: mutate, isExporting: isPending };
}
