import type { ReactElement } from "react";

import { AppButton } from "@/components/primitives";
import {
  ListGroup,
  ListRow,
  Notice,
  ScreenHeader,
  ScreenTitle,
  ScrollScreen,
} from "@/components/shared";
import { PublishedHero } from "@/features/composer/published/PublishedHero";
import { ReachExplainer } from "@/features/composer/published/ReachExplainer";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function PublishedScreen({ route, navigation }: ScreenProps<"Published">): ReactElement {
  const { t } = useTranslation();
  const { article, isEdit } = route.params;
  const kind = isEdit ? "edit" : "article";

  function openArticle(): void {
    // An edit can start from the article itself, which must not end up on the stack twice.
    const previousRoute = navigation.getState().routes.at(-2);
    if (isEdit && previousRoute?.name === "Article") navigation.goBack();
    else navigation.replace("Article", { articleId: article.id });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" />}
      footer={<AppButton label={t("composer.published.viewArticle")} onPress={openArticle} />}
    >
      <PublishedHero article={article} />
      <ScreenTitle
        title={t(`composer.published.${kind}.title`)}
        subtitle={t(`composer.published.${kind}.subtitle`)}
      />
      {article.status !== "published" && (
        <Notice tone="warning" message={t(`composer.published.${article.status}`)} />
      )}
      {isEdit ? (
        <ListGroup>
          <ListRow
            icon="chart-box-outline"
            title={t("composer.published.statsTitle")}
            subtitle={t("composer.published.statsSubtitle")}
            hasChevron
            onPress={() => navigation.navigate("ArticleStats", { articleId: article.id })}
          />
        </ListGroup>
      ) : (
        <ReachExplainer topicId={article.topicId} />
      )}
    </ScrollScreen>
  );
}
