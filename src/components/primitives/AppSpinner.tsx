import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useTranslation } from "@/i18n";
import { useAppTheme, type ColorName } from "@/theme";

interface AppSpinnerProps {
  color?: ColorName;
  size?: "small" | "large";
}

export function AppSpinner({ color = "primary", size = "small" }: AppSpinnerProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={colors[color]} size={size} />;
}
