import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

/** What a new reader can expect, and the link to the rules that they accept by continuing. */
export function ProductPromises(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListGroup label={t("onboarding.promises.label")}>
      <ListRow icon="book-open-variant-outline" title={t("onboarding.promises.noAccount")} />
      <ListRow icon="eye-off-outline" title={t("onboarding.promises.noTracking")} />
      <ListRow icon="tea-outline" title={t("onboarding.promises.noStreaks")} />
      <ListRow
        icon="shield-check-outline"
        title={t("onboarding.rulesLink")}
        hasChevron
        onPress={() => navigation.navigate("Rules")}
      />
    </ListGroup>
  );
}
