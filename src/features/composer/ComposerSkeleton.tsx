import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/shared";
import { radii, spacing } from "@/theme";

export function ComposerSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="100%" height={4} />
      <SkeletonBlock width="60%" height={32} />
      <SkeletonBlock width="80%" height={16} />
      <SkeletonBlock width="100%" height={104} radius={radii.card} />
      <SkeletonBlock width="100%" height={128} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
