import type { ReactElement } from "react";

import { StatusBadge } from "@/components/shared";
import { useTranslation } from "@/i18n";

import type { ModerationItem } from "./queries";

interface ItemBadgesProps {
  item: ModerationItem;
}

/** Why the item is in the queue. */
export function ItemBadges({ item }: ItemBadgesProps): ReactElement {
  const { t } = useTranslation();
  const { status, suspectedRuleId, reportedRuleId, reportCount, removalRuleId } = item;

  return (
    <>
      {status === "flagged" && (
        <StatusBadge
          icon="flag-outline"
          label={t(suspectedRuleId ? `rules.${suspectedRuleId}.name` : "moderation.needsLook")}
        />
      )}
      {reportedRuleId && (
        <StatusBadge
          icon="account-alert-outline"
          label={t("moderation.reportBadge", {
            rule: t(`rules.${reportedRuleId}.name`),
            count: reportCount,
          })}
        />
      )}
      {removalRuleId && (
        <StatusBadge tone="error" icon="shield-outline" label={t(`rules.${removalRuleId}.name`)} />
      )}
      {status === "deleted" && (
        <StatusBadge tone="neutral" icon="delete-outline" label={t("moderation.deletedByAuthor")} />
      )}
    </>
  );
}
