import type { ReactElement } from "react";

import { StatusBadge, type Tone } from "@/components/shared";
import { useTranslation } from "@/i18n";
import type { IconName } from "@/theme";

import type { AppealState } from "./removals";

interface AppealBadgeProps {
  state: AppealState;
}

const APPEARANCES: Record<AppealState, { icon: IconName; tone: Tone }> = {
  open: { icon: "clock-outline", tone: "warning" },
  upheld: { icon: "shield-outline", tone: "neutral" },
  reversed: { icon: "check", tone: "info" },
  used: { icon: "shield-outline", tone: "neutral" },
};

export function AppealBadge({ state }: AppealBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge {...APPEARANCES[state]} label={t(`safety.appeal.states.${state}.label`)} />;
}
