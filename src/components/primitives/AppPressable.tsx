import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";

type ForwardedProps = Omit<
  PressableProps,
  "children" | "style" | "disabled" | "onPress" | "onLongPress" | "onPressIn" | "onPressOut"
>;

export interface AppPressableProps extends ForwardedProps {
  onPress: () => void;
  disabled?: boolean;
  /** "ripple" fills the pressable's bounds; "fade" suits content smaller than its touch target. */
  feedback?: "ripple" | "fade";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function AppPressable({
  feedback = "ripple",
  role = "button",
  onPress,
  style,
  children,
  ...props
}: AppPressableProps): ReactElement {
  // The press event is not forwarded, so a handler with optional parameters is safe to pass.
  const pressableProps = { ...props, role, onPress: () => onPress() };

  if (feedback === "fade") {
    return (
      <Pressable {...pressableProps} style={({ pressed }) => [style, pressed && styles.faded]}>
        {children}
      </Pressable>
    );
  }
  return (
    <TouchableRipple {...pressableProps} borderless style={style}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.6 },
});
