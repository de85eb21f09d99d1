import type { ReactElement } from "react";

import { ListRow } from "@/components/shared";
import type { RuleId } from "@/constants";
import { useTranslation } from "@/i18n";
import type { IconName } from "@/theme";

import { IconCircle } from "./IconCircle";

interface RuleRowProps {
  ruleId: RuleId;
}

const RULE_ICONS: Record<RuleId, IconName> = {
  hate: "heart-broken-outline",
  harassment: "account-alert-outline",
  privateDetails: "lock-outline",
  threats: "alert-octagon-outline",
  incitement: "fire",
  sexual: "eye-off-outline",
  dangerous: "skull-crossbones-outline",
  advertising: "bullhorn-outline",
  impersonation: "drama-masks",
  offTopic: "newspaper-variant-outline",
};

export function RuleRow({ ruleId }: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle icon={RULE_ICONS[ruleId]} />}
      title={t(`rules.${ruleId}.name`)}
      subtitle={t(`rules.${ruleId}.description`)}
    />
  );
}
