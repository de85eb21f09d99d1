import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppText } from "@/components/primitives";
import { Card, ListGroup, ScreenTitle, SectionLabel } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";
import { normalizeLine } from "@/utils/text";

import type { Removal } from "./removals";
import { RuleRow } from "./RuleRow";

interface RemovalSummaryProps {
  targetType: Schemas["TargetType"];
  removal: Removal;
}

const ARTICLE_PREVIEW_LINE_COUNT = 4;

export function RemovalSummary({ targetType, removal }: RemovalSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { title, text, ruleId, isRemoved } = removal;
  const isPreview = targetType === "article";
  const isSuspension = isRemoved && targetType === "user";

  return (
    <>
      <ScreenTitle
        title={t(`safety.removal.${isRemoved ? "removed" : "restored"}.${targetType}`)}
        subtitle={isSuspension ? t("safety.removal.suspension") : undefined}
      />
      {title || text ? (
        <View style={styles.section}>
          <SectionLabel>{t("safety.removal.yourText")}</SectionLabel>
          <Card style={styles.text}>
            {title ? <AppText variant="subheading">{title}</AppText> : null}
            {text ? (
              <AppText
                variant="insight"
                selectable
                numberOfLines={isPreview ? ARTICLE_PREVIEW_LINE_COUNT : undefined}
              >
                {isPreview ? normalizeLine(text) : text}
              </AppText>
            ) : null}
          </Card>
        </View>
      ) : null}
      {isRemoved && (
        <ListGroup label={t("safety.removal.rule")}>
          <RuleRow ruleId={ruleId} />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  text: { gap: spacing.xs },
});
