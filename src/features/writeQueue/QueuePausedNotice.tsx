import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useConnectivityState } from "@/api";
import { Notice } from "@/components/shared";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useIsSignedIn } from "@/stores/sessionStore";

import { resumeQueue, useWriteQueueStore } from "./writeQueueStore";

interface QueuePausedNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Says why writes are waiting although the app is online, and offers to send them. */
export function QueuePausedNotice({ style }: QueuePausedNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOffline } = useConnectivityState();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const isBackingOff = useWriteQueueStore((state) => state.isBackingOff);
  const hasWaitingWrite = useWriteQueueStore(({ writes }) =>
    writes.some((write) => !write.refusal),
  );
  if (isOffline || !hasWaitingWrite) return null;

  if (!isSignedIn) {
    const action = { label: t("common.signIn"), onPress: requireSignIn };
    return (
      <Notice tone="warning" message={t("writeQueue.signedOut")} action={action} style={style} />
    );
  }
  if (isBackingOff) {
    const action = { label: t("common.retry"), onPress: resumeQueue };
    return (
      <Notice tone="warning" message={t("writeQueue.backingOff")} action={action} style={style} />
    );
  }
  return null;
}
