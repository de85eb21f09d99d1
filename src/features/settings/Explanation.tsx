import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon, AppText } from "@/components/primitives";
import { createStyles, radii, spacing, type IconName } from "@/theme";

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
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
        <AppIcon name={icon} size={20} color={isDestructive ? "error" : "primary"} />
      </View>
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

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.xs },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
    backgroundColor: colors.primaryContainer,
  },
  destructiveTile: { backgroundColor: colors.errorContainer },
  text: { flex: 1, gap: spacing.xxs },
}));
