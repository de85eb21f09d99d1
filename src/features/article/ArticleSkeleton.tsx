import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock, SkeletonLines } from "@/components/shared";
import { radii, spacing } from "@/theme";

export function ArticleSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.header}>
        <SkeletonBlock width={98} height={28} />
        <SkeletonBlock width="96%" height={30} />
        <SkeletonBlock width="64%" height={30} />
      </View>
      <SkeletonBlock width={168} height={36} />
      <SkeletonLines lineCount={4} />
      <SkeletonBlock height={170} radius={radii.small} />
      <SkeletonLines lineCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.xl, padding: spacing.gutter },
  header: { gap: spacing.md },
});
