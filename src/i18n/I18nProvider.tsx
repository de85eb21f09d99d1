import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from "react";

import type { UiLanguage } from "@/constants";

import { createTranslator, type Translator } from "./translator";

const TranslatorContext = createContext<Translator>(createTranslator("en"));

interface I18nProviderProps {
  language: UiLanguage;
  children: ReactNode;
}

export function I18nProvider({ language, children }: I18nProviderProps): ReactElement {
  const translator = useMemo(() => createTranslator(language), [language]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

export function useTranslation(): Translator {
  return useContext(TranslatorContext);
}
