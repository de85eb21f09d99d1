import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppText } from "@/components/primitives";
import { Card, Divider, SectionLabel } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { AppealBadge } from "./AppealBadge";
import { getAppealState } from "./removals";

interface AppealStatusCardProps {
  appeal: Schemas["Appeal"];
  isRemoved: boolean;
}

export function AppealStatusCard({ appeal, isRemoved }: AppealStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const state = getAppealState(appeal.status, isRemoved);

  return (
    <View style={styles.stack}>
      <SectionLabel>{t("safety.appeal.label")}</SectionLabel>
      <Card style={styles.stack}>
        <View style={styles.statusRow}>
          <AppealBadge state={state} />
          <AppText variant="caption" color="onSurfaceVariant">
            {formatDay(appeal.createdAt)}
          </AppText>
        </View>
        <AppText align="content">{appeal.text}</AppText>
        <Divider />
        <AppText variant="secondary" color="onSurfaceVariant">
          {t(`safety.appeal.states.${state}.message`)}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
