import { useMutation } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useState, type ReactElement } from "react";

import { useErrorMessage, type Schemas } from "@/api";
import { Notice } from "@/components/shared";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { updateDraft, useDraft } from "./draft/draftStore";
import { publishDraft } from "./draft/publishDraft";
import { listPublishProblems, STEPS, type PublishProblem } from "./draft/publishProblems";
import { StepButtons } from "./StepButtons";

interface PublishControlsProps {
  draftId: string;
}

// Publish appears where Next was, so the second tap of a double tap on Next must not reach it.
const DOUBLE_TAP_MS = 400;

export function PublishControls({ draftId }: PublishControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const getErrorMessage = useErrorMessage();
  const content = useDraft(draftId, (draft) => draft.content);
  const isPublished = useDraft(draftId, (draft) => draft.isPublished);
  const [isEdit] = useState(isPublished);
  const [problem, setProblem] = useState<PublishProblem>();
  const publication = useMutation({ mutationFn: () => publishDraft(draftId) });
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  function showConfirmation(article: Schemas["Article"] | null): void {
    if (!article) return;
    void notificationAsync(NotificationFeedbackType.Success);
    const { id, topicId, language, title, status } = article;
    navigation.replace("Published", { article: { id, topicId, language, title, status }, isEdit });
  }

  function publish(): void {
    const [firstProblem] = listPublishProblems(content, t);
    setProblem(firstProblem);
    if (firstProblem || !requireSignIn()) return;
    publication.mutate(undefined, { onSuccess: showConfirmation });
  }

  return (
    <>
      {problem && (
        <Notice
          tone="error"
          message={problem.message}
          action={{
            label: t("composer.problems.fix"),
            onPress: () => updateDraft(draftId, { step: problem.step }),
          }}
        />
      )}
      {publication.data === null && (
        <Notice tone="warning" message={t("composer.publish.changed")} />
      )}
      {publication.isError && (
        <Notice
          tone="error"
          message={`${getErrorMessage(publication.error)} ${t("composer.publish.draftKept")}`}
        />
      )}
      <StepButtons
        label={t(isEdit ? "composer.publish.changes" : "composer.publish.article")}
        disabled={!isEnabled}
        loading={publication.isPending}
        onPress={publish}
        onBack={() => updateDraft(draftId, { step: STEPS.takeaway })}
      />
    </>
  );
}
