import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { sizes } from "@/theme";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  codeSentAt: number;
  isSending: boolean;
  onPress: () => void;
}

/** Shows a countdown until a new code can be requested. */
export function ResendCodeButton({
  codeSentAt,
  isSending,
  onPress,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((now - codeSentAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  return (
    <View style={styles.row}>
      {isWaiting ? (
        <AppText variant="secondary" color="onSurfaceVariant">
          {t("signIn.code.resendCountdown", {
            time: `0:${String(remainingSeconds).padStart(2, "0")}`,
          })}
        </AppText>
      ) : (
        <AppButton
          variant="text"
          compact
          label={t("signIn.code.resend")}
          loading={isSending}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignItems: "flex-start", justifyContent: "center" },
});
