import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppPressable, AppSpinner, AppText } from "@/components/primitives";
import { spacing, type IconName } from "@/theme";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar or tile in place of `icon`. It makes the title bold. */
  leading?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** A control at the end of a row that has no `onPress`. */
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  loading?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  loading = false,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      {icon && (
        <AppIcon name={icon} size={22} color={isDestructive ? "error" : "onSurfaceVariant"} />
      )}
      <View style={styles.text}>
        <AppText
          variant={leading ? "bodyStrong" : "body"}
          color={isDestructive ? "error" : "onSurface"}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>
        {value ? (
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {loading ? <AppSpinner /> : trailing}
        {hasChevron && <AppIcon name="chevron-right" size={22} color="onSurfaceVariant" />}
      </View>
    </>
  );

  return onPress ? (
    <AppPressable onPress={onPress} disabled={loading} aria-busy={loading} style={styles.row}>
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  leading: { paddingVertical: spacing.md },
  text: { flex: 1, paddingVertical: spacing.md },
  trailing: { maxWidth: "50%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { flexShrink: 1 },
});
