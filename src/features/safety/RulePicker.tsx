import type { ReactElement } from "react";

import { RadioGroup } from "@/components/shared";
import { RULE_IDS, type RuleId } from "@/constants";
import { useTranslation } from "@/i18n";

interface RulePickerProps {
  value: RuleId | null;
  onChange: (ruleId: RuleId) => void;
}

export function RulePicker(props: RulePickerProps): ReactElement {
  const { t } = useTranslation();
  const options = RULE_IDS.map((value) => ({ value, label: t(`rules.${value}.name`) }));
  return <RadioGroup label={t("safety.rules.title")} options={options} {...props} />;
}
