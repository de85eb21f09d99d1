import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppButton, AppText, useAnnouncement } from "@/components/primitives";
import { Avatar, Card, Sheet } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { useBlockUser } from "./blocks";

interface ReportConfirmationProps {
  author: Schemas["Author"];
  onClose: () => void;
}

export function ReportConfirmation({ author, onClose }: ReportConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const blockUser = useBlockUser();
  const title = t("safety.report.sentTitle");
  useAnnouncement(title);

  function closeAndBlock(): void {
    onClose();
    void blockUser(author);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<AppButton label={t("common.done")} onPress={onClose} />}
    >
      <AppText color="onSurfaceVariant">{t("safety.report.sentMessage")}</AppText>
      <Card style={styles.offer}>
        <View style={styles.row}>
          <Avatar name={author.displayName} size={44} />
          <AppText variant="secondary" style={styles.text}>
            {t("safety.report.blockOffer", { name: author.displayName })}
          </AppText>
        </View>
        <AppButton
          variant="dangerOutlined"
          compact
          icon="account-cancel-outline"
          label={t("safety.block.action", { name: author.displayName })}
          onPress={closeAndBlock}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md, marginVertical: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
