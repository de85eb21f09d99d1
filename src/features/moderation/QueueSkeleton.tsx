import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Skeleton, SkeletonBlock, SkeletonLines } from "@/components/shared";
import { radii, sizes, spacing } from "@/theme";

const CARD_KEYS = ["first", "second"];

export function QueueSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {CARD_KEYS.map((key) => (
        <Card key={key} style={styles.card}>
          <SkeletonBlock width="50%" height={22} />
          <SkeletonLines lineCount={3} />
          <View style={styles.buttons}>
            <SkeletonBlock width="48%" height={sizes.compactButton} radius={radii.pill} />
            <SkeletonBlock width="48%" height={sizes.compactButton} radius={radii.pill} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { gap: spacing.lg },
  buttons: { flexDirection: "row", justifyContent: "space-between" },
});
