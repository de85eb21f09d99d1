import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { HEADER_HEIGHT } from "./feedLayout";

interface PagerHeight {
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Starts from a computed height, so that the first frame already shows a card of the right size. */
export function usePagerHeight(): PagerHeight {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const [height, setHeight] = useState(frame.height - insets.top - HEADER_HEIGHT - tabBarHeight);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a height of 0.
    if (layout.height > 0) setHeight(layout.height);
  }

  return { height: Math.floor(height), onLayout };
}
