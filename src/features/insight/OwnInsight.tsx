import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { PostHeader } from "@/features/discussion/PostHeader";
import { RemovalNotice } from "@/features/safety";
import { PostStatusBadge } from "@/features/writeQueue/PostStatusBadge";
import { isLocalOnly } from "@/features/writeQueue/writeQueueStore";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import type { MenuItem } from "@/platform";
import { spacing } from "@/theme";

import { setInsightDraft, useIsInsightEdited } from "./insightDraftStore";
import { InsightEditor } from "./InsightEditor";
import { OwnInsightFooter } from "./OwnInsightFooter";
import { useDeleteInsight } from "./useDeleteInsight";
import { useIsEditable } from "./useIsEditable";
import type { ViewerInsight } from "./useViewerInsight";

interface OwnInsightProps {
  insight: ViewerInsight;
}

/** The content of the viewer's card, under the article and on top of the discussion. */
export function OwnInsight({ insight }: OwnInsightProps): ReactElement {
  const { id, articleId, text, status, stored, queued } = insight;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteInsight = useDeleteInsight();
  const isEditable = useIsEditable(insight);
  const isEditing = useIsInsightEdited(id);
  // The article stays mounted under the discussion; only the tapped card may take the focus.
  const [wasEditTapped, setWasEditTapped] = useState(false);

  function startEditing(): void {
    setWasEditTapped(true);
    setInsightDraft(id, text);
  }

  const editItem = { id: "edit", title: t("common.edit"), onSelect: startEditing };
  const shareItem = {
    id: "share",
    title: t("insight.share"),
    onSelect: () => navigation.navigate("ShareInsight", { insightId: id, articleId }),
  };
  const deleteItem = {
    id: "delete",
    title: t("common.delete"),
    isDestructive: true,
    onSelect: () => void deleteInsight(insight),
  };
  const mainItems: MenuItem[] = [
    ...(isEditable && !isEditing ? [editItem] : []),
    ...(status === "posted" ? [shareItem] : []),
  ];
  const [footerItem] = mainItems;

  return (
    <View>
      <PostHeader
        author="viewer"
        createdAt={insight.createdAt}
        menuItems={stored || isLocalOnly(queued) ? [...mainItems, deleteItem] : []}
        menuLabel={t("insight.menu")}
      >
        <PostStatusBadge status={status} />
      </PostHeader>
      {isEditing ? (
        <InsightEditor insight={insight} isEditable={isEditable} autoFocus={wasEditTapped} />
      ) : (
        <>
          <AppText variant="insight">{text}</AppText>
          <OwnInsightFooter
            action={footerItem && { label: footerItem.title, onPress: footerItem.onSelect }}
          />
        </>
      )}
      {status === "removed" && stored?.removalRuleId && (
        <View style={styles.removal}>
          <RemovalNotice targetType="insight" targetId={id} ruleId={stored.removalRuleId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  removal: { paddingBottom: spacing.md },
});
