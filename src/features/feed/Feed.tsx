import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { useErrorMessage } from "@/api";
import { QueryState, useSnackbar } from "@/components/shared";

import { FeedCards } from "./FeedCards";
import { FeedSkeleton } from "./FeedSkeleton";
import { refreshFeed, useFeedQuery, type FeedSource } from "./queries";

interface FeedProps {
  source: FeedSource;
  height: number;
  isSelected: boolean;
  onBrowseForYou: () => void;
}

/** One of the two feeds. It makes requests only while it is on screen. */
export function Feed({ source, ...props }: FeedProps): ReactElement | null {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const isOnScreen = useIsFocused() && props.isSelected;
  const query = useFeedQuery(source, { enabled: isOnScreen });
  const [refreshCount, setRefreshCount] = useState(0);
  const refresh = useMutation({
    mutationFn: () => refreshFeed(source),
    onSuccess: () => setRefreshCount((count) => count + 1),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  if (!query.data && !props.isSelected) return null;
  return (
    <QueryState query={query} skeleton={<FeedSkeleton />}>
      {(fetchedCards) => (
        <FeedCards
          // A refresh or a change of settings starts again from the first card.
          key={JSON.stringify([source.settings, refreshCount])}
          {...props}
          kind={source.kind}
          query={query}
          fetchedCards={fetchedCards}
          isOnScreen={isOnScreen}
          isRefreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
        />
      )}
    </QueryState>
  );
}
