import { I18nManager } from "react-native";

import type { Layout } from "@/platform";
import type { Direction } from "@/utils/direction";

const DIRECTION_KEY = "asimon.dev.direction";

export const previewDirection: Direction =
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

// On phones, textAlign "left" and "right" mean start and end on Text, but not on TextInput.
// "fdjqy7" and "1ff274t" are the hashes in react-native-web's class names for these two styles.
document.head.appendChild(document.createElement("style")).textContent = `
  /* A menu is measured past the edge, which would make a mobile browser widen the page. */
  #root { position: relative; overflow: clip; }
  :is([class*="fdjqy7"], [style*="text-align: left"]):not(input, textarea) {
    text-align: start !important;
  }
  :is([class*="1ff274t"], [style*="text-align: right"]):not(input, textarea) {
    text-align: end !important;
  }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scroll-snap-stop: always; }
`;
