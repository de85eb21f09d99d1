import type { ReactElement } from "react";

import { ScreenHeader, StepProgress } from "@/components/shared";

const STEPS = ["language", "age", "topics"] as const;

interface OnboardingHeaderProps {
  step: (typeof STEPS)[number];
}

export function OnboardingHeader({ step }: OnboardingHeaderProps): ReactElement {
  return (
    <>
      <ScreenHeader />
      <StepProgress step={STEPS.indexOf(step) + 1} stepCount={STEPS.length} />
    </>
  );
}
