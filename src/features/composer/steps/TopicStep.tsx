import type { ReactElement } from "react";

import { AppText } from "@/components/primitives";
import { ListGroup, ListRow, ScreenTitle, TopicGrid } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { editContent } from "../draft/draftEdits";
import { useDraft } from "../draft/draftStore";
import { getNativeLanguageName } from "../languages/languages";
import type { StepProps } from "./stepProps";

export function TopicStep({ draftId }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const topicId = useDraft(draftId, ({ content }) => content.topicId);
  const language = useDraft(draftId, ({ content }) => content.language);

  return (
    <>
      <ScreenTitle title={t("composer.topic.title")} subtitle={t("composer.topic.subtitle")} />
      <ListGroup>
        <ListRow
          icon="translate"
          title={t("composer.language.label")}
          value={getNativeLanguageName(language)}
          hasChevron
          onPress={() => navigation.navigate("DraftLanguage", { draftId })}
        />
      </ListGroup>
      <TopicGrid
        mode="single"
        label={t("composer.topic.label")}
        selectedTopicIds={topicId ? [topicId] : []}
        onChange={([selectedId = null]) => editContent(draftId, { topicId: selectedId })}
      />
      <AppText variant="secondary" color="onSurfaceVariant">
        {t("composer.topic.excluded")}
      </AppText>
    </>
  );
}
