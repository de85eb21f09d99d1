import type { ReactElement } from "react";

import { useConnectivityState, useErrorMessage } from "@/api";
import { EmptyState } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { CardSkeleton } from "./FeedSkeleton";
import { ForYouEnd } from "./ForYouEnd";
import type { FeedKind, FeedQuery } from "./queries";

interface FeedEndProps {
  kind: FeedKind;
  query: FeedQuery;
  isEmpty: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
  onBrowseForYou: () => void;
}

/** What follows the last card, or replaces the cards of an empty feed. */
export function FeedEnd({ kind, query, onBrowseForYou, ...props }: FeedEndProps): ReactElement {
  const { t } = useTranslation();
  const { isOffline } = useConnectivityState();
  const getErrorMessage = useErrorMessage();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("feed.end.offlineTitle")}
        message={t("feed.end.offlineMessage")}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("common.errorTitle")}
        message={getErrorMessage(query.error)}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    );
  }
  if (query.hasNextPage) return <CardSkeleton />;
  if (kind === "forYou") return <ForYouEnd {...props} />;
  return (
    <EmptyState
      icon={props.isEmpty ? "account-plus-outline" : "check"}
      title={t(props.isEmpty ? "feed.followingEmpty.title" : "feed.end.followingTitle")}
      message={t(props.isEmpty ? "feed.followingEmpty.message" : "feed.end.followingMessage")}
      action={{ label: t("feed.browseForYou"), onPress: onBrowseForYou }}
    />
  );
}
