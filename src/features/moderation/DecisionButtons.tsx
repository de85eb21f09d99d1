import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { useConfirmation } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { spacing } from "@/theme";

import type { DecisionAction } from "./decisionActions";
import { useDecisionMutation, type ModerationItem } from "./queries";

interface DecisionButtonsProps extends Pick<ComponentProps<typeof AppButton>, "compact"> {
  item: ModerationItem;
  actions: DecisionAction[];
}

export function DecisionButtons({ item, actions, compact }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const decision = useDecisionMutation();
  const { targetType, targetId, revision } = item;

  function getLabel(action: DecisionAction): string {
    // Beside a report, "Approve" would read as agreeing with the report.
    const isDismissal = action === "approve" && item.reportCount > 0;
    return t(isDismissal ? "moderation.dismissReports" : `moderation.actions.${action}`);
  }

  function confirmUphold(): Promise<boolean> {
    return requestConfirmation({
      title: t("moderation.upholdTitle"),
      message: t("moderation.upholdMessage"),
      confirmLabel: t("moderation.actions.uphold"),
      isDestructive: true,
    });
  }

  async function runAction(action: DecisionAction): Promise<void> {
    if (action === "remove") {
      const suggestedRuleId = item.suspectedRuleId ?? item.reportedRuleId;
      navigation.navigate("RemoveItem", { targetType, targetId, revision, suggestedRuleId });
    } else if (action !== "uphold" || (await confirmUphold())) {
      decision.mutate({ targetType, targetId, revision, action });
    }
  }

  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <AppButton
          key={action}
          variant={action === "approve" || action === "reverse" ? "tonal" : "dangerOutlined"}
          compact={compact}
          label={getLabel(action)}
          loading={decision.isPending && decision.variables.action === action}
          disabled={decision.isPending && decision.variables.action !== action}
          onPress={() => runAction(action)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 112 },
});
