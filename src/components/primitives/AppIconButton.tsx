import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, radii, sizes, useAppTheme, type ColorName, type IconName } from "@/theme";

import { AppIcon } from "./AppIcon";
import { AppPressable, type AppPressableProps } from "./AppPressable";

interface AppIconButtonProps extends Omit<AppPressableProps, "children" | "feedback"> {
  icon: IconName;
  /** The localized accessibility label. */
  label: string;
  iconSize?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
  /** Shows a dot. Its meaning must also be in `label`. */
  hasBadge?: boolean;
}

export function AppIconButton({
  icon,
  label,
  iconSize,
  color = "onSurface",
  backgroundColor,
  hasBadge = false,
  disabled = false,
  style,
  ...props
}: AppIconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={label}
      {...props}
      disabled={disabled}
      style={[
        styles.button,
        backgroundColor && {
          backgroundColor: colors[disabled ? "surfaceVariant" : backgroundColor],
        },
        style,
      ]}
    >
      <AppIcon name={icon} size={iconSize} color={disabled ? "outline" : color} />
      {hasBadge && <View style={styles.badge} />}
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  badge: {
    position: "absolute",
    top: 8,
    end: 9,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
