import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { useScreenInsets, useScreenStyles } from "@/components/shared/screenLayout";
import { Feed } from "@/features/feed/Feed";
import { FeedHeader } from "@/features/feed/FeedHeader";
import { FollowingPrompt } from "@/features/feed/FollowingPrompt";
import { useFeedSettings, type FeedKind } from "@/features/feed/queries";
import { usePagerHeight } from "@/features/feed/usePagerHeight";
import { useIsSignedIn } from "@/stores/sessionStore";

/** Does not use `Screen`, which would resize the cards for the keyboard of a screen above it. */
export function FeedScreen(): ReactElement {
  const styles = useScreenStyles();
  const insets = useScreenInsets();
  const isSignedIn = useIsSignedIn();
  const settings = useFeedSettings();
  const [selectedKind, setSelectedKind] = useState<FeedKind>("forYou");
  const { height, onLayout } = usePagerHeight();

  function renderFeed(kind: FeedKind): ReactElement {
    return (
      <Feed
        source={{ kind, settings }}
        height={height}
        isSelected={kind === selectedKind}
        onBrowseForYou={() => setSelectedKind("forYou")}
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingHorizontal: insets.horizontal }]}>
      <View style={[styles.fill, styles.column]}>
        <FeedHeader source={{ kind: selectedKind, settings }} onKindChange={setSelectedKind} />
        <View testID="feed-viewport" onLayout={onLayout} style={styles.fill}>
          {renderFeed("forYou")}
          {isSignedIn && renderFeed("following")}
          {!isSignedIn && selectedKind === "following" && <FollowingPrompt />}
        </View>
      </View>
    </View>
  );
}
