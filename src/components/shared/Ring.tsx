import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

interface RingProps {
  size: number;
  color: string;
  /** Defaults to the proportion of the app's mark. */
  thickness?: number;
  style?: StyleProp<ViewStyle>;
  /** Centered in the hole. */
  children?: ReactNode;
}

const MARK_THICKNESS_RATIO = 0.29;

export function Ring({
  size,
  color,
  thickness = Math.round(size * MARK_THICKNESS_RATIO),
  style,
  children,
}: RingProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2, borderWidth: thickness };
  return <View style={[styles.ring, shape, { borderColor: color }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
