import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon, AppPressable, AppText } from "@/components/primitives";
import type { TopicId } from "@/constants";
import { useTranslation } from "@/i18n";
import { createStyles, radii, sizes, spacing, useTopicTheme } from "@/theme";

interface TopicOptionProps {
  topicId: TopicId;
  role: "checkbox" | "radio";
  isSelected: boolean;
  onPress: () => void;
}

export function TopicOption({
  topicId,
  role,
  isSelected,
  onPress,
}: TopicOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, fill, iconOnFill, accent } = useTopicTheme(topicId);

  return (
    <AppPressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: fill, borderColor: fill }]}
    >
      <View style={styles.icons}>
        <AppIcon name={icon} size={28} style={{ color: isSelected ? iconOnFill : accent }} />
        {isSelected && <AppIcon name="check-circle" size={18} color="onTopic" />}
      </View>
      <AppText variant="secondaryStrong" color={isSelected ? "onTopic" : "onSurface"}>
        {t(`topics.${topicId}`)}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    minHeight: 100,
    justifyContent: "space-between",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  icons: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    paddingEnd: spacing.sm,
  },
}));
