import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/shared";
import { SignOutRow } from "@/features/account/SignOutRow";
import { useExportData } from "@/features/account/useExportData";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { exportData, isExporting } = useExportData();

  return (
    <ListGroup label={t("settings.account")}>
      <ListRow
        icon="account-cancel-outline"
        title={t("safety.blocked.title")}
        hasChevron
        onPress={() => navigation.navigate("BlockedUsers")}
      />
      <ListRow
        icon="tray-arrow-down"
        title={t("account.export.action")}
        loading={isExporting}
        onPress={exportData}
      />
      <SignOutRow scope="thisDevice" />
      <SignOutRow scope="allDevices" />
      <ListRow
        icon="trash-can-outline"
        title={t("account.deletion.title")}
        isDestructive
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </ListGroup>
  );
}
