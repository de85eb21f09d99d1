import type { ReactElement } from "react";

import {
  LanguagePicker,
  Notice,
  ScreenHeader,
  ScreenTitle,
  ScrollScreen,
} from "@/components/shared";
import { useChangeSettings } from "@/features/account";
import { useTranslation } from "@/i18n";

export function LanguageSettingsScreen(): ReactElement {
  const { t, language } = useTranslation();
  const changeSettings = useChangeSettings();

  return (
    <ScrollScreen header={<ScreenHeader />}>
      <ScreenTitle title={t("common.language")} subtitle={t("settings.languageMessage")} />
      <LanguagePicker value={language} onChange={(uiLanguage) => changeSettings({ uiLanguage })} />
      <Notice tone="neutral" icon="swap-horizontal" message={t("settings.languageReload")} />
    </ScrollScreen>
  );
}
