import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppText } from "@/components/primitives";
import { Card, Ring, SectionLabel } from "@/components/shared";
import type { TopicId } from "@/constants";
import { useTranslation } from "@/i18n";
import { spacing, useAppTheme, useTopicTheme } from "@/theme";

interface ReachExplainerProps {
  topicId: TopicId;
}

const FIRST_AUDIENCE_SIZE = 50;
const AUDIENCE_MULTIPLIER = 4;
const RING_SIZES = [32, 48, 64];

/** Shows the first reach tiers as rings that grow. */
export function ReachExplainer({ topicId }: ReachExplainerProps): ReactElement {
  const { t, formatNumber } = useTranslation();
  const { colors } = useAppTheme();
  const { accent } = useTopicTheme(topicId);

  return (
    <Card style={styles.card}>
      <SectionLabel>{t("composer.published.reachLabel")}</SectionLabel>
      <View aria-hidden style={styles.tiers}>
        {RING_SIZES.map((size, tier) => (
          <Fragment key={size}>
            {tier > 0 && <AppIcon name="arrow-right" size={18} color="outline" />}
            <View style={styles.tier}>
              <View style={styles.ringFrame}>
                <Ring size={size} color={tier === 0 ? accent : colors.outlineVariant} />
              </View>
              <AppText
                variant="secondaryStrong"
                color={tier === 0 ? "onSurface" : "onSurfaceVariant"}
              >
                {formatNumber(FIRST_AUDIENCE_SIZE * AUDIENCE_MULTIPLIER ** tier)}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t("composer.published.reach", {
          readerCount: FIRST_AUDIENCE_SIZE,
          topic: t(`topics.${topicId}`),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tiers: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  tier: { minWidth: 64, alignItems: "center", gap: spacing.xs },
  ringFrame: { height: Math.max(...RING_SIZES), justifyContent: "center" },
});
