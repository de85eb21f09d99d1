import type { ReactElement } from "react";

import { ScrollableEmptyState } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

export function ShareUnavailable(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ScrollableEmptyState
      icon="image-off-outline"
      tone="neutral"
      title={t("share.unavailableTitle")}
      message={t("share.unavailableMessage")}
      action={{ label: t("common.back"), onPress: navigation.goBack }}
    />
  );
}
