import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyles, radii, sizes, spacing } from "@/theme";

interface CardSegmentProps {
  position: "top" | "middle" | "bottom" | "whole";
  /** The viewer's own thread is tinted. */
  isOwn?: boolean;
  children?: ReactNode;
}

/** A slice of a thread's card. Each post is a list row, so that a long thread is virtualized. */
export function CardSegment({ position, isOwn = false, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isOwn && styles.own,
        (position === "top" || position === "whole") && styles.top,
        (position === "bottom" || position === "whole") && styles.bottom,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    borderStartWidth: sizes.hairline,
    borderEndWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  own: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  top: {
    paddingTop: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  bottom: {
    minHeight: radii.card,
    paddingBottom: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
}));
