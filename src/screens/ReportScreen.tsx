import type { ReactElement } from "react";

import { Sheet } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Sheet title={t("common.appName")} onClose={navigation.goBack} />;
}
