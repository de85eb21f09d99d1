import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ConfirmationDialog, type ConfirmationOptions } from "./ConfirmationDialog";
import { WindowOverlay } from "./WindowOverlay";

/** Resolves to true when the user confirms, and to false on cancel or dismissal. */
type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) throw new Error("useConfirmation requires a FeedbackProvider ancestor");
  return requestConfirmation;
}

interface ConfirmationProviderProps {
  children: ReactNode;
}

export function ConfirmationProvider({ children }: ConfirmationProviderProps): ReactElement {
  const [options, setOptions] = useState<ConfirmationOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((nextOptions) => {
    // A new request cancels the open one, so that no caller waits forever.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveConfirmation(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={options !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {options && (
        <WindowOverlay isModal>
          <ConfirmationDialog {...options} onResolve={resolveConfirmation} />
        </WindowOverlay>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
