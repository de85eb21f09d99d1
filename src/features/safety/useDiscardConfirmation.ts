import { usePreventRemove } from "@react-navigation/native";

import { useConfirmation } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

/** Asks before the screen closes, by button or by gesture, while `text` is not blank. */
export function useDiscardConfirmation(text: string): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(text.trim() !== "", async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("safety.discard.title"),
      message: t("safety.discard.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("safety.discard.keep"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
