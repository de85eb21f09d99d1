import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/api";
import { AppSpinner } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { Notice } from "./Notice";

interface PagingFooterProps {
  /** The result of `useInfiniteQuery`. */
  query: {
    error: unknown;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
}

/** The footer of a paged list: a spinner while a page loads, or the cause and Retry if it failed. */
export function PagingFooter({ query }: PagingFooterProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <AppSpinner />}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <Notice
          tone="error"
          message={getErrorMessage(query.error)}
          action={{ label: t("common.retry"), onPress: query.fetchNextPage }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.lg },
});
