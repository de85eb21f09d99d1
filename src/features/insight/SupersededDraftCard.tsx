import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components/shared";
import { UnsentTextActions } from "@/features/writeQueue/UnsentTextActions";
import { UnsentTextCard } from "@/features/writeQueue/UnsentTextCard";
import { useTranslation } from "@/i18n";

import { deleteInsightDraft, useInsightDraft } from "./insightDraftStore";

interface SupersededDraftCardProps {
  articleId: string;
}

/** A draft that cannot be sent, as when a guest signs in to an account that has an insight. */
export function SupersededDraftCard({ articleId }: SupersededDraftCardProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useInsightDraft(articleId)?.trim();
  if (!text) return null;

  return (
    <UnsentTextCard type="insight" text={text} status="refused">
      <View>
        <Notice tone="error" message={t("errors.codes.insight_exists")} />
        <UnsentTextActions text={text} onDiscard={() => deleteInsightDraft(articleId)} />
      </View>
    </UnsentTextCard>
  );
}
