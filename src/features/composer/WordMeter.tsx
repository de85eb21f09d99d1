import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives";
import { ARTICLE_WORD_LIMITS } from "@/constants";
import { getReadingMinutes } from "@/features/article/readingTime";
import { useTranslation, type Translate } from "@/i18n";
import { createStyles, spacing, type ColorName } from "@/theme";

import { countDraftWords } from "./draft/draftContent";
import { useDraft } from "./draft/draftStore";
import { ProgressBar } from "./ProgressBar";

interface WordMeterProps {
  draftId: string;
}

const { min, max } = ARTICLE_WORD_LIMITS;

function describeWordCount(wordCount: number, t: Translate): { hint: string; color: ColorName } {
  if (wordCount < min) {
    const hint = t("composer.words.missing", { count: min - wordCount });
    return { hint, color: "onSurfaceVariant" };
  }
  if (wordCount > max) {
    return { hint: t("composer.words.excess", { count: wordCount - max }), color: "error" };
  }
  const hint = t("common.readingTime", { count: getReadingMinutes(wordCount) });
  return { hint, color: "primary" };
}

/** The live word count, on a track that ends at the maximum and has a notch at the minimum. */
export function WordMeter({ draftId }: WordMeterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wordCount = useDraft(draftId, ({ content }) => countDraftWords(content));
  const { hint, color } = describeWordCount(wordCount, t);

  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="secondaryStrong" maxFontSizeMultiplier={1.5}>
          {t("composer.words.count", { count: wordCount })}
        </AppText>
        <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.5}>
          {hint}
        </AppText>
      </View>
      <ProgressBar fraction={wordCount / max} color={color}>
        <View style={styles.notch} />
      </ProgressBar>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: { gap: 6 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  notch: {
    position: "absolute",
    start: `${(min / max) * 100}%`,
    width: 3,
    height: "100%",
    backgroundColor: colors.background,
  },
}));
