import type { ReactNode } from "react";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface WindowOverlayProps {
  /** Whether a screen reader is confined to the overlay. */
  isModal: boolean;
  children: ReactNode;
}

/** Draws above the screens that are open when it mounts. iOS presents sheets over the root view. */
export function WindowOverlay({ isModal, children }: WindowOverlayProps): ReactNode {
  if (Platform.OS !== "ios") return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}
