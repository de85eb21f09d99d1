import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { OfflineBanner, ScrollScreen } from "@/components/shared";
import { INSIGHT_BOX_BOTTOM_OFFSET, InsightSection } from "@/features/insight";
import { FollowButton } from "@/features/profile/FollowButton";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useCurrentUser } from "@/stores/sessionStore";
import { spacing } from "@/theme";

import { ArticleContent } from "./ArticleContent";
import { ArticleHeader } from "./ArticleHeader";
import { ArticleStatusNotice } from "./ArticleStatusNotice";
import { ProgressLine } from "./ProgressLine";
import type { Article } from "./queries";
import { recordReadEvent } from "./readEvents";
import { TranslationToggle } from "./TranslationToggle";
import { useInsightFocus } from "./useInsightFocus";
import { useReadingProgress } from "./useReadingProgress";

interface ArticleViewProps {
  article: Article;
}

export function ArticleView({ article }: ArticleViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: articleId, author, translation } = article;
  const isOwnArticle = useCurrentUser()?.id === author.id;
  const isAuthorHidden = !author.displayName;
  const translationsOn = usePreferencesStore((state) => state.translationsOn);
  const [isTranslated, setIsTranslated] = useState(translationsOn && !isOwnArticle);
  const displayedArticle = isTranslated ? { ...article, ...translation } : article;

  const [isLaidOut, setIsLaidOut] = useState(false);
  const { scrollViewRef, inputRef } = useInsightFocus(isLaidOut);
  const { progress, onScroll, onViewportLayout, onContentLayout } = useReadingProgress(() =>
    recordReadEvent(articleId, "finished"),
  );

  useEffect(() => recordReadEvent(articleId, "opened"), [articleId]);

  const openProfile = (): void => navigation.navigate("Profile", { userId: author.id });
  const bylineAction = isOwnArticle ? (
    <AppButton
      variant="tonal"
      compact
      icon="chart-bar"
      label={t("article.stats")}
      onPress={() => navigation.navigate("ArticleStats", { articleId })}
    />
  ) : (
    <FollowButton compact writer={author} isFollowing={article.isFollowingAuthor} />
  );

  return (
    <ScrollScreen
      ref={scrollViewRef}
      testID="article-scroll-view"
      header={
        <>
          <ArticleHeader
            article={article}
            title={displayedArticle.title}
            isOwnArticle={isOwnArticle}
          />
          <ProgressLine topicId={article.topicId} progress={progress} />
          <OfflineBanner message={t("article.offline")} style={styles.banner} />
        </>
      }
      bottomOffset={INSIGHT_BOX_BOTTOM_OFFSET}
      scrollEventThrottle={16}
      onScroll={onScroll}
      onLayout={onViewportLayout}
      onContentSizeChange={() => setIsLaidOut(true)}
      contentContainerStyle={styles.content}
    >
      <ArticleStatusNotice article={article} isOwnArticle={isOwnArticle} />
      <ArticleContent
        article={displayedArticle}
        isPrivate={isAuthorHidden || article.status !== "published"}
        onAuthorPress={isAuthorHidden ? undefined : openProfile}
        bylineAction={bylineAction}
        notice={
          translation && (
            <TranslationToggle isTranslated={isTranslated} onChange={setIsTranslated} />
          )
        }
        onLayout={onContentLayout}
      />
      <View style={styles.insight}>
        <InsightSection article={article} inputRef={inputRef} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  content: { paddingTop: spacing.gutter },
  insight: { paddingTop: spacing.lg },
});
