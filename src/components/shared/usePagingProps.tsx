import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl, type FlatListProps } from "react-native";

import { useConnectivityState } from "@/api";
import { useAppTheme } from "@/theme";

import { PagingFooter } from "./PagingFooter";

type PagingProps = Pick<
  FlatListProps<unknown>,
  "onEndReached" | "ListFooterComponent" | "refreshControl"
>;

/**
 * Returns the list props that load the query's next page at the end and refetch on a pull.
 * A pull also calls `onRefresh`.
 */
export function usePagingProps(
  query: UseInfiniteQueryResult,
  onRefresh?: () => unknown,
): PagingProps {
  const { colors } = useAppTheme();
  const { isOffline } = useConnectivityState();
  // Not `isRefetching`, which would also show the spinner for background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    // fetchNextPage would cancel a running refetch and leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    onEndReached: loadNextPage,
    ListFooterComponent: <PagingFooter query={query} />,
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing && !isOffline}
        onRefresh={refreshList}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
