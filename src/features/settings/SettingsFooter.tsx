import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { Ring } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useCurrentUser } from "@/stores/sessionStore";
import { spacing, useAppTheme } from "@/theme";

export function SettingsFooter(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const email = useCurrentUser()?.email;

  return (
    <View style={styles.footer}>
      <Ring size={24} thickness={7} color={colors.primary} style={styles.mark} />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
      </AppText>
      {email ? (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t("settings.signedInAs", { email })}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xxs, paddingTop: spacing.sm },
  mark: { alignSelf: "center", marginBottom: spacing.sm },
});
