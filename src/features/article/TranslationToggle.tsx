import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton, AppIcon, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { createStyles, radii, spacing } from "@/theme";

interface TranslationToggleProps {
  isTranslated: boolean;
  onChange: (isTranslated: boolean) => void;
}

export function TranslationToggle({
  isTranslated,
  onChange,
}: TranslationToggleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <View style={styles.badge}>
        <AppIcon name="translate" size={18} color="onSurfaceVariant" />
        <AppText variant="secondary" color="onSurfaceVariant">
          {t(isTranslated ? "article.translated" : "article.original")}
        </AppText>
      </View>
      <AppButton
        variant="text"
        compact
        label={t(isTranslated ? "article.showOriginal" : "article.showTranslation")}
        onPress={() => onChange(!isTranslated)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceVariant,
  },
  badge: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
}));
