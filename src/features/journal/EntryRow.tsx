import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives";
import { OverflowMenu, TopicDot } from "@/components/shared";
import { RemovalNotice } from "@/features/safety";
import { PostStatusBadge, RefusedWriteDetails } from "@/features/writeQueue";
import { useDateFormatter, useTranslation } from "@/i18n";
import { createStyles, sizes, spacing } from "@/theme";

import { ArticlePressable } from "./ArticlePressable";
import type { JournalEntry } from "./journalRows";
import { useEntryMenuItems } from "./useEntryMenuItems";

interface EntryRowProps {
  entry: JournalEntry;
}

export const EntryRow = memo(function EntryRow({ entry }: EntryRowProps): ReactElement {
  const { id, text, topicId, article, localDate, status, removalRuleId, queued } = entry;
  const { t } = useTranslation();
  const { formatDayOfYear } = useDateFormatter();
  const styles = useStyles();
  const menuItems = useEntryMenuItems(entry);
  const hasMenu = menuItems.length > 0;

  return (
    <View>
      <View style={styles.divider} />
      <View>
        <ArticlePressable entry={entry} style={styles.content}>
          {status !== "posted" && (
            <View style={styles.badge}>
              <PostStatusBadge status={status} />
            </View>
          )}
          <AppText variant="insight">{text}</AppText>
          <View style={[styles.source, hasMenu && styles.besideMenu]}>
            <TopicDot topicId={topicId} />
            <AppText
              variant="secondary"
              color="onSurfaceVariant"
              language={article?.language}
              numberOfLines={article ? 1 : undefined}
              style={styles.title}
            >
              {article?.title ?? t("journal.articleUnavailable")}
            </AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {formatDayOfYear(localDate)}
            </AppText>
          </View>
        </ArticlePressable>
        {hasMenu && (
          <View style={styles.menu}>
            <OverflowMenu compact items={menuItems} label={t("journal.entryMenu", { text })} />
          </View>
        )}
      </View>
      {removalRuleId && (
        <View style={styles.details}>
          <RemovalNotice targetType="insight" targetId={id} ruleId={removalRuleId} />
        </View>
      )}
      {queued?.refusal && (
        <View style={styles.details}>
          <RefusedWriteDetails write={queued} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  divider: {
    height: sizes.hairline,
    marginHorizontal: spacing.gutter,
    backgroundColor: colors.outlineVariant,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  badge: { flexDirection: "row" },
  source: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  besideMenu: { paddingEnd: spacing.xxl },
  // With large text, the date moves to its own line instead of leaving the title no room.
  title: { flexGrow: 1, flexBasis: 120 },
  // The menu overlaps the pressable instead of being inside it, which would hide it from VoiceOver.
  menu: { position: "absolute", end: spacing.sm, bottom: spacing.xs },
  details: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
