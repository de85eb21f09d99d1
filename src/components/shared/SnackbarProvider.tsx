import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";

import { AppPressable, AppText } from "@/components/primitives";
import { radii, sizes, spacing } from "@/theme";

import { WindowOverlay } from "./WindowOverlay";

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error("useSnackbar requires a FeedbackProvider ancestor");
  return showSnackbar;
}

interface SnackbarState {
  id: number;
  message: string;
  action?: SnackbarAction;
  isVisible: boolean;
}

interface SnackbarProviderProps {
  children: ReactNode;
}

export function SnackbarProvider({ children }: SnackbarProviderProps): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, action, isVisible: true }));
  }, []);

  function hideSnackbar(): void {
    setSnackbar((current) => current && { ...current, isVisible: false });
  }

  function runAction(): void {
    hideSnackbar();
    snackbar?.action?.onPress();
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        // A new key restarts the timer, and lifts the message above a sheet that has opened since.
        <WindowOverlay key={snackbar.id} isModal={false}>
          {/* A prop, because react-native-web ignores "box-none" in an animated view's style. */}
          <KeyboardStickyView pointerEvents="box-none" style={styles.overlay}>
            <Snackbar
              visible={snackbar.isVisible}
              duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
              onDismiss={hideSnackbar}
              // showSnackbar announces the message; a live region would repeat it on Android.
              accessibilityLiveRegion="none"
              wrapperStyle={styles.wrapper}
              contentStyle={styles.content}
              style={styles.snackbar}
            >
              <View style={styles.row}>
                <AppText
                  variant="secondary"
                  color="inverseOnSurface"
                  role="status"
                  style={styles.message}
                >
                  {snackbar.message}
                </AppText>
                {snackbar.action && (
                  <AppPressable feedback="fade" onPress={runAction} style={styles.action}>
                    <AppText variant="secondaryStrong" color="inversePrimary" align="center">
                      {snackbar.action.label}
                    </AppText>
                  </AppPressable>
                )}
              </View>
            </Snackbar>
          </KeyboardStickyView>
        </WindowOverlay>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  // Clears the tab bar or a footer button.
  wrapper: {
    bottom: sizes.button + spacing.xl,
    maxWidth: sizes.readingColumn,
    alignSelf: "center",
  },
  snackbar: { borderRadius: radii.card },
  content: { marginVertical: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  message: { flex: 1, paddingVertical: 14 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
});
