import type { ReactElement, ReactNode } from "react";

import { ConfirmationProvider } from "./ConfirmationProvider";
import { SnackbarProvider } from "./SnackbarProvider";

interface FeedbackProviderProps {
  children: ReactNode;
}

/** Provides `useSnackbar` and `useConfirmation`, and draws both above `children`. */
export function FeedbackProvider({ children }: FeedbackProviderProps): ReactElement {
  return (
    <ConfirmationProvider>
      <SnackbarProvider>{children}</SnackbarProvider>
    </ConfirmationProvider>
  );
}
