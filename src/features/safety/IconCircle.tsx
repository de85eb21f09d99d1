import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/primitives";
import { radii, useAppTheme, type IconName } from "@/theme";

interface IconCircleProps {
  icon: IconName;
  color?: string;
  backgroundColor?: string;
}

export const ICON_CIRCLE_SIZE = 40;

export function IconCircle({ icon, color, backgroundColor }: IconCircleProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.circle, { backgroundColor: backgroundColor ?? colors.primaryContainer }]}>
      <AppIcon name={icon} size={20} style={{ color: color ?? colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
