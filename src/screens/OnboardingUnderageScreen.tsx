import type { ReactElement } from "react";

import { Screen, ScreenHeader, ScrollableEmptyState } from "@/components/shared";
import { useTranslation } from "@/i18n";

export function OnboardingUnderageScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader />}>
      <ScrollableEmptyState
        icon="sprout-outline"
        title={t("onboarding.underageTitle")}
        message={t("onboarding.underageMessage")}
      />
    </Screen>
  );
}
