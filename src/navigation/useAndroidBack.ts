import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Runs `onBack` for Android's back button. Without `onBack`, the button closes the screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent((): boolean => {
    onBack?.();
    return onBack !== undefined;
  });

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, [isFocused]);
}
