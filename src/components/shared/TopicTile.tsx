import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/primitives";
import type { TopicId } from "@/constants";
import { useTopicTheme } from "@/theme";

interface TopicTileProps {
  topicId: TopicId;
  size?: number;
}

/** The topic's icon on a square of its color, as a thumbnail for an article. */
export function TopicTile({ topicId, size = 64 }: TopicTileProps): ReactElement {
  const { icon, fill, iconOnFill } = useTopicTheme(topicId);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: fill },
      ]}
    >
      <AppIcon name={icon} size={Math.round(size * 0.44)} style={{ color: iconOnFill }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
