import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/primitives";
import { spacing } from "@/theme";

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  style?: StyleProp<ViewStyle>;
}

/** The large serif title at the top of a tab or a form. */
export function ScreenTitle({ title, subtitle, style }: ScreenTitleProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <AppText variant="title" align="start" role="heading">
        {title}
      </AppText>
      {subtitle ? <AppText color="onSurfaceVariant">{subtitle}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.sm },
});
