import type { ComponentProps, ReactElement } from "react";

import { AppTextInput } from "@/components/primitives";
import { TEXT_LIMITS } from "@/constants";
import { useTranslation } from "@/i18n";

type InsightInputProps = Omit<ComponentProps<typeof AppTextInput>, "label">;

export function InsightInput(props: InsightInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppTextInput
      label={t("insight.yourInsight")}
      isLabelHidden
      variant="insight"
      multiline
      // An insight is one line, so the return key closes the keyboard.
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      limits={TEXT_LIMITS.insight}
      {...props}
    />
  );
}
