import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppButton, AppText } from "@/components/primitives";
import { Avatar } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { useUnblockUser } from "./blocks";

interface BlockedUserRowProps {
  block: Schemas["Block"];
}

export function BlockedUserRow({ block: { user, createdAt } }: BlockedUserRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const name = user.displayName || t("safety.unnamedMember");
  const unblock = useUnblockUser(user.id, name);

  return (
    <View style={styles.row}>
      <Avatar name={name} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t("safety.blocked.since", { date: formatDate(createdAt) })}
        </AppText>
      </View>
      <AppButton
        variant="tonal"
        compact
        label={t("safety.blocked.unblock")}
        aria-label={t("safety.blocked.unblockUser", { name })}
        loading={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
