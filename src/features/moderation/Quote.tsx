import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { createStyles, radii, spacing } from "@/theme";

interface QuoteProps {
  /** A UI message around the quoted text. */
  children: string;
  numberOfLines?: number;
}

export function Quote({ children, numberOfLines }: QuoteProps): ReactElement {
  const { language } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.quote}>
      <View style={styles.bar} />
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        language={language}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { flexDirection: "row", gap: spacing.md },
  bar: { width: 2, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  text: { flex: 1 },
}));
