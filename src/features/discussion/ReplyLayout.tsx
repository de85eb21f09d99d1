import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives";
import { createStyles, spacing } from "@/theme";

import { CardSegment } from "./CardSegment";
import { PostHeader } from "./PostHeader";

interface ReplyLayoutProps extends Omit<ComponentProps<typeof PostHeader>, "avatarSize"> {
  text: string;
  isOwnThread: boolean;
  /** A notice under the text. */
  details?: ReactNode;
}

const AVATAR_SIZE = 24;

export function ReplyLayout({
  text,
  isOwnThread,
  details,
  ...headerProps
}: ReplyLayoutProps): ReactElement {
  const styles = useStyles();

  return (
    <CardSegment position="middle" isOwn={isOwnThread}>
      <View style={styles.reply}>
        <View style={[styles.rail, isOwnThread && styles.ownRail]} />
        <View style={styles.content}>
          <PostHeader {...headerProps} avatarSize={AVATAR_SIZE} />
          <View style={styles.text}>
            <AppText align="content">{text}</AppText>
          </View>
          {details && <View style={styles.details}>{details}</View>}
        </View>
      </View>
    </CardSegment>
  );
}

const useStyles = createStyles(({ colors }) => ({
  reply: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.xs },
  rail: {
    width: 2,
    marginTop: spacing.sm,
    borderRadius: 1,
    backgroundColor: colors.outlineVariant,
  },
  ownRail: { backgroundColor: colors.primary, opacity: 0.25 },
  content: { flex: 1 },
  text: { marginTop: -spacing.sm, paddingStart: AVATAR_SIZE + spacing.sm, pointerEvents: "none" },
  details: { paddingTop: spacing.sm },
}));
