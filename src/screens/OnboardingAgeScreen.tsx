import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppButton } from "@/components/primitives";
import { ScreenTitle, ScrollScreen } from "@/components/shared";
import { OnboardingHeader } from "@/features/onboarding/OnboardingHeader";
import { ProductPromises } from "@/features/onboarding/ProductPromises";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { spacing } from "@/theme";

export function OnboardingAgeScreen({ navigation }: ScreenProps<"OnboardingAge">): ReactElement {
  const { t } = useTranslation();
  const confirmAge = usePreferencesStore((state) => state.confirmAge);

  function handleConfirm(): void {
    confirmAge();
    navigation.navigate("OnboardingTopics");
  }

  return (
    <ScrollScreen
      header={<OnboardingHeader step="age" />}
      contentContainerStyle={styles.content}
      footer={
        <>
          <AppButton label={t("onboarding.ageConfirm")} onPress={handleConfirm} />
          <AppButton
            variant="outlined"
            label={t("onboarding.ageDecline")}
            onPress={() => navigation.navigate("OnboardingUnderage")}
          />
        </>
      }
    >
      <ScreenTitle title={t("onboarding.ageTitle")} subtitle={t("onboarding.ageMessage")} />
      <ProductPromises />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
});
