import type { InitialState } from "@react-navigation/native";

import { getServices } from "@/platform";
import { createPersistedStore } from "@/stores/persistedStore";
import type { Direction } from "@/utils/direction";

interface NavigationSnapshot {
  state: InitialState;
  savedAtMs: number;
  direction: Direction;
}

interface NavigationStoreState {
  snapshot: NavigationSnapshot | null;
  /** The short code of an article link that has not been opened yet. */
  pendingShortCode: string | null;
  /** The URL that the system reported at the latest launch. */
  launchUrl: string | null;
}

export interface LaunchState {
  initialState: InitialState | undefined;
  /** Whether the app restarted itself to change its layout direction. */
  isDirectionReload: boolean;
}

// Long enough to fetch a sign-in code from another app. A later launch starts at the feed.
const SNAPSHOT_MAX_AGE_MS = 30 * 60 * 1000;

export const useNavigationStore = createPersistedStore<NavigationStoreState>(
  { name: "navigation" },
  () => ({ snapshot: null, pendingShortCode: null, launchUrl: null }),
);

export function saveNavigationState(state: InitialState | undefined): void {
  if (!state) return;
  const direction = getServices().layout.getDirection();
  useNavigationStore.setState({ snapshot: { state, savedAtMs: Date.now(), direction } });
}

export function getLaunchState(): LaunchState {
  const { snapshot } = useNavigationStore.getState();
  if (!snapshot || Date.now() - snapshot.savedAtMs > SNAPSHOT_MAX_AGE_MS) {
    return { initialState: undefined, isDirectionReload: false };
  }
  return {
    initialState: snapshot.state,
    isDirectionReload: snapshot.direction !== getServices().layout.getDirection(),
  };
}
