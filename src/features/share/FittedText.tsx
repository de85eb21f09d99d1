import { useState, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from "react-native";

import { AppText } from "@/components/primitives";
import { getFontStyle, type TextVariant } from "@/theme";
import { getLanguageDirection, getTextDirection } from "@/utils/direction";

interface FittedTextProps extends Pick<ComponentProps<typeof AppText>, "language" | "align"> {
  variant: TextVariant;
  /** The largest size, as a multiple of the variant's. */
  maxScale: number;
  height: number;
  justifyContent?: ViewStyle["justifyContent"];
  children: string;
}

const SHRINK_FACTOR = 0.93;

/**
 * Text on a topic fill that shrinks until it fits in `height`, and ignores the system text size.
 * adjustsFontSizeToFit is no substitute: it does not scale an explicit line height.
 */
export function FittedText({
  variant,
  maxScale,
  height,
  justifyContent = "center",
  children,
  ...textProps
}: FittedTextProps): ReactElement {
  const [scale, setScale] = useState(maxScale);
  const { language } = textProps;
  const direction = language ? getLanguageDirection(language) : getTextDirection(children);
  const { fontSize, lineHeight } = getFontStyle(variant, direction ?? "ltr");

  function shrinkOnOverflow({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > height) setScale(scale * SHRINK_FACTOR);
  }

  return (
    <View style={{ height, justifyContent }}>
      <AppText
        {...textProps}
        variant={variant}
        color="onTopic"
        allowFontScaling={false}
        onLayout={shrinkOnOverflow}
        style={[styles.text, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, the text is measured at its full height instead of the parent's.
  text: { position: "absolute", width: "100%" },
});
