import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useConnectivityState, useSocketStatus } from "@/api";
import { Notice } from "@/components/shared";
import { useIsQueuePaused } from "@/features/writeQueue/postStatus";
import { QueuePausedNotice } from "@/features/writeQueue/QueuePausedNotice";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import type { Discussion } from "./useDiscussion";

interface DiscussionNoticesProps {
  discussion: Discussion;
}

/** Sits under the list, where appearing and disappearing does not move the text being read. */
export function DiscussionNotices({ discussion }: DiscussionNoticesProps): ReactElement | null {
  const { state, writes, canReply } = discussion;
  const { t } = useTranslation();
  const { isOffline } = useConnectivityState();
  const isSocketDown = useSocketStatus() === "disconnected";
  const hasWaitingWrite = writes.some((write) => !write.refusal);
  const isPaused = useIsQueuePaused();

  // That state has its own Sign in button.
  if (state === "signedOut") return null;
  if (hasWaitingWrite && isPaused && !isOffline) return <QueuePausedNotice style={styles.notice} />;
  if (!(isOffline || isSocketDown) || (state !== "ready" && state !== "unsent")) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t(isOffline && canReply ? "discussion.offline" : "discussion.reconnecting")}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
