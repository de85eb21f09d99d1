import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, type FlatListProps } from "react-native";

import { spacing } from "@/theme";

import { usePagingProps } from "./usePagingProps";

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, "data" | "onRefresh"> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Defaults to the items of the query's pages. */
  data?: Item[];
  /** Also called on a pull, to refetch what the list's header shows. */
  onRefresh?: () => unknown;
}

/** A list with gutters that loads the query's next page at its end and refetches on a pull. */
export function PagedList<Item>({
  query,
  onRefresh,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const pagingProps = usePagingProps(query, onRefresh);

  return (
    <FlatList
      data={query.data?.pages.flatMap((page) => page.items)}
      {...pagingProps}
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
