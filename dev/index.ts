import { Platform } from "react-native";

// Each module loads packages that only its own platform supports, so only one may be evaluated.
if (Platform.OS === "web") {
  require("./browser/main");
} else {
  require("./phoneMain");
}
