import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { socketClient, type SocketEvent } from "@/api";
import { useTranslation, type Translate } from "@/i18n";

import { applySocketEvent } from "./discussionEvents";

function announceCheckResult(event: SocketEvent, t: Translate): void {
  if (event.type === "item.status" && (event.status === "posted" || event.status === "flagged")) {
    AccessibilityInfo.announceForAccessibility(t(`writeQueue.status.${event.status}`));
  }
}

/** Mounted for the whole app, since the status of the member's posts arrives on any screen. */
export function DiscussionEventListener(): null {
  const { t } = useTranslation();

  useEffect(
    () =>
      socketClient.addEventListener((event) => {
        applySocketEvent(event);
        announceCheckResult(event, t);
      }),
    [t],
  );

  return null;
}
