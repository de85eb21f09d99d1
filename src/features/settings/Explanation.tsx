import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { IconCircle } from "@/features/safety/IconCircle";
import { spacing, useAppTheme, type IconName } from "@/theme";

interface ExplanationProps {
  icon: IconName;
  title: string;
  message: string;
  isDestructive?: boolean;
}

/** One titled paragraph of a page that explains what happens to the user's data. */
export function Explanation({
  icon,
  title,
  message,
  isDestructive = false,
}: ExplanationProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      {isDestructive ? (
        <IconCircle icon={icon} color={colors.error} backgroundColor={colors.errorContainer} />
      ) : (
        <IconCircle icon={icon} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});
