import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, sizes } from "@/theme";

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: sizes.hairline, backgroundColor: colors.outlineVariant },
}));
