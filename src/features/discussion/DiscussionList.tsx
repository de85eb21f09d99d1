import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppButton, useAnnouncement } from "@/components/primitives";
import { usePagingProps } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { findThreadEndIndex, listDiscussionRows, type DiscussionRow } from "./discussionRows";
import { DiscussionRowView } from "./DiscussionRowView";
import { DiscussionStateView } from "./DiscussionStateView";
import { UnsendableReplyCard } from "./UnsendableReplyCard";
import type { Discussion } from "./useDiscussion";
import { useOtherThreads } from "./useOtherThreads";

export interface DiscussionListHandle {
  /** Scrolls to where the next reply to the insight will appear. */
  scrollToThreadEnd: (insightId: string) => void;
}

interface DiscussionListProps {
  ref: Ref<DiscussionListHandle>;
  discussion: Discussion;
  /** Undefined while there is no reply box. */
  onReply: ((insightId: string) => void) | undefined;
}

// The scroll offset follows the first visible row when live posts change the rows above it,
// except at the very top, where the title and the viewer's insight can load late.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 1 };
// A fraction of the list's height that stays above the keyboard.
const TARGET_VIEW_POSITION = 0.4;

export function DiscussionList({ ref, discussion, onReply }: DiscussionListProps): ReactElement {
  const { articleId, state, data, insight, query } = discussion;
  const { t } = useTranslation();
  const listRef = useRef<FlatList<DiscussionRow>>(null);
  const { threads, newThreadCount, showNewThreads } = useOtherThreads(data, insight?.id);
  const rows = listDiscussionRows(discussion, threads);
  const pagingProps = usePagingProps(query);
  const newThreadsLabel =
    newThreadCount > 0 ? t("discussion.newInsightCount", { count: newThreadCount }) : undefined;
  useAnnouncement(newThreadsLabel);

  function scrollToRow(index: number, animated: boolean): void {
    if (index < 0) return;
    listRef.current?.scrollToIndex({ index, animated, viewPosition: TARGET_VIEW_POSITION });
  }

  useImperativeHandle(ref, () => ({
    scrollToThreadEnd: (insightId) => scrollToRow(findThreadEndIndex(rows, insightId), true),
  }));

  function revealNewThreads(): void {
    // Not animated: the anchor must be above the new rows before they are inserted.
    const countIndex = rows.findIndex(({ type }) => type === "count");
    scrollToRow(countIndex, false);
    showNewThreads();
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={({ item }) => (
          <DiscussionRowView row={item} discussion={discussion} onReply={onReply} />
        )}
        ListFooterComponent={
          threads.length > 0 ? (
            pagingProps.ListFooterComponent
          ) : (
            <>
              {(state === "unavailable" || state === "removed") && (
                <UnsendableReplyCard articleId={articleId} />
              )}
              <DiscussionStateView discussion={discussion} />
            </>
          )
        }
        ListFooterComponentStyle={styles.grow}
        onEndReached={data && pagingProps.onEndReached}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        initialNumToRender={16}
        windowSize={7}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        // Android would blur the insight editor when its row is clipped.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.grow, styles.content]}
      />
      {newThreadsLabel && (
        <View style={styles.newThreads}>
          <AppButton compact icon="arrow-up" label={newThreadsLabel} onPress={revealNewThreads} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.lg },
  newThreads: { position: "absolute", bottom: spacing.sm, alignSelf: "center" },
});
