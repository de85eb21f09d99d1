import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { spacing } from "@/theme";

interface StageHeadingProps {
  title: string;
  message: string;
}

export function StageHeading({ title, message }: StageHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { width: "100%", maxWidth: 310, alignSelf: "center", gap: spacing.md },
});
