import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { useAndroidBack } from "@/navigation";
import { spacing } from "@/theme";

interface StepButtonsProps extends ComponentProps<typeof AppButton> {
  /** Without it there is no Back button. */
  onBack?: () => void;
}

/** Back, and the step's main button, which takes the other props. */
export function StepButtons({ onBack, ...mainProps }: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(mainProps.loading ? undefined : onBack);

  return (
    <View style={styles.row}>
      {onBack && (
        <AppButton
          variant="outlined"
          label={t("common.back")}
          disabled={mainProps.loading}
          onPress={onBack}
        />
      )}
      <AppButton {...mainProps} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  main: { flex: 1 },
});
