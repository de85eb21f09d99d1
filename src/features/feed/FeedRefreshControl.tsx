import type { ComponentProps, ReactElement } from "react";
import { RefreshControl } from "react-native-gesture-handler";

import { useAppTheme } from "@/theme";

/** Forwards every prop, because the scroll view adds its own, and on Android its content. */
export function FeedRefreshControl(props: ComponentProps<typeof RefreshControl>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
