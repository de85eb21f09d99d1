import type { ReactElement } from "react";

import { useErrorMessage } from "@/api";
import { useTranslation } from "@/i18n";

import { ScrollableEmptyState } from "./ScrollableEmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <ScrollableEmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t("common.errorTitle")}
      message={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
