import type { ReactElement } from "react";
import { View } from "react-native";

import { Ring, Skeleton, SkeletonBlock } from "@/components/shared";
import { createStyles, radii, spacing, useAppTheme } from "@/theme";

import { CARD_GAP, CARD_MARGIN, NEXT_CARD_EDGE } from "./feedLayout";

export function CardSkeleton(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <Skeleton style={styles.card}>
      <SkeletonBlock width={72} height={28} style={styles.block} />
      <View style={styles.artwork}>
        <Ring size={132} color={colors.outlineVariant} />
      </View>
      <SkeletonBlock width="92%" height={30} style={styles.block} />
      <SkeletonBlock width="64%" height={30} style={styles.block} />
      <SkeletonBlock width="96%" style={styles.block} />
      <SkeletonBlock width="72%" style={styles.block} />
      <View style={styles.footer}>
        <SkeletonBlock width={140} height={36} radius={radii.pill} style={styles.block} />
        <SkeletonBlock width={48} height={48} radius={radii.pill} style={styles.block} />
      </View>
    </Skeleton>
  );
}

export function FeedSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.feed}>
      <CardSkeleton />
      <View style={styles.nextCard} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  feed: { flex: 1, gap: CARD_GAP, overflow: "hidden", paddingHorizontal: CARD_MARGIN },
  card: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.large,
    backgroundColor: colors.surfaceVariant,
  },
  block: { backgroundColor: colors.outlineVariant },
  artwork: { flex: 1, alignItems: "center", justifyContent: "center" },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: spacing.md,
  },
  nextCard: {
    height: radii.large * 2,
    marginBottom: NEXT_CARD_EDGE - radii.large * 2,
    borderRadius: radii.large,
    backgroundColor: colors.surfaceVariant,
  },
}));
