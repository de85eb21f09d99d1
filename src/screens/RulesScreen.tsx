import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ListGroup, ListRow, ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { RULE_IDS } from "@/constants";
import { IconCircle } from "@/features/safety/IconCircle";
import { RuleRow } from "@/features/safety/RuleRow";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

const REVIEW_STEPS = [
  { id: "check", icon: "text-search" },
  { id: "report", icon: "flag-outline" },
  { id: "appeal", icon: "scale-balance" },
] as const;

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    // The content has no control, so a keyboard needs the scroll view itself to take focus.
    <ScrollScreen header={<ScreenHeader />} tabIndex={0} contentContainerStyle={styles.content}>
      <ScreenTitle title={t("safety.rules.title")} subtitle={t("safety.rules.subtitle")} />
      <ListGroup label={t("safety.rules.notAllowed")}>
        {RULE_IDS.map((ruleId) => (
          <RuleRow key={ruleId} ruleId={ruleId} />
        ))}
      </ListGroup>
      <ListGroup label={t("safety.rules.howItWorks")}>
        {REVIEW_STEPS.map(({ id, icon }) => (
          <ListRow
            key={id}
            leading={<IconCircle icon={icon} />}
            title={t(`safety.rules.steps.${id}.title`)}
            subtitle={t(`safety.rules.steps.${id}.text`)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
