import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppPressable, AppText } from "@/components/primitives";
import { spacing } from "@/theme";

import type { Credit } from "./credits";

interface CreditRowProps {
  credit: Credit;
}

export function CreditRow({ credit }: CreditRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText language="en">{credit.name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant" language="en">
            {credit.licence}
          </AppText>
        </View>
        <AppIcon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={22}
          color="onSurfaceVariant"
        />
      </AppPressable>
      {isExpanded && (
        <View style={styles.notice}>
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            language="en"
            align="content"
            selectable
          >
            {credit.notice}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
