import { useEffect, type ReactElement, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { createStyles, durationsMs, radii, sizes, spacing } from "@/theme";

interface SheetProps {
  title: string;
  /** Called for a tap on the backdrop, a downward drag or the screen reader's escape gesture. */
  onClose: () => void;
  /** Stays above the keyboard while the content scrolls. Put inputs and the main button here. */
  footer?: ReactNode;
  children?: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 80;
const SLIDE = { duration: durationsMs.medium };

/** A bottom sheet with its backdrop: the whole content of a route in the navigator's sheet group. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withTiming(0, SLIDE));
  }, [translateY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => translateY.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      // The sheet also returns after a closing drag, since `onClose` may ask for confirmation.
      translateY.set(withTiming(0, SLIDE));
      if (event.translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingTop: insets.top }]}
    >
      <Pressable
        role="button"
        aria-label={t("common.close")}
        onPress={onClose}
        style={styles.backdrop}
      />
      <Animated.View
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="heading" align="start" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  backdrop: { flexGrow: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.readingColumn,
    alignSelf: "center",
    borderTopStartRadius: radii.large,
    borderTopEndRadius: radii.large,
    backgroundColor: colors.background,
  },
  dragArea: { alignItems: "center", paddingTop: 10, paddingBottom: spacing.lg },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
