import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton, AppIcon, AppText, RichText } from "@/components/primitives";
import type { RuleId } from "@/constants";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { createStyles, radii, spacing } from "@/theme";

import { getAppealState, useRemovalQuery } from "./removals";
import type { Target } from "./target";

interface RemovalNoticeProps extends Target {
  ruleId: RuleId;
}

/** Tells an author the rule of a removal, and offers the appeal or shows its state. */
export function RemovalNotice({ ruleId, ...target }: RemovalNoticeProps): ReactElement {
  const { t, tRich } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: removal } = useRemovalQuery(target);
  const appealState = removal?.appeal && getAppealState(removal.appeal.status, removal.isRemoved);
  const messageKey = target.targetType === "user" ? "suspended" : "removed";

  return (
    <View style={styles.notice}>
      <AppIcon name="shield-outline" size={18} color="error" />
      <View style={styles.text}>
        <RichText
          variant="secondary"
          segments={tRich(`safety.notice.${messageKey}`, { rule: t(`rules.${ruleId}.name`) })}
        />
        {appealState && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`safety.appeal.states.${appealState}.label`)}
          </AppText>
        )}
      </View>
      <AppButton
        variant="dangerText"
        compact
        label={t(removal?.appeal === null ? "safety.appeal.action" : "safety.notice.details")}
        onPress={() => navigation.navigate("Appeal", target)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.errorContainer,
  },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
}));
