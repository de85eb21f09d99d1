import type { ReactElement } from "react";

import { AppButton } from "@/components/primitives";
import { Notice, ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { PublishedHero } from "@/features/composer/published/PublishedHero";
import { ReachExplainer } from "@/features/composer/published/ReachExplainer";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function PublishedScreen({ route, navigation }: ScreenProps<"Published">): ReactElement {
  const { t } = useTranslation();
  const { article, isEdit } = route.params;
  const kind = isEdit ? "edit" : "article";

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" />}
      footer={
        <AppButton
          label={t("composer.published.viewArticle")}
          onPress={() => navigation.replace("Article", { articleId: article.id })}
        />
      }
    >
      <PublishedHero article={article} />
      <ScreenTitle
        title={t(`composer.published.${kind}.title`)}
        subtitle={t(`composer.published.${kind}.subtitle`)}
      />
      {article.status !== "published" && (
        <Notice tone="warning" message={t(`composer.published.${article.status}`)} />
      )}
      {!isEdit && <ReachExplainer topicId={article.topicId} />}
    </ScrollScreen>
  );
}
