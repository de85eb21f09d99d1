import { I18nManager } from "react-native";

import type { Layout, LayoutDirection } from "@/platform";

const DIRECTION_KEY = "asimon.dev.direction";

export const previewDirection: LayoutDirection =
  localStorage.getItem(DIRECTION_KEY) === "rtl" ? "rtl" : "ltr";

export const layout: Layout = {
  getDirection: () => previewDirection,
  setDirection: (direction) => localStorage.setItem(DIRECTION_KEY, direction),
  reloadApp: async () => location.reload(),
};

// react-native-web's I18nManager always reports left to right.
const constants = { isRTL: previewDirection === "rtl", doLeftAndRightSwapInRTL: true };
Object.assign(I18nManager, constants, { getConstants: () => constants });

document.documentElement.dir = previewDirection;
document.documentElement.lang = previewDirection === "rtl" ? "he" : "en";

// On phones `textAlign: "left"` means start on Text, but not on TextInput. "fdjqy7" is the hash in
// the class name that react-native-web generates for that style. Phones draw no focus outline.
document.head.appendChild(document.createElement("style")).textContent = `
  :is([class*="fdjqy7"], [style*="text-align: left"]):not(input, textarea) {
    text-align: start !important;
  }
  input, textarea { outline: none; }
`;
