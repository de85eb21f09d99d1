import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { AppIcon, AppText } from "@/components/primitives";
import { Ring, TopicChip } from "@/components/shared";
import type { TopicId } from "@/constants";
import { durationsMs, radii, spacing, useAppTheme, useTopicTheme } from "@/theme";

interface PublishedHeroProps {
  article: { topicId: TopicId; language: string; title: string };
}

// Reanimated skips entering animations under Reduce Motion.
const ENTRANCE = ZoomIn.duration(durationsMs.medium).delay(durationsMs.short);

/** The article as a small card, with the app's mark around a check. */
export function PublishedHero({ article }: PublishedHeroProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, iconOnFill } = useTopicTheme(article.topicId);

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <Ring size={260} color={colors.topicRing} style={styles.backgroundRing} />
      <View style={styles.top}>
        <TopicChip topicId={article.topicId} isOnTopicFill />
        <Animated.View entering={ENTRANCE}>
          <Ring size={76} thickness={14} color={iconOnFill}>
            <AppIcon name="check-bold" size={28} color="onTopic" />
          </Ring>
        </Animated.View>
      </View>
      <AppText variant="heading" color="onTopic" language={article.language}>
        {article.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, overflow: "hidden", borderRadius: radii.large },
  backgroundRing: { position: "absolute", top: -68, end: -68 },
  top: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
});
