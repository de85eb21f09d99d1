import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/api";
import {
  EmptyState,
  Notice,
  OfflineBanner,
  PagingFooter,
  QueryState,
  SectionLabel,
} from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { OwnArticleCard } from "./OwnArticleCard";
import { overlayLocalDrafts, type OwnArticle } from "./ownArticles";
import { OwnArticleSkeleton } from "./OwnArticleSkeleton";
import { useOwnArticlesQuery } from "./queries";
import { useLocalDrafts } from "./useLocalDrafts";

interface Group {
  key: "drafts" | "articles";
  data: OwnArticle[];
}

function groupItems(items: OwnArticle[]): Group[] {
  const groups: Group[] = [
    { key: "drafts", data: items.filter(({ status }) => status === "draft") },
    { key: "articles", data: items.filter(({ status }) => status !== "draft") },
  ];
  return groups.filter(({ data }) => data.length > 0);
}

export function OwnArticleList(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = useOwnArticlesQuery();
  const { data, error, isFetching, refetch } = query;
  const serverItems = data?.pages.flatMap((page) => page.items) ?? [];
  const items = overlayLocalDrafts(serverItems, useLocalDrafts(), query.dataUpdatedAt);
  // Drafts on this device stay reachable when the server's list cannot be loaded.
  const groups = data || items.length > 0 ? groupItems(items) : undefined;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <QueryState
      query={{ data: groups, error, isFetching, refetch }}
      skeleton={<OwnArticleSkeleton />}
    >
      {(sections) => (
        <>
          <OfflineBanner message={t("myArticles.offline")} style={styles.banner} />
          {!data && error && !isFetching && (
            <Notice
              tone="error"
              message={getErrorMessage(error)}
              action={{ label: t("common.retry"), onPress: () => void refetch() }}
              style={styles.banner}
            />
          )}
          <SectionList
            sections={sections}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
              <View style={styles.groupLabel}>
                <SectionLabel>{t(`myArticles.${section.key}`)}</SectionLabel>
              </View>
            )}
            renderItem={({ item }) => (
              <View style={styles.item}>
                <OwnArticleCard item={item} />
              </View>
            )}
            onEndReached={() => query.hasNextPage && !isFetching && query.fetchNextPage()}
            ListEmptyComponent={
              <EmptyState
                icon="feather"
                title={t("myArticles.emptyTitle")}
                message={t("myArticles.emptyMessage")}
              />
            }
            ListFooterComponent={<PagingFooter query={query} />}
            contentContainerStyle={styles.list}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  groupLabel: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
});
