import type { ReactElement } from "react";

import { useErrorMessage } from "@/api";
import { EmptyState } from "@/components/shared";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";

import { DiscussionSkeleton } from "./DiscussionSkeleton";
import type { Discussion } from "./useDiscussion";

interface DiscussionStateViewProps {
  discussion: Discussion;
}

/** Stands in for other readers' insights, and says why there are none to show. */
export function DiscussionStateView({ discussion }: DiscussionStateViewProps): ReactElement {
  const { state, article, insight, query } = discussion;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();

  function getText(
    name: "empty" | "emptyForWriter" | "unsent" | "removed" | "unavailable" | "signedOut",
  ): { title: string; message: string } {
    return {
      title: t(`discussion.states.${name}.title`),
      message: t(`discussion.states.${name}.message`),
    };
  }

  switch (state) {
    case "loading":
      return <DiscussionSkeleton />;
    case "ready":
      return <EmptyState icon="forum-outline" {...getText(insight ? "empty" : "emptyForWriter")} />;
    case "locked":
      return (
        <EmptyState
          icon="lock-outline"
          title={t("discussion.locked.title")}
          message={
            article
              ? t("discussion.locked.message", { count: article.insightCount })
              : t("discussion.locked.messageWithoutCount")
          }
        />
      );
    case "unsent":
      return <EmptyState icon="cloud-upload-outline" {...getText("unsent")} />;
    case "flagged":
      return (
        <EmptyState
          icon="shield-search"
          tone="warning"
          title={t("discussion.states.flagged.title")}
          message={t("insight.flaggedMessage")}
        />
      );
    case "removed":
      return <EmptyState icon="lock-outline" tone="neutral" {...getText("removed")} />;
    case "unavailable":
      return <EmptyState icon="file-hidden" tone="neutral" {...getText("unavailable")} />;
    case "signedOut":
      return (
        <EmptyState
          icon="account-key-outline"
          {...getText("signedOut")}
          action={{ label: t("common.signIn"), onPress: requireSignIn }}
        />
      );
    case "offline":
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t("common.offlineTitle")}
          message={t("common.offlineMessage")}
        />
      );
    case "error":
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t("common.errorTitle")}
          message={getErrorMessage(query.error)}
          action={{ label: t("common.retry"), onPress: query.refetch }}
        />
      );
  }
}
