import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Direction } from "@/utils/direction";

import type { Layout } from "./services";

const RELOAD_TARGET_KEY = "asimon.reloadedForDirection";

/**
 * Reloads the app if it does not run in `direction`. The target is recorded first, so that a
 * platform that applies the direction only at a cold start is reloaded once, not in a loop.
 */
export async function applyLayoutDirection(layout: Layout, direction: Direction): Promise<void> {
  layout.setDirection(direction);
  if (layout.getDirection() === direction) {
    await AsyncStorage.removeItem(RELOAD_TARGET_KEY);
    return;
  }
  if ((await AsyncStorage.getItem(RELOAD_TARGET_KEY)) === direction) {
    return;
  }
  // AsyncStorage runs operations in order, so the stores' earlier writes are complete after this.
  await AsyncStorage.setItem(RELOAD_TARGET_KEY, direction);
  await layout.reloadApp();
}
