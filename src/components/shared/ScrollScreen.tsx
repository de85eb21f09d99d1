import { useState, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { spacing } from "@/theme";

import { useScreenInsets, useScreenStyles } from "./screenLayout";

interface ScrollScreenProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** The height kept visible under the caret. The default fits an input's counter. */
  bottomOffset?: number;
}

const DEFAULT_BOTTOM_OFFSET = 56;

/** A screen with gutters that scrolls, and keeps the focused input above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  bottomOffset = DEFAULT_BOTTOM_OFFSET,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollScreenProps): ReactElement {
  const screenStyles = useScreenStyles();
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        screenStyles.screen,
        { paddingTop: insets.top, paddingHorizontal: insets.horizontal },
      ]}
    >
      <View style={screenStyles.column}>{header}</View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bottomOffset={bottomOffset + (footer ? footerHeight - insets.bottom : 0)}
        {...scrollViewProps}
        style={screenStyles.fill}
        contentContainerStyle={[
          screenStyles.column,
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
          contentContainerStyle,
        ]}
      />
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[screenStyles.column, screenStyles.footer]}
          >
            <View style={[screenStyles.footerContent, { paddingBottom: insets.bottom }]}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
