import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useConnectivityState } from "@/api";
import { AppIconButton, AppSpinner } from "@/components/primitives";
import { Card, Notice, OverflowMenu, StatusBadge } from "@/components/shared";
import { RemovalNotice } from "@/features/safety";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { sizes, spacing } from "@/theme";

import type { OwnArticle } from "./ownArticles";
import { OwnArticleSummary } from "./OwnArticleSummary";
import { useDeletion } from "./useDeletion";

interface OwnArticleCardProps {
  item: OwnArticle;
}

const STATUS_BADGES = {
  draft: { tone: "neutral", icon: "circle-edit-outline" },
  published: { tone: "info", icon: "check" },
  flagged: { tone: "warning", icon: "clock-outline" },
  removed: { tone: "error", icon: "cancel" },
} as const;
const ACTION_PROPS = { iconSize: 20, color: "onSurfaceVariant" } as const;

export function OwnArticleCard({ item }: OwnArticleCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isOffline } = useConnectivityState();
  const { id, status, removalRuleId, hasUnpublishedChanges } = item;
  const { isPending, createMenuItem } = useDeletion(id);
  const isDraft = status === "draft";
  const title = item.title || t("composer.untitled");
  const openComposer = (): void => navigation.navigate("Composer", { draftId: id });
  const openArticle = (): void => navigation.navigate("Article", { articleId: id });

  const menuItems = [
    ...(!isDraft && hasUnpublishedChanges ? [createMenuItem("discardChanges")] : []),
    createMenuItem(isDraft ? "deleteDraft" : "deleteArticle"),
  ];

  return (
    <Card style={styles.card}>
      <OwnArticleSummary item={item} onPress={isDraft ? openComposer : openArticle} />
      {removalRuleId && <RemovalNotice targetType="article" targetId={id} ruleId={removalRuleId} />}
      {!isDraft && hasUnpublishedChanges && (
        <Notice {...STATUS_BADGES.draft} message={t("myArticles.unpublishedChanges")} />
      )}
      {item.isUnsaved && isOffline && (
        <Notice tone="neutral" icon="cloud-off-outline" message={t("composer.save.localOnly")} />
      )}
      <View style={styles.footer}>
        <View style={styles.status}>
          <StatusBadge {...STATUS_BADGES[status]} label={t(`myArticles.status.${status}`)} />
        </View>
        {!isDraft && (
          <AppIconButton
            {...ACTION_PROPS}
            icon="chart-box-outline"
            label={t("myArticles.statsOf", { title })}
            onPress={() => navigation.navigate("ArticleStats", { articleId: id })}
          />
        )}
        <AppIconButton
          {...ACTION_PROPS}
          icon="pencil-outline"
          label={t("myArticles.edit", { title })}
          onPress={openComposer}
        />
        {isPending ? (
          <View style={styles.spinner}>
            <AppSpinner />
          </View>
        ) : (
          <OverflowMenu compact items={menuItems} label={t("myArticles.optionsOf", { title })} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  footer: { flexDirection: "row", alignItems: "center", marginEnd: -spacing.sm },
  status: { flex: 1, flexDirection: "row", paddingVertical: spacing.sm },
  spinner: { width: sizes.touchTarget, alignItems: "center" },
});
