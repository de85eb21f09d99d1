import type { ReactElement } from "react";

import { Notice } from "@/components/shared";
import type { RuleId } from "@/constants";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

import type { Target } from "./target";

interface RemovalNoticeProps extends Target {
  ruleId: RuleId;
}

export function RemovalNotice({ ruleId, ...target }: RemovalNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Notice
      tone="error"
      icon="shield-outline"
      message={t(`rules.${ruleId}.name`)}
      action={{
        label: t("safety.appeal.action"),
        onPress: () => navigation.navigate("Appeal", target),
      }}
    />
  );
}
