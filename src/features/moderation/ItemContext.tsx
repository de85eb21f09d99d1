import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppText } from "@/components/primitives";
import { Card, OfflineBanner, SectionLabel } from "@/components/shared";
import { ArticleContent } from "@/features/article/ArticleContent";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { AppealText } from "./AppealText";
import { AuthorHistory } from "./AuthorHistory";
import { ItemSummary } from "./ItemSummary";
import { ReportList } from "./ReportList";

interface ItemContextProps {
  context: Schemas["ModerationContext"];
}

export function ItemContext({ context }: ItemContextProps): ReactElement {
  const { t } = useTranslation();
  const { item, article, reports, authorDecisions } = context;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.sections}>
      <OfflineBanner />
      <Card style={styles.section}>
        <ItemSummary item={item} />
        {item.appeal && <AppealText text={item.appeal.text} />}
      </Card>
      {reports.length > 0 && <ReportList item={item} reports={reports} />}
      <AuthorHistory item={item} decisions={authorDecisions} />
      {article && (
        <View style={styles.section}>
          <SectionLabel>{t("moderation.fullArticle")}</SectionLabel>
          <ArticleContent
            isPrivate
            article={article}
            notice={
              <AppText variant="insight" color="onSurfaceVariant" language={article.language}>
                {article.teaser}
              </AppText>
            }
          />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.sm },
  section: { gap: spacing.md },
});
