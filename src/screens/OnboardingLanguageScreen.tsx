import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppButton } from "@/components/primitives";
import { LanguagePicker, ScrollScreen } from "@/components/shared";
import { WelcomeHero } from "@/features/onboarding/WelcomeHero";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { spacing } from "@/theme";

export function OnboardingLanguageScreen({
  navigation,
}: ScreenProps<"OnboardingLanguage">): ReactElement {
  const { t, language } = useTranslation();
  const setUiLanguage = usePreferencesStore((state) => state.setUiLanguage);

  return (
    <ScrollScreen
      contentContainerStyle={styles.content}
      footer={
        <AppButton
          label={t("common.continue")}
          onPress={() => navigation.navigate("OnboardingAge")}
        />
      }
    >
      <WelcomeHero />
      <LanguagePicker value={language} onChange={setUiLanguage} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
});
