import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import { AppText } from "@/components/primitives";

interface SectionLabelProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel(props: SectionLabelProps): ReactElement {
  return <AppText variant="label" color="onSurfaceVariant" role="heading" {...props} />;
}
