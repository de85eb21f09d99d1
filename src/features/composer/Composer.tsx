import type { ReactElement } from "react";

import { useAnnouncement } from "@/components/primitives";
import { ScreenHeader, ScrollScreen, StepProgress } from "@/components/shared";
import { SuspensionNotice } from "@/features/safety";
import { useTranslation } from "@/i18n";

import { ComposerFooter } from "./ComposerFooter";
import { useDraft } from "./draft/draftStore";
import { SaveIndicator } from "./SaveIndicator";
import { BodyStep } from "./steps/BodyStep";
import { PreviewStep } from "./steps/PreviewStep";
import { TakeawayStep } from "./steps/TakeawayStep";
import { TitleStep } from "./steps/TitleStep";
import { TopicStep } from "./steps/TopicStep";
import { SyncNotices } from "./SyncNotices";

interface ComposerProps {
  draftId: string;
}

const STEP_COMPONENTS = [TopicStep, TitleStep, BodyStep, TakeawayStep, PreviewStep];
const STEP_COUNT = STEP_COMPONENTS.length;

export function Composer({ draftId }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const step = useDraft(draftId, (draft) => draft.step);
  const Step = STEP_COMPONENTS[step - 1] ?? TopicStep;
  const title = t("common.stepProgress", { step, stepCount: STEP_COUNT });

  useAnnouncement(title);

  return (
    // The key starts each step scrolled to the top.
    <ScrollScreen
      key={step}
      header={
        <>
          <ScreenHeader
            leading="close"
            title={title}
            actions={<SaveIndicator draftId={draftId} />}
          />
          <StepProgress step={step} stepCount={STEP_COUNT} />
        </>
      }
      footer={<ComposerFooter draftId={draftId} step={step} />}
    >
      <SuspensionNotice />
      <SyncNotices draftId={draftId} />
      <Step draftId={draftId} />
    </ScrollScreen>
  );
}
