import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { FlatList, RefreshControl, StyleSheet, type FlatListProps } from "react-native";

import { useConnectivityState } from "@/api";
import { spacing, useAppTheme } from "@/theme";

import { PagingFooter } from "./PagingFooter";

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, "data"> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Defaults to the items of the query's pages. */
  data?: Item[];
}

/** A list with gutters that loads the query's next page at its end and refetches on a pull. */
export function PagedList<Item>({
  query,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { colors } = useAppTheme();
  const { isOffline } = useConnectivityState();
  // Not `isRefetching`, which would also show the spinner for background refetches.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={query.data?.pages.flatMap((page) => page.items)}
      onEndReached={loadNextPage}
      ListFooterComponent={<PagingFooter query={query} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !isOffline}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
