import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton, AppIcon, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { sizes, spacing } from "@/theme";

interface OwnInsightFooterProps {
  action?: { label: string; onPress: () => void };
}

export function OwnInsightFooter({ action }: OwnInsightFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppIcon name="notebook-check-outline" size={18} color="primary" />
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.label}>
        {t("insight.savedToJournal")}
      </AppText>
      {action && <AppButton variant="text" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
