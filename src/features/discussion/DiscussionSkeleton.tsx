import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Skeleton, SkeletonBlock, SkeletonLines } from "@/components/shared";
import { spacing } from "@/theme";

const NAME_WIDTHS = [112, 88, 128];

export function DiscussionSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={96} height={12} style={styles.count} />
      {NAME_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={styles.author}>
            <SkeletonBlock width={28} height={28} />
            <SkeletonBlock width={width} height={12} />
          </View>
          <SkeletonLines lineCount={2} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  count: { marginHorizontal: spacing.xs, marginTop: spacing.md },
  card: { gap: spacing.lg, paddingBottom: spacing.xl },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
