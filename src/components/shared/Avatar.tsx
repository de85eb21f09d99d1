import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { TOPIC_IDS } from "@/constants";
import { radii, useAppTheme, useTopicTheme } from "@/theme";
import { hashString } from "@/utils/hash";
import { getInitial } from "@/utils/text";

interface AvatarProps {
  name: string;
  size?: number;
  /** Uses white on a translucent fill, for a card in a topic's color. */
  isOnTopicFill?: boolean;
}

/** The name's initial on a tint that is derived from the name. */
export function Avatar({ name, size = 36, isOnTopicFill = false }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const { accent, tint } = useTopicTheme(
    TOPIC_IDS[hashString(name) % TOPIC_IDS.length] ?? "science",
  );
  const backgroundColor = isOnTopicFill ? colors.topicOverlay : tint;
  const color = isOnTopicFill ? colors.onTopic : accent;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="bodyStrong"
        align="center"
        allowFontScaling={false}
        style={{ color, fontSize: Math.round(size * 0.42), lineHeight: Math.round(size * 0.6) }}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
