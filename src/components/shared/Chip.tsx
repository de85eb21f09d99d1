import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppText } from "@/components/primitives";
import { radii, spacing, type IconName } from "@/theme";

interface ChipProps {
  label: string;
  icon?: IconName;
  color: string;
  backgroundColor: string;
  compact?: boolean;
}

/** A non-interactive pill; the base of `TopicChip` and `StatusBadge`. */
export function Chip({
  label,
  icon,
  color,
  backgroundColor,
  compact = false,
}: ChipProps): ReactElement {
  return (
    // The row keeps the pill at its content's width in both row and column parents.
    <View style={styles.row}>
      <View style={[styles.pill, compact && styles.compactPill, { backgroundColor }]}>
        {icon && <AppIcon name={icon} size={compact ? 14 : 16} style={{ color }} />}
        <AppText variant={compact ? "captionStrong" : "chip"} style={[styles.label, { color }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexShrink: 1 },
  pill: {
    minHeight: 28,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
  compactPill: { minHeight: 22, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
