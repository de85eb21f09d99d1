import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock, SkeletonLines } from "@/components/shared";
import { spacing } from "@/theme";

const ENTRY_COUNT = 4;

export function JournalSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.group}>
        <SkeletonBlock width={120} height={26} />
        <SkeletonBlock height={12} />
        <SkeletonBlock width="70%" height={14} />
      </View>
      {Array.from({ length: ENTRY_COUNT }, (_, index) => (
        <View key={index} style={styles.group}>
          <SkeletonLines lineCount={2} />
          <SkeletonBlock width="45%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
  },
  group: { gap: spacing.lg },
});
