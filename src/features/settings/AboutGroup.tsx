import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";

import { useCapabilities } from "@/api";
import { ListGroup, ListRow, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const contactEmail = useCapabilities().data?.contactEmail;

  async function composeEmail(address: string): Promise<void> {
    try {
      await openURL(`mailto:${address}`);
    } catch {
      // openURL rejects on a phone that has no mail app.
      await setStringAsync(address);
      showSnackbar(t("settings.contactCopied"));
    }
  }

  return (
    <ListGroup label={t("settings.about")}>
      <ListRow
        icon="shield-check-outline"
        title={t("safety.rules.title")}
        hasChevron
        onPress={() => navigation.navigate("Rules")}
      />
      <ListRow
        icon="lock-outline"
        title={t("privacy.title")}
        hasChevron
        onPress={() => navigation.navigate("Privacy")}
      />
      {contactEmail ? (
        <ListRow
          icon="email-outline"
          title={t("settings.contact")}
          subtitle={contactEmail}
          onPress={() => void composeEmail(contactEmail)}
        />
      ) : null}
      <ListRow
        icon="file-document-outline"
        title={t("settings.licences.title")}
        hasChevron
        onPress={() => navigation.navigate("Licences")}
      />
    </ListGroup>
  );
}
