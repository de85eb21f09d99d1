import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock, SkeletonLines } from "@/components/shared";
import { radii, sizes, spacing } from "@/theme";

import { PROFILE_AVATAR_SIZE } from "./ProfileSummary";

const ROW_COUNT = 3;

function RowBlocks(): ReactElement[] {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.rowText}>
        <SkeletonLines lineCount={2} />
      </View>
      <SkeletonBlock width={64} height={64} />
    </View>
  ));
}

export function ArticleRowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <RowBlocks />
    </Skeleton>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.screen}>
      <SkeletonBlock width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} radius={radii.pill} />
      <SkeletonBlock width="56%" height={30} />
      <SkeletonBlock width="40%" />
      <SkeletonLines lineCount={2} />
      <SkeletonBlock height={sizes.button} radius={radii.pill} />
      <RowBlocks />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xl, marginTop: spacing.lg },
  rowText: { flex: 1 },
});
