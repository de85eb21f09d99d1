import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Dialog } from "react-native-paper";

import { AppButton, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { createStyles, radii, spacing } from "@/theme";

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResolve,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Dialog visible onDismiss={() => onResolve(false)} style={styles.dialog}>
      <ScrollView role="alertdialog" aria-modal aria-label={title} style={styles.scrollView}>
        <View style={styles.content}>
          <AppText variant="heading" align="start" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
          <View style={styles.actions}>
            <AppButton
              variant={isDestructive ? "danger" : "filled"}
              label={confirmLabel}
              onPress={() => onResolve(true)}
            />
            <AppButton
              variant="outlined"
              label={cancelLabel ?? t("common.cancel")}
              onPress={() => onResolve(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    width: "88%",
    maxWidth: 400,
    maxHeight: "90%",
    alignSelf: "center",
    borderRadius: radii.large,
    backgroundColor: colors.surface,
  },
  // Dialog gives its first child a top margin.
  scrollView: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, paddingTop: spacing.lg },
}));
