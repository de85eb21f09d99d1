import { useIsFocused, useRoute } from "@react-navigation/native";
import { useEffect, useRef, type RefObject } from "react";
import type { TextInput } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { useAppNavigation, type ScreenProps } from "@/navigation";

interface InsightFocusRefs {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  inputRef: RefObject<TextInput | null>;
}

/** Scrolls to the insight box and focuses it, once for each navigation with `focusInsight`. */
export function useInsightFocus(isLaidOut: boolean): InsightFocusRefs {
  const navigation = useAppNavigation();
  const { focusInsight } = useRoute<ScreenProps<"Article">["route"]>().params;
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!focusInsight || !isFocused || !isLaidOut) return;
    scrollViewRef.current?.scrollToEnd({ animated: false });
    inputRef.current?.focus();
    navigation.setParams({ focusInsight: undefined });
  }, [focusInsight, isFocused, isLaidOut, navigation]);

  return { scrollViewRef, inputRef };
}
