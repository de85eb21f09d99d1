import type { ReactElement } from "react";

import { ScrollableEmptyState } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

export function ArticleUnavailable(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ScrollableEmptyState
      icon="text-box-remove-outline"
      tone="neutral"
      title={t("article.unavailableTitle")}
      message={t("article.unavailableMessage")}
      action={{
        label: t("article.backToFeed"),
        onPress: () => navigation.popTo("Tabs", { screen: "Feed" }),
      }}
    />
  );
}
