import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { useErrorMessage } from "@/api";
import { EmptyState, type EmptyStateProps } from "@/components/shared";
import { useSessionExpiredState } from "@/features/signIn";
import { useTranslation } from "@/i18n";

import { DiscussionSkeleton } from "./DiscussionSkeleton";
import type { Discussion } from "./useDiscussion";

interface DiscussionStateViewProps {
  discussion: Discussion;
}

// A lower window cannot fit the viewer's card, the ring and the message together.
const MIN_WINDOW_HEIGHT_FOR_RING = 700;

/** Stands in for other readers' insights, and says why there are none to show. */
export function DiscussionStateView({ discussion }: DiscussionStateViewProps): ReactElement {
  const { state, article, insight, query } = discussion;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sessionExpiredState = useSessionExpiredState();
  const { height } = useWindowDimensions();
  if (state === "loading") return <DiscussionSkeleton />;

  function getText(name: "empty" | "emptyForWriter" | "unsent" | "removed" | "unavailable"): {
    title: string;
    message: string;
  } {
    return {
      title: t(`discussion.states.${name}.title`),
      message: t(`discussion.states.${name}.message`),
    };
  }

  const contentByState: Record<typeof state, EmptyStateProps> = {
    ready: { icon: "forum-outline", ...getText(insight ? "empty" : "emptyForWriter") },
    locked: {
      icon: "lock-outline",
      title: t("discussion.locked.title"),
      message: article
        ? t("discussion.locked.message", { count: article.insightCount })
        : t("discussion.locked.messageWithoutCount"),
    },
    unsent: { icon: "cloud-upload-outline", ...getText("unsent") },
    flagged: {
      icon: "shield-search",
      tone: "warning",
      title: t("discussion.states.flagged.title"),
      message: t("insight.flaggedMessage"),
    },
    removed: { icon: "lock-outline", tone: "neutral", ...getText("removed") },
    unavailable: { icon: "file-hidden", tone: "neutral", ...getText("unavailable") },
    signedOut: sessionExpiredState,
    offline: {
      icon: "cloud-off-outline",
      tone: "warning",
      title: t("common.offlineTitle"),
      message: t("common.offlineMessage"),
    },
    error: {
      icon: "alert-circle-outline",
      tone: "error",
      title: t("common.errorTitle"),
      message: getErrorMessage(query.error),
      action: { label: t("common.retry"), onPress: query.refetch },
    },
  };
  const isRingHidden = insight !== undefined && height < MIN_WINDOW_HEIGHT_FOR_RING;

  return <EmptyState {...contentByState[state]} isRingHidden={isRingHidden} />;
}
