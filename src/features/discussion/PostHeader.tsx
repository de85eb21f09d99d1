import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppPressable, AppText } from "@/components/primitives";
import { Avatar, OverflowMenu } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import type { MenuItem } from "@/platform";
import { useCurrentUser } from "@/stores/sessionStore";
import { sizes, spacing } from "@/theme";

interface PostHeaderProps {
  author: Schemas["Author"] | "viewer";
  createdAt: string;
  /** Labels the author as the article's writer. */
  isWriter?: boolean;
  avatarSize?: number;
  menuItems: MenuItem[];
  menuLabel: string;
  /** Labels that follow the time. */
  children?: ReactNode;
}

// Widens the touch target of a short name.
const NAME_HIT_SLOP = { left: spacing.lg, right: spacing.lg };

export function PostHeader({
  author,
  createdAt,
  isWriter = false,
  avatarSize = 28,
  menuItems,
  menuLabel,
  children,
}: PostHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const navigation = useAppNavigation();
  const viewerName = useCurrentUser()?.displayName ?? t("common.you");
  const isViewer = author === "viewer";

  const name = (
    <AppText variant="secondaryStrong" numberOfLines={1}>
      {isViewer ? t("common.you") : author.displayName}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <Avatar name={isViewer ? viewerName : author.displayName} size={avatarSize} />
      </View>
      <View style={styles.labels}>
        {isViewer ? (
          <View style={styles.name}>{name}</View>
        ) : (
          <AppPressable
            role="link"
            feedback="fade"
            hitSlop={NAME_HIT_SLOP}
            onPress={() => navigation.navigate("Profile", { userId: author.id })}
            style={styles.name}
          >
            {name}
          </AppPressable>
        )}
        <AppText variant="secondary" color="onSurfaceVariant">
          {formatRelativeTime(createdAt)}
        </AppText>
        {isWriter && (
          <AppText variant="captionStrong" color="primary">
            {t("discussion.writer")}
          </AppText>
        )}
        {children}
      </View>
      {menuItems.length > 0 && (
        <View style={styles.menu}>
          <OverflowMenu compact items={menuItems} label={menuLabel} />
        </View>
      )}
    </View>
  );
}

// The name's touch target overflows its line by this much, so that wrapped labels stay close.
const TARGET_OVERFLOW = 10;

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  avatar: { height: sizes.touchTarget, justifyContent: "center", marginEnd: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: TARGET_OVERFLOW,
  },
  name: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    marginVertical: -TARGET_OVERFLOW,
    justifyContent: "center",
  },
  menu: { marginEnd: -spacing.md },
});
