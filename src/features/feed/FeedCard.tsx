import type { ReactElement, Ref } from "react";
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { AppIcon, AppText } from "@/components/primitives";
import { Avatar, Chip, TopicChip } from "@/components/shared";
import type { TopicId } from "@/constants";
import { getReadingMinutes } from "@/features/article/readingTime";
import { useTranslation } from "@/i18n";
import { createStyles, radii, spacing, useAppTheme, useTopicTheme } from "@/theme";

import { CardArtwork } from "./CardArtwork";
import { getCardTitleStyle } from "./cardTypography";

export interface DisplayedCard {
  id: string;
  topicId: TopicId;
  language: string;
  title: string;
  teaser: string;
  wordCount: number;
  author: { displayName: string };
  isTranslated?: boolean;
}

interface FeedCardProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  card: DisplayedCard;
  /** Marks an article that the reader has read to its end. */
  isFinished?: boolean;
  /** Without it the card is not a control, as in a preview. */
  onPress?: () => void;
  /** Sets the card's height. Text that does not fit scrolls inside the card. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const COMPACT_WINDOW_HEIGHT = 660;
// A swipe starts within this delay, so it does not highlight the card.
const PRESS_DELAY_MS = 80;

export function FeedCard({
  card,
  isFinished = false,
  onPress,
  style,
  ...props
}: FeedCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fill } = useTopicTheme(card.topicId);
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={[styles.card, { backgroundColor: fill }, style]}>
      <ScrollView
        scrollsToTop={false}
        nestedScrollEnabled
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <Pressable
          {...props}
          role={onPress ? "button" : undefined}
          onPress={onPress}
          unstable_pressDelay={PRESS_DELAY_MS}
          style={({ pressed }) => [
            styles.content,
            isCompact && styles.compactContent,
            pressed && onPress && styles.pressed,
          ]}
        >
          <View style={styles.chips}>
            <TopicChip topicId={card.topicId} isOnTopicFill />
            {card.isTranslated && (
              <Chip
                label={t("article.translated")}
                icon="translate"
                color={colors.onTopic}
                backgroundColor={colors.topicOverlay}
              />
            )}
          </View>
          <CardArtwork articleId={card.id} topicId={card.topicId} />
          <View style={isCompact ? styles.compactText : styles.text}>
            <AppText
              variant="cardTitle"
              color="onTopic"
              language={card.language}
              style={getCardTitleStyle(card.title, card.language, isCompact)}
            >
              {card.title}
            </AppText>
            <AppText
              variant={isCompact ? "secondary" : "body"}
              color="onTopicVariant"
              language={card.language}
              align="content"
            >
              {card.teaser}
            </AppText>
          </View>
          <View style={[styles.footer, isCompact && styles.compactFooter]}>
            <Avatar name={card.author.displayName} isOnTopicFill />
            <View style={styles.byline}>
              <AppText variant="secondaryStrong" color="onTopic" numberOfLines={2}>
                {card.author.displayName}
              </AppText>
              <AppText variant="caption" color="onTopicVariant">
                {isFinished
                  ? t("feed.finished")
                  : t("common.readingTime", { count: getReadingMinutes(card.wordCount) })}
              </AppText>
            </View>
            <View style={styles.arrow}>
              <AppIcon name={isFinished ? "check" : "arrow-right"} style={{ color: fill }} />
            </View>
          </View>
        </Pressable>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { overflow: "hidden", borderRadius: radii.large },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, overflow: "hidden", padding: spacing.xl },
  compactContent: { padding: spacing.gutter },
  pressed: { backgroundColor: colors.topicRing },
  chips: { zIndex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  text: { gap: spacing.md },
  compactText: { gap: spacing.sm },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: spacing.xl },
  compactFooter: { marginTop: spacing.md },
  byline: { flex: 1 },
  arrow: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onTopic,
  },
}));
