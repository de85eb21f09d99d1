import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";

import { useAppTheme, type ColorName, type IconName } from "@/theme";

import { useLayoutDirection } from "./DirectionView";

const DIRECTIONAL_ICONS = new Set<IconName>([
  "arrow-left",
  "arrow-right",
  "chevron-left",
  "chevron-right",
  "login",
  "logout",
  "reply",
  "send",
]);

interface AppIconProps {
  /** The icon for a left-to-right layout. Directional icons are mirrored in right-to-left. */
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon; screen readers skip it, so the control around it carries the label. */
export function AppIcon({
  name,
  size = 24,
  color = "onSurface",
  style,
}: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  const isMirrored = useLayoutDirection() === "rtl" && DIRECTIONAL_ICONS.has(name);

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
