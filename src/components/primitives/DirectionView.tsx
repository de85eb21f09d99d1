import { createContext, useContext, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { useTranslation } from "@/i18n";
import type { Direction } from "@/utils/direction";

const LayoutDirectionContext = createContext<Direction | null>(null);

/** Returns the direction of the nearest `DirectionView`, or else of the UI language. */
export function useLayoutDirection(): Direction {
  const { direction } = useTranslation();
  return useContext(LayoutDirectionContext) ?? direction;
}

interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** Lays out its children in `direction`, whatever the UI language is. */
export function DirectionView({ direction, style, ...props }: DirectionViewProps): ReactElement {
  return (
    <LayoutDirectionContext value={direction}>
      <View {...props} style={[{ direction }, style]} />
    </LayoutDirectionContext>
  );
}
