import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/primitives";
import { Divider, TopicChip } from "@/components/shared";
import type { TopicId } from "@/constants";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { ArticlePhoto, type DisplayedPhoto } from "./ArticlePhoto";
import { Byline } from "./Byline";
import { getReadingMinutes } from "./readingTime";
import { Takeaway } from "./Takeaway";

export interface DisplayedArticle {
  topicId: TopicId;
  language: string;
  title: string;
  sections: { text: string; photo: DisplayedPhoto | null }[];
  takeaway: string;
  wordCount: number;
  author: { displayName: string };
  publishedAt?: string;
}

interface ArticleContentProps extends Pick<ViewProps, "onLayout"> {
  article: DisplayedArticle;
  /** True for a draft or a hidden article, whose photos are not public. */
  isPrivate?: boolean;
  onAuthorPress?: () => void;
  /** A control at the end of the byline. */
  bylineAction?: ReactNode;
  /** Shown between the byline and the body. */
  notice?: ReactNode;
}

function splitParagraphs(text: string): string[] {
  return text.split("\n\n").filter((paragraph) => paragraph !== "");
}

/** An article from its topic to its takeaway. The parent scrolls and provides the gutters. */
export function ArticleContent({
  article,
  isPrivate,
  onAuthorPress,
  bylineAction,
  notice,
  onLayout,
}: ArticleContentProps): ReactElement {
  const { t } = useTranslation();
  const { topicId, language } = article;

  return (
    <View testID="article-content" onLayout={onLayout} style={styles.content}>
      <View style={styles.header}>
        <View style={styles.topicRow}>
          <TopicChip topicId={topicId} />
          <AppText variant="secondary" color="onSurfaceVariant">
            {t("common.readingTime", { count: getReadingMinutes(article.wordCount) })}
          </AppText>
        </View>
        <AppText variant="title" role="heading" language={language}>
          {article.title}
        </AppText>
        <Byline
          authorName={article.author.displayName}
          publishedAt={article.publishedAt}
          onPress={onAuthorPress}
          action={bylineAction}
        />
        {notice ?? <Divider />}
      </View>
      {article.sections.map(({ text, photo }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {splitParagraphs(text).map((paragraph, paragraphIndex) => (
            <AppText key={paragraphIndex} variant="article" language={language} selectable>
              {paragraph}
            </AppText>
          ))}
          {photo && <ArticlePhoto photo={photo} language={language} isPrivate={isPrivate} />}
        </Fragment>
      ))}
      <Takeaway topicId={topicId} language={language} text={article.takeaway} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  header: { gap: spacing.md },
  topicRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
