import type { ReactElement } from "react";

import { ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { Explanation } from "@/features/settings/Explanation";
import { useTranslation } from "@/i18n";

const SECTIONS = [
  { id: "tracking", icon: "eye-off-outline" },
  { id: "account", icon: "account-outline" },
  { id: "email", icon: "email-outline" },
  { id: "reading", icon: "book-open-outline" },
  { id: "writing", icon: "feather" },
  { id: "checks", icon: "shield-check-outline" },
  { id: "media", icon: "microphone-outline" },
  { id: "device", icon: "cellphone" },
  { id: "control", icon: "tray-arrow-down" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    // Focusable, so that a keyboard can scroll a page that has no control.
    <ScrollScreen header={<ScreenHeader />} tabIndex={0}>
      <ScreenTitle title={t("privacy.title")} subtitle={t("privacy.subtitle")} />
      {SECTIONS.map(({ id, icon }) => (
        <Explanation
          key={id}
          icon={icon}
          title={t(`privacy.${id}.title`)}
          message={t(`privacy.${id}.message`)}
        />
      ))}
    </ScrollScreen>
  );
}
