import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/shared";
import { radii, spacing } from "@/theme";

import { IMAGE_ASPECT_RATIO } from "./InsightImage";
import { useImageWidth } from "./useImageWidth";

export function ShareSkeleton(): ReactElement {
  const width = useImageWidth();

  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.preview}>
        <SkeletonBlock width={width} height={width / IMAGE_ASPECT_RATIO} />
      </View>
      <SkeletonBlock height={56} radius={radii.pill} />
      <SkeletonBlock height={56} radius={radii.pill} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  preview: { flex: 1, alignItems: "center", justifyContent: "center" },
});
