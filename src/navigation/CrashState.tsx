import { useNavigationState } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { queryClient } from "@/api";
import { Screen, ScreenHeader, ScrollableEmptyState } from "@/components/shared";
import { useTranslation } from "@/i18n";

interface CrashStateProps {
  onRetry: () => void;
}

/** Replaces a screen that has thrown while rendering. */
export function CrashState({ onRetry }: CrashStateProps): ReactElement {
  const { t } = useTranslation();
  const canGoBack = useNavigationState(({ type, index }) => type === "stack" && index > 0);

  function retryWithoutCache(): void {
    // Cached data that caused the error would cause it again. Offline, it cannot be replaced.
    if (onlineManager.isOnline()) queryClient.removeQueries({ type: "inactive" });
    onRetry();
  }

  return (
    <Screen header={canGoBack && <ScreenHeader />}>
      <ScrollableEmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("common.crashTitle")}
        message={t("common.crashMessage")}
        action={{ label: t("common.retry"), onPress: retryWithoutCache }}
      />
    </Screen>
  );
}
