import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/primitives";
import { Ring } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing, useAppTheme } from "@/theme";

// Below this height, divided by the text scale, the hero shrinks, so that both languages stay in view.
const COMPACT_WINDOW_HEIGHT = 660;
const MAX_TAGLINE_SCALE = 1.5;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <Ring size={isCompact ? 56 : 72} color={colors.primary} style={styles.mark} />
      <AppText variant="display" role="heading">
        {t("common.appName")}
      </AppText>
      <AppText variant={isCompact ? "article" : "lead"} maxFontSizeMultiplier={MAX_TAGLINE_SCALE}>
        {t("onboarding.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xxxl },
  compactHero: { paddingTop: spacing.lg },
  mark: { marginBottom: spacing.md },
});
