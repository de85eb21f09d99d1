import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { Card, SectionLabel } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { PostStatusBadge } from "./PostStatusBadge";
import type { QueuedWrite } from "./writeQueueStore";
import type { WriteStatus } from "./postStatus";

interface UnsentTextCardProps {
  type: QueuedWrite["type"];
  text: string;
  status: WriteStatus;
  /** The reason and the actions. */
  children: ReactNode;
}

/** Shows text that the server does not have, outside of any thread. */
export function UnsentTextCard({
  type,
  text,
  status,
  children,
}: UnsentTextCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={[styles.card, status === "refused" && styles.cardWithActions]}>
      <View style={styles.header}>
        <SectionLabel>{t(`writeQueue.unsent.${type}`)}</SectionLabel>
        <PostStatusBadge status={status} />
      </View>
      <AppText variant={type === "insight" ? "insight" : "body"} align="content" selectable>
        {text}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  cardWithActions: { paddingBottom: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
