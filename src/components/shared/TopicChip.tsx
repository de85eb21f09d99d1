import type { ReactElement } from "react";

import type { TopicId } from "@/constants";
import { useTranslation } from "@/i18n";
import { useAppTheme, useTopicTheme } from "@/theme";

import { Chip } from "./Chip";

interface TopicChipProps {
  topicId: TopicId;
  /** Uses white on a translucent fill, for a card in the topic's color. */
  isOnTopicFill?: boolean;
}

export function TopicChip({ topicId, isOnTopicFill = false }: TopicChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon, accent, tint } = useTopicTheme(topicId);
  const label = t(`topics.${topicId}`);

  return isOnTopicFill ? (
    <Chip label={label} color={colors.onTopic} backgroundColor={colors.topicOverlay} />
  ) : (
    <Chip label={label} icon={icon} color={accent} backgroundColor={tint} />
  );
}
