import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { createStyles, radii, spacing } from "@/theme";

interface AppealTextProps {
  text: string;
}

export function AppealText({ text }: AppealTextProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.appeal}>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {t("moderation.authorAppeal")}
      </AppText>
      <AppText align="content">{text}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  appeal: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceVariant,
  },
}));
