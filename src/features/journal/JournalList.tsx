import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { FlatList, type ListRenderItemInfo } from "react-native";

import { useConnectivityState, useErrorMessage } from "@/api";
import { Notice, OfflineBanner, usePagingProps } from "@/components/shared";
import { useTranslation } from "@/i18n";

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
  const { isOffline } = useConnectivityState();
  const getErrorMessage = useErrorMessage();
  const resurfaced = useResurfacedEntry();
  const pagingProps = usePagingProps(query);
  const listRef = useRef<FlatList<JournalRow>>(null);
  useScrollToTop(listRef);
  const hasRefreshFailed = (query.isLoadingError || query.isRefetchError) && !query.isFetching;

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      windowSize={7}
      {...pagingProps}
      ListHeaderComponent={
        <JournalHeader>
          <OfflineBanner message={t("journal.offline")} />
          {hasRefreshFailed && !isOffline && (
            <Notice
              tone="error"
              message={getErrorMessage(query.error)}
              action={{ label: t("common.retry"), onPress: query.refetch }}
            />
          )}
          {resurfaced && <ResurfacedCard entry={resurfaced.entry} onDismiss={resurfaced.dismiss} />}
        </JournalHeader>
      }
    />
  );
}
