import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useTranslation } from "@/i18n";

import { useConfirmation } from "./ConfirmationProvider";

/** Asks before the screen closes, by button or by gesture, while it has unsaved text. */
export function useDiscardConfirmation(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("common.unsavedText.title"),
      message: t("common.unsavedText.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.unsavedText.keep"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
