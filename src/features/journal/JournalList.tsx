import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { FlatList, RefreshControl, type ListRenderItemInfo } from "react-native";

import { useConnectivityState, useErrorMessage } from "@/api";
import { Notice, OfflineBanner, PagingFooter } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppTheme } from "@/theme";

import { EntryRow } from "./EntryRow";
import { JournalHeader } from "./JournalHeader";
import type { JournalRow } from "./journalRows";
import { MonthSummary } from "./MonthSummary";
import type { JournalQuery } from "./queries";
import { ResurfacedCard } from "./ResurfacedCard";
import { useResurfacedEntry } from "./useResurfacedEntry";

interface JournalListProps {
  rows: JournalRow[];
  query: JournalQuery;
}

function renderRow({ item }: ListRenderItemInfo<JournalRow>): ReactElement {
  return item.type === "month" ? (
    <MonthSummary month={item.month} />
  ) : (
    <EntryRow entry={item.entry} />
  );
}

export function JournalList({ rows, query }: JournalListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isOffline } = useConnectivityState();
  const getErrorMessage = useErrorMessage();
  const resurfaced = useResurfacedEntry();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<JournalRow>>(null);
  useScrollToTop(listRef);
  const hasRefreshFailed = (query.isLoadingError || query.isRefetchError) && !query.isFetching;

  async function refreshJournal(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    // Without cancelRefetch, a call during a refetch only waits for it, so a second call follows.
    if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      windowSize={7}
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !isOffline}
          onRefresh={refreshJournal}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <JournalHeader>
          <OfflineBanner message={t("journal.offline")} />
          {hasRefreshFailed && !isOffline && (
            <Notice
              tone="error"
              message={getErrorMessage(query.error)}
              action={{ label: t("common.retry"), onPress: refreshJournal }}
            />
          )}
          {resurfaced && <ResurfacedCard entry={resurfaced.entry} onDismiss={resurfaced.dismiss} />}
        </JournalHeader>
      }
      ListFooterComponent={<PagingFooter query={query} />}
    />
  );
}
