import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, sizes, spacing } from "@/theme";

interface ScreenInsets {
  top: number;
  bottom: number;
  horizontal: number;
}

/** The safe-area insets that a screen applies. Above the tab bar, the bar applies the bottom one. */
export function useScreenInsets(): ScreenInsets {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    top: insets.top,
    bottom: hasTabBar ? 0 : insets.bottom,
    horizontal: Math.max(insets.left, insets.right),
  };
}

export const useScreenStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: sizes.readingColumn, alignSelf: "center" },
  footerContent: { gap: spacing.sm },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
