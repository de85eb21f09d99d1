import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable, AppText } from "@/components/primitives";
import { Avatar } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { sizes, spacing } from "@/theme";

interface BylineProps {
  authorName: string;
  publishedAt?: string;
  onPress?: () => void;
  action?: ReactNode;
}

export function Byline({ authorName, publishedAt, onPress, action }: BylineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  // A suspension clears the name. Only the author and moderators then receive the article.
  const name = authorName || t("safety.unnamedMember");
  const author = (
    <>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText variant="secondaryStrong">{name}</AppText>
        {publishedAt ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {formatDate(publishedAt)}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable
          feedback="fade"
          accessibilityHint={t("article.openProfileHint")}
          onPress={onPress}
          style={styles.author}
        >
          {author}
        </AppPressable>
      ) : (
        <View style={styles.author}>{author}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  author: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
});
