import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TopicId } from "@/constants";
import { radii, useTopicTheme } from "@/theme";

interface TopicDotProps {
  topicId: TopicId;
}

export function TopicDot({ topicId }: TopicDotProps): ReactElement {
  const { accent } = useTopicTheme(topicId);
  return <View style={[styles.dot, { backgroundColor: accent }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
