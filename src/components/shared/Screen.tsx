import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useScreenInsets, useScreenStyles } from "./screenLayout";

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Also applies behind the home indicator, so a background color reaches the screen's edge. */
  footerStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A screen whose content scrolls itself, such as a list. For other content use `ScrollScreen`. */
export function Screen({ header, footer, footerStyle, children }: ScreenProps): ReactElement {
  const styles = useScreenStyles();
  const insets = useScreenInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already includes.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top, paddingHorizontal: insets.horizontal }]}
    >
      <View style={[styles.fill, styles.column]}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View style={[styles.footer, footerStyle]}>
            <View style={[styles.footerContent, { paddingBottom: insets.bottom }]}>{footer}</View>
          </View>
        ) : (
          <View style={{ height: insets.bottom }} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
