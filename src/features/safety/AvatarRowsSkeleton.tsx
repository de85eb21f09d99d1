import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/shared";
import { radii, spacing } from "@/theme";

const TITLE_WIDTHS = ["80%", "65%", "90%", "70%", "60%"] as const;

export function AvatarRowsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxl, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
