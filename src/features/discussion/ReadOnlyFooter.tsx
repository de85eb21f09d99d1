import type { ReactElement } from "react";

import { AppButton, AppText } from "@/components/primitives";
import { SuspensionNotice } from "@/features/safety";
import { useTranslation } from "@/i18n";
import { useIsSuspended } from "@/stores/sessionStore";

import type { Discussion } from "./useDiscussion";
import { useOpenArticle } from "./useOpenArticle";

interface ReadOnlyFooterProps {
  discussion: Discussion;
}

/** Replaces the reply box in a locked discussion, and for a member who can only read. */
export function ReadOnlyFooter({ discussion }: ReadOnlyFooterProps): ReactElement {
  const { articleId, state, article, insight } = discussion;
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const openArticle = useOpenArticle(articleId);
  const writeAction = {
    label: t("discussion.locked.action"),
    onPress: () => openArticle({ focusInsight: true }),
  };
  if (isSuspended) return <SuspensionNotice />;
  if (state === "locked") return <AppButton {...writeAction} />;

  const needsInsight = !insight && article?.status === "published";
  return (
    <>
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {t(needsInsight ? "discussion.readOnly.needsInsight" : "discussion.readOnly.closed")}
      </AppText>
      {needsInsight && <AppButton variant="tonal" compact {...writeAction} />}
    </>
  );
}
