import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TOPIC_IDS, type TopicId } from "@/constants";
import { sizes, spacing } from "@/theme";

import { TopicOption } from "./TopicOption";

interface TopicGridProps {
  /** The accessibility label of the group. */
  label: string;
  selectedTopicIds: readonly TopicId[];
  /** Receives the whole selection; in "single" mode it has exactly one element. */
  onChange: (topicIds: TopicId[]) => void;
  mode?: "multiple" | "single";
}

const GAP = 10;
// The width of the longest topic name at the default text size, and an option's padding and border.
const LABEL_WIDTH = 80;
const OPTION_INSET = 18;
const MAX_COLUMN_COUNT = 4;

function getRows(windowWidth: number, fontScale: number): TopicId[][] {
  const gridWidth = Math.min(windowWidth, sizes.readingColumn) - 2 * spacing.gutter;
  const fittingCount = Math.floor(
    (gridWidth + GAP) / (LABEL_WIDTH * fontScale + OPTION_INSET + GAP),
  );
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  return Array.from({ length: Math.ceil(TOPIC_IDS.length / columnCount) }, (_, rowIndex) =>
    TOPIC_IDS.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** The twelve topics, in fewer columns on a narrow screen or at a large text size. */
export function TopicGrid({
  label,
  selectedTopicIds,
  onChange,
  mode = "multiple",
}: TopicGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();

  function toggleTopic(topicId: TopicId): void {
    if (mode === "single") {
      onChange([topicId]);
    } else if (selectedTopicIds.includes(topicId)) {
      onChange(selectedTopicIds.filter((selectedId) => selectedId !== topicId));
    } else {
      onChange([...selectedTopicIds, topicId]);
    }
  }

  return (
    <View role={mode === "single" ? "radiogroup" : "group"} aria-label={label} style={styles.grid}>
      {getRows(width, fontScale).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((topicId) => (
            <TopicOption
              key={topicId}
              topicId={topicId}
              role={mode === "single" ? "radio" : "checkbox"}
              isSelected={selectedTopicIds.includes(topicId)}
              onPress={() => toggleTopic(topicId)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: "row", gap: GAP },
});
