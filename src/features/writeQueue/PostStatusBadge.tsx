import type { ComponentProps, ReactElement } from "react";

import { StatusBadge } from "@/components/shared";
import { useTranslation } from "@/i18n";

import type { PostStatus } from "./postStatus";

interface PostStatusBadgeProps {
  status: PostStatus;
}

type BadgeAppearance = Pick<ComponentProps<typeof StatusBadge>, "icon" | "tone">;

const APPEARANCES: Record<Exclude<PostStatus, "posted">, BadgeAppearance> = {
  sending: { icon: "progress-upload", tone: "warning" },
  queued: { icon: "cloud-upload-outline", tone: "warning" },
  refused: { icon: "alert-circle-outline", tone: "error" },
  pending: { icon: "clock-outline", tone: "warning" },
  flagged: { icon: "shield-search", tone: "warning" },
  removed: { icon: "cancel", tone: "error" },
};

/** Labels the viewer's own insight or reply. A posted one needs no label. */
export function PostStatusBadge({ status }: PostStatusBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === "posted") return null;
  return <StatusBadge label={t(`writeQueue.status.${status}`)} {...APPEARANCES[status]} />;
}
