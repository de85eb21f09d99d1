import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ListGroup, ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { CreditRow } from "@/features/settings/CreditRow";
import { CREDITS } from "@/features/settings/credits";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

const GROUP_IDS = ["fonts", "languageNames", "dataSets", "libraries"] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<ScreenHeader />} contentContainerStyle={styles.content}>
      <ScreenTitle
        title={t("settings.licences.title")}
        subtitle={t("settings.licences.subtitle")}
      />
      {GROUP_IDS.map((groupId) => (
        <ListGroup key={groupId} label={t(`settings.licences.${groupId}`)}>
          {CREDITS[groupId].map((credit) => (
            <CreditRow key={credit.name} credit={credit} />
          ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
