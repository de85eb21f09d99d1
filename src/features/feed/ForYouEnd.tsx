import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { TOPIC_IDS } from "@/constants";
import { useChangeSettings } from "@/features/account";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { spacing } from "@/theme";

import { useFeedSettings } from "./queries";
import { useOpenComposer } from "./useOpenComposer";

interface ForYouEndProps {
  /** True when the feed has no card at all. */
  isEmpty: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Offers the ways to get more ideas: topics, translations and writing. */
export function ForYouEnd({ isEmpty, isRefreshing, onRefresh }: ForYouEndProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openComposer = useOpenComposer();
  const { topics, translationsOn } = useFeedSettings();
  const changeSettings = useChangeSettings();
  const canAddTopics = topics.length < TOPIC_IDS.length;
  const emptyTitle = t(canAddTopics ? "feed.empty.title" : "feed.empty.allTopicsTitle");

  return (
    <EmptyState
      icon="check"
      title={isEmpty ? emptyTitle : t("feed.end.title")}
      message={t(isEmpty ? "feed.empty.message" : "feed.end.message")}
      style={styles.state}
    >
      <View style={styles.actions}>
        <AppButton
          variant="tonal"
          label={t(canAddTopics ? "feed.addTopics" : "feed.refresh")}
          loading={!canAddTopics && isRefreshing}
          onPress={canAddTopics ? () => navigation.navigate("TopicSettings") : onRefresh}
          style={styles.mainAction}
        />
        {!translationsOn && (
          <AppButton
            variant="text"
            compact
            icon="translate"
            label={t("feed.turnOnTranslations")}
            onPress={() => changeSettings({ translationsOn: true })}
          />
        )}
        <AppButton
          variant="text"
          compact
          icon="pencil-outline"
          label={t("feed.writeOwn")}
          onPress={openComposer}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.lg, paddingVertical: spacing.md },
  actions: { alignItems: "center" },
  mainAction: { marginBottom: spacing.xs },
});
