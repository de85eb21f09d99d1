import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import type { Schemas } from "@/api";
import { AppButton, AppText } from "@/components/primitives";
import { CardSegment } from "@/features/discussion/CardSegment";
import { SuspensionNotice } from "@/features/safety";
import { QueuedWriteCard } from "@/features/writeQueue/QueuedWriteCard";
import { QueuePausedNotice } from "@/features/writeQueue/QueuePausedNotice";
import { useArticleWrites } from "@/features/writeQueue/useQueuedWrites";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { useIsSuspended } from "@/stores/sessionStore";
import { spacing } from "@/theme";

import { InsightBox } from "./InsightBox";
import { OwnInsight } from "./OwnInsight";
import { UnsendableInsightCard } from "./UnsendableInsightCard";
import { useViewerInsight } from "./useViewerInsight";

interface InsightSectionProps {
  article: Schemas["Article"];
  inputRef?: Ref<TextInput>;
}

/** The end of an article: the insight box, or the insight that the viewer has written. */
export function InsightSection({ article, inputRef }: InsightSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSuspended = useIsSuspended();
  const insight = useViewerInsight(article.id, article.viewerInsight);
  const refusedInsights = useArticleWrites(article.id).filter(
    ({ type, refusal }) => type === "insight" && refusal,
  );
  const isRejected = insight?.status === "flagged" || insight?.status === "removed";

  if (isSuspended && !insight) {
    return (
      <View style={styles.section}>
        <SuspensionNotice />
        <UnsendableInsightCard articleId={article.id} />
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="heading" align="start" role="heading">
          {t(insight ? "insight.writtenTitle" : "insight.title")}
        </AppText>
        {!insight && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {t("insight.subtitle")}
          </AppText>
        )}
      </View>
      {insight ? (
        <>
          <CardSegment position="whole" isOwn>
            <OwnInsight insight={insight} />
          </CardSegment>
          {insight.status === "flagged" && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {t("insight.flaggedMessage")}
            </AppText>
          )}
          {insight.queued && <QueuePausedNotice />}
          {!isRejected && (
            <AppButton
              label={t("insight.openDiscussion")}
              icon="forum-outline"
              onPress={() => navigation.navigate("Discussion", { articleId: article.id })}
            />
          )}
          <UnsendableInsightCard articleId={article.id} reason={t("errors.codes.insight_exists")} />
        </>
      ) : (
        <InsightBox article={article} inputRef={inputRef} />
      )}
      {refusedInsights.map((write) => (
        <QueuedWriteCard key={write.id} write={write} canRetry={!insight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { gap: spacing.xs },
});
