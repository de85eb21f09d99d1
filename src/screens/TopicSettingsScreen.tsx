import { useState, type ReactElement } from "react";

import { AppButton } from "@/components/primitives";
import { ScreenHeader, ScreenTitle, ScrollScreen, TopicGrid } from "@/components/shared";
import { useChangeSettings } from "@/features/account";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";
import { usePreferencesStore } from "@/stores/preferencesStore";

export function TopicSettingsScreen({ navigation }: ScreenProps<"TopicSettings">): ReactElement {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  // Saved together, since each change reloads the feed, which reserves audience for its cards.
  const [topics, setTopics] = useState(() => usePreferencesStore.getState().topics);
  const isEmpty = topics.length === 0;

  function saveTopics(): void {
    changeSettings({ topics });
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        <AppButton
          label={t(isEmpty ? "settings.topicRequired" : "common.save")}
          disabled={isEmpty}
          onPress={saveTopics}
        />
      }
    >
      <ScreenTitle title={t("settings.topics")} subtitle={t("settings.topicsMessage")} />
      <TopicGrid label={t("settings.topics")} selectedTopicIds={topics} onChange={setTopics} />
    </ScrollScreen>
  );
}
