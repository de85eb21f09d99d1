// Subpath imports keep the unused weights out of the bundle.
import { FrankRuhlLibre_400Regular } from "@expo-google-fonts/frank-ruhl-libre/400Regular";
import { FrankRuhlLibre_700Bold } from "@expo-google-fonts/frank-ruhl-libre/700Bold";
import { Heebo_400Regular } from "@expo-google-fonts/heebo/400Regular";
import { Heebo_500Medium } from "@expo-google-fonts/heebo/500Medium";
import { Heebo_600SemiBold } from "@expo-google-fonts/heebo/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

/** The argument of `useFonts`: every font that must be loaded before the first screen renders. */
export const FONT_ASSETS = {
  FrankRuhlLibre_400Regular,
  FrankRuhlLibre_700Bold,
  Heebo_400Regular,
  Heebo_500Medium,
  Heebo_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_700Bold,
  ...MaterialCommunityIcons.font,
};
