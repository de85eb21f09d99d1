import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useConnectivityState } from "@/api";
import { useTranslation } from "@/i18n";

import { Notice } from "./Notice";

interface OfflineBannerProps {
  /** Says what still works on this screen. Defaults to "Offline". */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOffline } = useConnectivityState();
  if (!isOffline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={message ?? t("common.offline")}
      style={style}
    />
  );
}
