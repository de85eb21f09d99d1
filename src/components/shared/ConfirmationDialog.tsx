import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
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

const WINDOW_FRACTION = 0.88;
const MAX_WIDTH = 400;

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
  // Computed, because on iOS Dialog applies maximum sizes to only one of its two layers.
  const window = useWindowDimensions();
  const width = Math.min(window.width * WINDOW_FRACTION, MAX_WIDTH);
  const maxHeight = window.height * WINDOW_FRACTION;

  return (
    <Dialog visible onDismiss={() => onResolve(false)} style={[styles.dialog, { width }]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.content, { maxHeight }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.group}>
          <AppText variant="heading" align="start" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
        </ScrollView>
        <View style={styles.group}>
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
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: { alignSelf: "center", borderRadius: radii.large, backgroundColor: colors.surface },
  // Dialog gives its first child a top margin.
  content: { marginTop: 0, gap: spacing.xl, padding: spacing.xl },
  group: { gap: spacing.sm },
}));
