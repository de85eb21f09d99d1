import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { sizes, spacing } from "@/theme";

interface ScreenHeaderProps {
  title?: string;
  leading?: "back" | "close";
  /** Replaces the default action, which is going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = "back",
  onLeadingPress,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <AppIconButton
        icon={leading === "back" ? "arrow-left" : "close"}
        label={t(`common.${leading}`)}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText
            variant="headerTitle"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, minWidth: 96 },
  actions: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
});
