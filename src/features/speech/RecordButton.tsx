import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon, AppPressable, AppSpinner, AppText } from "@/components/primitives";
import { Ring } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { createStyles, spacing, useAppTheme } from "@/theme";

interface RecordButtonProps {
  isRecording: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, isBusy, onPress }: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <AppPressable feedback="fade" disabled={isBusy} onPress={onPress} style={styles.button}>
      <Ring size={96} thickness={14} color={colors.primaryContainer}>
        {isBusy && <AppSpinner />}
        {isRecording && <View style={styles.stop} />}
        {!isBusy && !isRecording && <AppIcon name="microphone" size={36} color="primary" />}
      </Ring>
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {t(isRecording ? "speech.record.finish" : "speech.record.start")}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: "center", alignItems: "center", gap: spacing.sm, paddingBottom: spacing.md },
  stop: { width: 26, height: 26, borderRadius: 6, backgroundColor: colors.primary },
}));
