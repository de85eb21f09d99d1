import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { AppPressable } from "@/components/primitives";
import { createStyles, radii, sizes, spacing } from "@/theme";

interface CardProps extends Pick<ViewProps, "style" | "testID" | "aria-label" | "onLayout"> {
  variant?: "outlined" | "tonal";
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ variant = "outlined", onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  return onPress ? (
    <AppPressable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: sizes.hairline },
  outlined: { borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  tonal: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
}));
