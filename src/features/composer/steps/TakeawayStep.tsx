import type { ReactElement } from "react";

import { Notice, ScreenTitle } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { LineInput } from "./LineInput";
import type { StepProps } from "./stepProps";

export function TakeawayStep({ draftId }: StepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ScreenTitle
        title={t("composer.takeaway.title")}
        subtitle={t("composer.takeaway.subtitle")}
      />
      <LineInput draftId={draftId} field="takeaway" variant="heading" minLines={4} />
      <Notice tone="neutral" icon="lightbulb-on-outline" message={t("composer.takeaway.hint")} />
    </>
  );
}
