import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton } from "@/components/primitives";
import { OfflineBanner, PillTabs } from "@/components/shared";
import { NotificationsButton } from "@/features/notifications";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { CARD_GAP, CARD_MARGIN, HEADER_HEIGHT } from "./feedLayout";
import { useFeedQuery, type FeedKind, type FeedSource } from "./queries";
import { useOpenComposer } from "./useOpenComposer";

interface FeedHeaderProps {
  /** The selected feed. */
  source: FeedSource;
  onKindChange: (kind: FeedKind) => void;
}

export function FeedHeader({ source, onKindChange }: FeedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  const hasCards = Boolean(useFeedQuery(source, { enabled: false }).data?.length);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <PillTabs
          tabs={[
            { value: "forYou", label: t("feed.forYou") },
            { value: "following", label: t("feed.following") },
          ]}
          value={source.kind}
          onChange={onKindChange}
          style={styles.tabs}
        />
        <AppIconButton icon="square-edit-outline" label={t("feed.write")} onPress={openComposer} />
        <NotificationsButton />
      </View>
      {hasCards && <OfflineBanner message={t("feed.offline")} style={styles.banner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CARD_MARGIN },
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    marginEnd: -spacing.xs,
    paddingVertical: spacing.sm,
  },
  tabs: { flex: 1 },
  banner: { marginBottom: CARD_GAP },
});
