import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/api";
import {
  EmptyState,
  Notice,
  OfflineBanner,
  PagedList,
  QueryState,
  ScrollableEmptyState,
  SectionLabel,
} from "@/components/shared";
import { SuspensionNotice } from "@/features/safety";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useIsSignedIn } from "@/stores/sessionStore";
import { spacing } from "@/theme";

import { OwnArticleCard } from "./OwnArticleCard";
import { overlayLocalDrafts, type OwnArticle } from "./ownArticles";
import { OwnArticleSkeleton } from "./OwnArticleSkeleton";
import { useOwnArticlesQuery } from "./queries";
import { useLocalDrafts } from "./useLocalDrafts";

function getGroup(item: OwnArticle | undefined): "drafts" | "articles" | undefined {
  return item && (item.status === "draft" ? "drafts" : "articles");
}

export function OwnArticleList(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const query = useOwnArticlesQuery();
  const { data, error, isFetching, refetch } = query;
  const serverItems = data?.pages.flatMap((page) => page.items) ?? [];
  const items = overlayLocalDrafts(serverItems, useLocalDrafts(), query.dataUpdatedAt);
  // Drafts on this device stay reachable when the server's list cannot be loaded.
  const isReady = data !== undefined || items.length > 0;

  function renderItem({ item, index }: { item: OwnArticle; index: number }): ReactElement {
    const group = getGroup(item);
    return (
      <View style={styles.item}>
        {group && group !== getGroup(items[index - 1]) && (
          <SectionLabel style={styles.groupLabel}>{t(`myArticles.${group}`)}</SectionLabel>
        )}
        <OwnArticleCard item={item} />
      </View>
    );
  }

  // The session can expire while this screen is open or being restored.
  if (!isSignedIn) {
    return (
      <ScrollableEmptyState
        icon="feather"
        title={t("myArticles.signedOutTitle")}
        message={t("myArticles.signedOutMessage")}
        action={{ label: t("common.signIn"), onPress: () => requireSignIn() }}
      />
    );
  }

  return (
    <QueryState
      query={{ data: isReady ? items : undefined, error, isFetching, refetch }}
      skeleton={<OwnArticleSkeleton />}
    >
      {() => (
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
          <PagedList
            query={query}
            data={items}
            renderItem={renderItem}
            ListHeaderComponent={SuspensionNotice}
            ListEmptyComponent={
              <EmptyState
                icon="feather"
                title={t("myArticles.emptyTitle")}
                message={t("myArticles.emptyMessage")}
              />
            }
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  item: { gap: spacing.sm, paddingBottom: spacing.md },
  groupLabel: { paddingTop: spacing.md },
});
