import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import type { TopicId } from "@/constants";
import { createStyles, useTopicTheme } from "@/theme";

interface ProgressLineProps {
  topicId: TopicId;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

export function ProgressLine({ topicId, progress }: ProgressLineProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTopicTheme(topicId);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[{ backgroundColor: accent }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 2, flexDirection: "row", backgroundColor: colors.outlineVariant },
}));
