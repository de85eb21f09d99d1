import type { ReactElement } from "react";

import { AppButton } from "@/components/primitives";
import { ScreenTitle, ScrollScreen, TopicGrid } from "@/components/shared";
import { OnboardingHeader } from "@/features/onboarding/OnboardingHeader";
import { useTranslation } from "@/i18n";
import { usePreferencesStore } from "@/stores/preferencesStore";

export function OnboardingTopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const { topics, setTopics, completeOnboarding } = usePreferencesStore();

  return (
    <ScrollScreen
      header={<OnboardingHeader step="topics" />}
      footer={
        <AppButton
          label={t("onboarding.start")}
          disabled={topics.length === 0}
          onPress={completeOnboarding}
        />
      }
    >
      <ScreenTitle title={t("onboarding.topicsTitle")} subtitle={t("onboarding.topicsMessage")} />
      <TopicGrid
        label={t("onboarding.topicsTitle")}
        selectedTopicIds={topics}
        onChange={setTopics}
      />
    </ScrollScreen>
  );
}
