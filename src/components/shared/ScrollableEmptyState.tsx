import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState, type EmptyStateProps } from "./EmptyState";

/** An `EmptyState` that fills a `Screen` and scrolls when large text makes it taller. */
export function ScrollableEmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
