import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/shared";
import { spacing } from "@/theme";

/** A title and two labelled cards. */
export function DetailsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock width="75%" height={34} />
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock height={112} />
      <SkeletonBlock width="25%" height={14} />
      <SkeletonBlock height={84} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
