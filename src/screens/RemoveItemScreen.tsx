import { useState, type ReactElement } from "react";

import { AppButton, AppText } from "@/components/primitives";
import { Sheet } from "@/components/shared";
import { isStaleDecisionError, useDecisionMutation } from "@/features/moderation/queries";
import { RulePicker } from "@/features/safety/RulePicker";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation/routes";

export function RemoveItemScreen({ route, navigation }: ScreenProps<"RemoveItem">): ReactElement {
  const { t } = useTranslation();
  const { suggestedRuleId, ...item } = route.params;
  const [ruleId, setRuleId] = useState(suggestedRuleId);
  const decision = useDecisionMutation();

  function removeItem(): void {
    if (!ruleId) return;
    decision.mutate(
      { ...item, action: "remove", ruleId },
      { onError: (error) => isStaleDecisionError(error) && navigation.goBack() },
    );
  }

  return (
    <Sheet
      title={t("moderation.removeTitle")}
      onClose={navigation.goBack}
      footer={
        <AppButton
          variant="danger"
          label={t(`moderation.removeButtons.${item.targetType}`)}
          disabled={!ruleId}
          loading={decision.isPending}
          onPress={removeItem}
        />
      }
    >
      <AppText variant="secondary" color="onSurfaceVariant">
        {t(
          item.targetType === "user" ? "moderation.removeUserMessage" : "moderation.removeMessage",
        )}
      </AppText>
      <RulePicker suggestedRuleId={suggestedRuleId} value={ruleId} onChange={setRuleId} />
    </Sheet>
  );
}
