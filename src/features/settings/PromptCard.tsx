import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppButton, AppText } from "@/components/primitives";
import { Card } from "@/components/shared";
import { spacing } from "@/theme";

interface PromptCardProps {
  title: string;
  message: string;
  action: ComponentProps<typeof AppButton>;
}

export function PromptCard({ title, message, action }: PromptCardProps): ReactElement {
  return (
    <Card variant="tonal" style={styles.card}>
      <AppText variant="subheading" align="start">
        {title}
      </AppText>
      <AppText variant="secondary">{message}</AppText>
      <AppButton compact {...action} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { alignSelf: "flex-start", marginTop: spacing.xs },
});
