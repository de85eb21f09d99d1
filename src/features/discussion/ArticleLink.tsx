import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api";
import { AppPressable, AppText } from "@/components/primitives";
import { TopicDot } from "@/components/shared";
import { getArticleTitle } from "@/features/insight/articleTitle";
import { useTranslation } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { useOpenArticle } from "./useOpenArticle";

interface ArticleLinkProps {
  article: Schemas["Article"];
}

export function ArticleLink({ article }: ArticleLinkProps): ReactElement {
  const { t } = useTranslation();
  const openArticle = useOpenArticle(article.id);
  const { title, language } = getArticleTitle(article);

  return (
    <AppPressable
      role="link"
      feedback="fade"
      aria-label={t("discussion.openArticle", { title })}
      onPress={openArticle}
      style={styles.link}
    >
      <TopicDot topicId={article.topicId} />
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        language={language}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs,
  },
  title: { flexShrink: 1 },
});
