import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/shared";
import { spacing } from "@/theme";

export function StatsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={88} height={28} />
      <SkeletonBlock width="94%" height={22} />
      <SkeletonBlock width="52%" height={22} />
      <SkeletonBlock height={212} />
      <View style={styles.figures}>
        <SkeletonBlock height={104} style={styles.figure} />
        <SkeletonBlock height={104} style={styles.figure} />
      </View>
      <SkeletonBlock height={60} />
      <SkeletonBlock height={120} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  figures: { flexDirection: "row", gap: spacing.md },
  figure: { flex: 1 },
});
