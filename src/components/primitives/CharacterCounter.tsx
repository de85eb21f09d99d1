import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Range } from "@/constants";
import { useTranslation, type Translate } from "@/i18n";
import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { useAnnouncement } from "./useAnnouncement";

interface CharacterCounterProps {
  count: number;
  limits: Range;
}

function getLengthHint(count: number, { min, max }: Range, t: Translate): string | undefined {
  if (count > max) return t("common.charactersOver", { count: count - max });
  if (count > 0 && count < min) return t("common.charactersNeeded", { count: min - count });
  return undefined;
}

/** Shows "45 / 200", and how many characters are missing or over the limit. */
export function CharacterCounter({ count, limits }: CharacterCounterProps): ReactElement {
  const { t, formatNumber } = useTranslation();
  const isOverLimit = count > limits.max;
  const color = isOverLimit ? "error" : "onSurfaceVariant";
  const hint = getLengthHint(count, limits, t);
  // The hint for a short text is not announced: it would interrupt each of the first keystrokes.
  useAnnouncement(isOverLimit ? hint : undefined);

  return (
    <View style={styles.row}>
      <AppText variant="caption" color={color} style={styles.hint}>
        {hint}
      </AppText>
      <AppText variant="caption" color={color}>
        {`${formatNumber(count)} / ${formatNumber(limits.max)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  hint: { flex: 1 },
});
