import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { useWriteQueueStore } from "./writeQueueStore";

interface RefusedRepliesNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Keeps refused replies reachable when nothing else links to their discussion any more. */
export function RefusedRepliesNotice({ style }: RefusedRepliesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refusedReplies = useWriteQueueStore(
    useShallow(({ writes }) => writes.filter(({ type, refusal }) => type === "reply" && refusal)),
  );
  const articleId = refusedReplies[0]?.articleId;
  if (!articleId) return null;

  return (
    <Notice
      tone="error"
      message={t("writeQueue.refusedReplyCount", { count: refusedReplies.length })}
      action={{
        label: t("writeQueue.view"),
        onPress: () => navigation.navigate("Discussion", { articleId }),
      }}
      style={style}
    />
  );
}
