import { openSettings } from "expo-linking";
import type { ReactElement } from "react";

import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";

interface PermissionNoticeProps {
  message: string;
}

/** Explains a denied permission. Once denied, only the system's settings can grant it. */
export function PermissionNotice({ message }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t("composer.openSettings"), onPress: () => void openSettings() };
  return <Notice tone="warning" icon="lock-outline" message={message} action={action} />;
}
