import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { useConfirmation, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

interface UnsentTextActionsProps {
  text: string;
  onRetry?: () => void;
  /** Called after the user has confirmed. */
  onDiscard: () => void;
}

export function UnsentTextActions({
  text,
  onRetry,
  onDiscard,
}: UnsentTextActionsProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showSnackbar(t("common.copied"));
  }

  async function discardText(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("writeQueue.discard.title"),
      message: t("writeQueue.discard.message"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View style={styles.actions}>
      {onRetry && <AppButton variant="text" compact label={t("common.retry")} onPress={onRetry} />}
      <AppButton variant="text" compact label={t("common.copy")} onPress={copyText} />
      <AppButton variant="dangerText" compact label={t("common.discard")} onPress={discardText} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gutter },
});
