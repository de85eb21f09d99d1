import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenTitle } from "@/components/shared";
import { RefusedRepliesNotice } from "@/features/writeQueue";
import { QueuePausedNotice } from "@/features/writeQueue/QueuePausedNotice";
import { useTranslation } from "@/i18n";
import { useIsSignedIn } from "@/stores/sessionStore";
import { spacing } from "@/theme";

interface JournalHeaderProps {
  children?: ReactNode;
}

export function JournalHeader({ children }: JournalHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  return (
    <View style={styles.header}>
      <ScreenTitle title={t("common.tabs.journal")} />
      {isSignedIn && <QueuePausedNotice />}
      <RefusedRepliesNotice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
