export { useDateFormatter } from "./dateFormatter";
export { I18nProvider, useTranslation } from "./I18nProvider";
export type { MessageKey, PlainMessageKey } from "./messageTypes";
export { createTranslator, type TextSegment, type Translate, type Translator } from "./translator";
