import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { ScreenTitle } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { SpeakItCard } from "../SpeakItCard";
import { LineInput } from "./LineInput";
import type { StepProps } from "./stepProps";

export function TitleStep({ draftId }: StepProps): ReactElement {
  const { t } = useTranslation();
  const teaserRef = useRef<TextInput>(null);

  return (
    <>
      <ScreenTitle title={t("composer.title.title")} subtitle={t("composer.title.subtitle")} />
      <LineInput
        draftId={draftId}
        field="title"
        variant="heading"
        submitBehavior="submit"
        returnKeyType="next"
        onSubmitEditing={() => teaserRef.current?.focus()}
      />
      <LineInput ref={teaserRef} draftId={draftId} field="teaser" minLines={3} />
      <SpeakItCard draftId={draftId} />
    </>
  );
}
