import type { ReactElement } from "react";

import { RadioGroup } from "@/components/shared";
import { RULE_IDS, type RuleId } from "@/constants";
import { useTranslation } from "@/i18n";

interface RulePickerProps {
  /** Listed first, so that a preselected rule is visible without scrolling. */
  suggestedRuleId?: RuleId | null;
  value: RuleId | null;
  onChange: (ruleId: RuleId) => void;
}

export function RulePicker({ suggestedRuleId, ...props }: RulePickerProps): ReactElement {
  const { t } = useTranslation();
  const ruleIds = suggestedRuleId
    ? [suggestedRuleId, ...RULE_IDS.filter((id) => id !== suggestedRuleId)]
    : RULE_IDS;
  const options = ruleIds.map((value) => ({ value, label: t(`rules.${value}.name`) }));
  return <RadioGroup label={t("safety.rules.title")} options={options} {...props} />;
}
