import type { ReactElement } from "react";

import { ScreenTitle, ScrollScreen } from "@/components/shared";
import { useTranslation } from "@/i18n";

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ScreenTitle title={t("common.tabs.journal")} />
    </ScrollScreen>
  );
}
