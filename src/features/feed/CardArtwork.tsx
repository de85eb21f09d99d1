import { useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";

import { AppIcon } from "@/components/primitives";
import { Ring } from "@/components/shared";
import type { TopicId } from "@/constants";
import { spacing, useAppTheme, useTopicTheme } from "@/theme";
import { hashString } from "@/utils/hash";

interface CardArtworkProps {
  articleId: string;
  topicId: TopicId;
}

const MIN_RING_SIZE = 170;
const MAX_RING_SIZE = 420;
const ICON_SIZE_RATIO = 0.22;
const THICKNESS_RATIO = 0.24;

/** Maps the article's id to a stable value between `min` and `max`, independently for each `key`. */
function getVariation(articleId: string, key: string, min: number, max: number): number {
  return min + ((hashString(key + articleId) % 101) / 100) * (max - min);
}

/** Fills the height that a card's text leaves with a ring, which extends behind that text. */
export function CardArtwork({ articleId, topicId }: CardArtworkProps): ReactElement {
  const { colors } = useAppTheme();
  const { icon, iconOnFill } = useTopicTheme(topicId);
  const [area, setArea] = useState<LayoutRectangle | null>(null);

  function renderRing({ width, height }: LayoutRectangle): ReactElement {
    const scaledSize = Math.min(width, height * 1.2) * getVariation(articleId, "size", 0.95, 1.25);
    const size = Math.round(Math.min(MAX_RING_SIZE, Math.max(MIN_RING_SIZE, scaledSize)));
    const iconSize = Math.round(size * ICON_SIZE_RATIO);
    const centerX = width * getVariation(articleId, "x", 0.56, 0.86);
    const centerY = height * getVariation(articleId, "y", 0.36, 0.5);
    return (
      <Ring
        size={size}
        thickness={Math.round(size * THICKNESS_RATIO)}
        color={colors.topicRing}
        style={[styles.ring, { start: centerX - size / 2, top: centerY - size / 2 }]}
      >
        {height > iconSize + spacing.sm && (
          <AppIcon name={icon} size={iconSize} style={{ color: iconOnFill }} />
        )}
      </Ring>
    );
  }

  return (
    <View aria-hidden onLayout={(event) => setArea(event.nativeEvent.layout)} style={styles.area}>
      {area && renderRing(area)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: spacing.md },
  ring: { position: "absolute" },
});
