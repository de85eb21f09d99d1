import type { ReactElement } from "react";

import { OfflineBanner, ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { DeleteAccountButton } from "@/features/account/DeleteAccountButton";
import { Explanation } from "@/features/settings/Explanation";
import { ExportCard } from "@/features/settings/ExportCard";
import { useTranslation } from "@/i18n";

const STAGES = [
  { id: "immediate", icon: "trash-can-outline", isDestructive: true },
  { id: "restorable", icon: "history", isDestructive: false },
  { id: "purged", icon: "delete-forever-outline", isDestructive: true },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<ScreenHeader />} footer={<DeleteAccountButton />}>
      <ScreenTitle title={t("account.deletion.title")} />
      <OfflineBanner message={t("account.deletion.offline")} />
      <ExportCard />
      {STAGES.map(({ id, ...appearance }) => (
        <Explanation
          key={id}
          {...appearance}
          title={t(`account.deletion.${id}.title`)}
          message={t(`account.deletion.${id}.message`)}
        />
      ))}
    </ScrollScreen>
  );
}
