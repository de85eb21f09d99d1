import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScreenHeader, ScrollScreen } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";
import { AppThemeContext } from "@/theme/hooks";
import { THEMES } from "@/theme/themes";

interface StageScreenProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of recording and transcription: dark in both themes, and never locked by idleness. */
export function StageScreen({ footer, children }: StageScreenProps): ReactElement {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <AppThemeContext value={THEMES.dark}>
      <StatusBar style="light" />
      <ScrollScreen
        header={<ScreenHeader leading="close" title={t("speech.title")} />}
        footer={footer}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollScreen>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: spacing.xl },
});
