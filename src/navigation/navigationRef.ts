import { createNavigationContainerRef } from "@react-navigation/native";

import type { RootStackParamList } from "./routes";

/** Navigates from code that runs outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
