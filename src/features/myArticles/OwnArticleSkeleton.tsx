import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Skeleton, SkeletonBlock, SkeletonLines } from "@/components/shared";
import { radii, spacing } from "@/theme";

const CARD_COUNT = 3;

export function OwnArticleSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width={72} height={12} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.summary}>
            <View style={styles.text}>
              <SkeletonLines lineCount={3} />
            </View>
            <SkeletonBlock width={56} height={56} radius={radii.small} />
          </View>
          <SkeletonBlock width={88} height={22} radius={radii.pill} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  card: { gap: spacing.lg },
  summary: { flexDirection: "row", gap: spacing.lg },
  text: { flex: 1 },
});
