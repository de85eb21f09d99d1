import type { ReactElement } from "react";

import { useAppTheme, type IconName } from "@/theme";

import { Chip } from "./Chip";
import { TONE_COLORS, type Tone } from "./tones";

interface StatusBadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function StatusBadge({ tone = "warning", ...props }: StatusBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, background } = TONE_COLORS[tone];
  return <Chip {...props} compact color={colors[content]} backgroundColor={colors[background]} />;
}
