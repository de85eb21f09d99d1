import type { ReactElement } from "react";

import { UI_LANGUAGES, type UiLanguage } from "@/constants";
import { useTranslation } from "@/i18n";

import { RadioGroup } from "./RadioGroup";

interface LanguagePickerProps {
  value: UiLanguage | undefined;
  onChange: (language: UiLanguage) => void;
}

/** Lists each language under its own name. */
export function LanguagePicker(props: LanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  const options = UI_LANGUAGES.map((value) => ({
    value,
    label: t(`common.languageNames.${value}`),
  }));
  return (
    <RadioGroup label={t("common.language")} appearance="cards" options={options} {...props} />
  );
}
