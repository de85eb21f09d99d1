import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { DirectionView } from "@/components/primitives";
import { Ring } from "@/components/shared";
import type { TopicId } from "@/constants";
import { useTranslation } from "@/i18n";
import { sizes, useAppTheme, useTopicTheme } from "@/theme";
import { getTextDirection } from "@/utils/direction";
import { countCharacters } from "@/utils/text";

import { FittedText } from "./FittedText";

export interface SharedInsight {
  text: string;
  topicId: TopicId;
  articleTitle: string;
  articleLanguage: string | undefined;
  url: string;
}

interface InsightImageProps {
  insight: SharedInsight;
  width: number;
  ref: Ref<View>;
}

export const IMAGE_ASPECT_RATIO = 4 / 5;
// The lengths below are for this width and scale with `width`, so every phone makes one image.
const REFERENCE_WIDTH = 352;
const FULL_SIZE_CHARACTER_COUNT = 95;

/** The text's area stays about constant, so FittedText needs few layout passes. */
function getTextScale(text: string): number {
  return Math.min(1, Math.sqrt(FULL_SIZE_CHARACTER_COUNT / countCharacters(text)));
}

/** The view that is captured. Its corners are square, since apps show transparency as black. */
export function InsightImage({ insight, width, ref }: InsightImageProps): ReactElement {
  const { text, topicId, articleTitle, articleLanguage, url } = insight;
  const { t, direction: uiDirection } = useTranslation();
  const { colors } = useAppTheme();
  const { fill } = useTopicTheme(topicId);
  const scale = width / REFERENCE_WIDTH;

  return (
    // Android removes a collapsable view from the native tree, and then it cannot be captured.
    <View
      ref={ref}
      collapsable={false}
      style={{ width, height: width / IMAGE_ASPECT_RATIO, backgroundColor: fill }}
    >
      <DirectionView direction={getTextDirection(text) ?? uiDirection} style={styles.fill}>
        <View style={styles.artwork}>
          <Ring
            size={260 * scale}
            thickness={62 * scale}
            color={colors.topicRing}
            style={{ margin: -80 * scale }}
          />
        </View>
        <View style={[styles.content, { padding: 28 * scale }]}>
          <FittedText variant="label" maxScale={scale} height={20 * scale}>
            {t("share.imageLabel")}
          </FittedText>
          <FittedText variant="title" maxScale={scale * getTextScale(text)} height={232 * scale}>
            {text}
          </FittedText>
          <View style={{ gap: 14 * scale }}>
            <FittedText
              variant="secondaryStrong"
              language={articleLanguage}
              maxScale={scale}
              height={56 * scale}
              justifyContent="flex-end"
            >
              {articleTitle}
            </FittedText>
            <View style={{ height: sizes.hairline, backgroundColor: colors.topicOverlay }} />
            <View style={[styles.footer, { gap: 8 * scale }]}>
              <Ring size={18 * scale} color={colors.onTopic} />
              <View style={{ width: 76 * scale }}>
                <FittedText variant="subheading" align="start" maxScale={scale} height={28 * scale}>
                  {t("common.appName")}
                </FittedText>
              </View>
              <View style={styles.fill}>
                <FittedText
                  variant="caption"
                  language="en"
                  align="end"
                  maxScale={scale}
                  height={24 * scale}
                >
                  {url.replace(/^https?:\/\//, "")}
                </FittedText>
              </View>
            </View>
          </View>
        </View>
      </DirectionView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  artwork: { position: "absolute", inset: 0, alignItems: "flex-end", overflow: "hidden" },
  content: { flex: 1, justifyContent: "space-between" },
  footer: { flexDirection: "row", alignItems: "center" },
});
