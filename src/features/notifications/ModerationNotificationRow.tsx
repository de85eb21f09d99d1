import type { ReactElement, ReactNode } from "react";

import type { Schemas } from "@/api";
import { AppButton } from "@/components/primitives";
import { AppealBadge } from "@/features/safety/AppealBadge";
import { IconCircle } from "@/features/safety/IconCircle";
import { getAppealState } from "@/features/safety/removals";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { useAppTheme } from "@/theme";

import { NotificationLayout } from "./NotificationLayout";

interface ModerationNotificationRowProps {
  notification: Extract<Schemas["Notification"], { kind: "moderation" }>;
}

export function ModerationNotificationRow({
  notification,
}: ModerationNotificationRowProps): ReactElement {
  const { t, tRich } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { targetType, targetId, targetStatus, articleId, outcome, ruleId, appealStatus } =
    notification;
  const isRemoved = targetStatus === "removed";
  const isDeleted = targetStatus === "deleted";
  const canAppeal = outcome === "removed" && isRemoved && appealStatus === null;
  const rule = ruleId ? t(`rules.${ruleId}.name`) : "";

  function openTarget(): void {
    if (isRemoved || !articleId) navigation.navigate("Appeal", { targetType, targetId });
    else navigation.navigate(targetType === "article" ? "Article" : "Discussion", { articleId });
  }

  function renderAppeal(): ReactNode {
    if (canAppeal)
      return (
        <AppButton variant="tonal" compact label={t("safety.appeal.action")} onPress={openTarget} />
      );
    if (outcome !== "removed" || !appealStatus || isDeleted) return null;
    return <AppealBadge state={getAppealState(appealStatus, isRemoved)} />;
  }

  return (
    <NotificationLayout
      notification={notification}
      leading={
        outcome === "approved" || outcome === "reversed" ? (
          <IconCircle icon="shield-check-outline" />
        ) : (
          <IconCircle
            icon="shield-outline"
            color={colors.onSurfaceVariant}
            backgroundColor={colors.surfaceVariant}
          />
        )
      }
      message={tRich(`notifications.${outcome}.${targetType}`, { rule })}
      excerpt={isDeleted ? t("notifications.deleted") : (notification.excerpt ?? "")}
      accessory={renderAppeal()}
      onPress={canAppeal || isDeleted ? undefined : openTarget}
    />
  );
}
