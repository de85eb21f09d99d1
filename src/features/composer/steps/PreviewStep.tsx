import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton, AppText } from "@/components/primitives";
import { Divider, PillTabs, ScreenTitle } from "@/components/shared";
import { ArticleContent } from "@/features/article/ArticleContent";
import { FeedCard } from "@/features/feed/FeedCard";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { useCurrentUser } from "@/stores/sessionStore";
import { normalizeLine, normalizeParagraphs } from "@/utils/text";

import { countDraftWords } from "../draft/draftContent";
import { useDraft } from "../draft/draftStore";
import { toDisplayedPhoto } from "../photos/toDisplayedPhoto";
import type { StepProps } from "./stepProps";

export function PreviewStep({ draftId }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const content = useDraft(draftId, (draft) => draft.content);
  const [tab, setTab] = useState<"card" | "article">("card");

  const preview = content.topicId && {
    id: draftId,
    topicId: content.topicId,
    language: content.language,
    title: normalizeLine(content.title) || t("composer.untitled"),
    teaser: normalizeLine(content.teaser),
    sections: content.sections.map(({ text, photo }) => ({
      text: normalizeParagraphs(text),
      photo: photo && toDisplayedPhoto(photo),
    })),
    takeaway: normalizeLine(content.takeaway) || "…",
    wordCount: countDraftWords(content),
    author: { displayName: user?.displayName ?? t("common.you") },
  };

  return (
    <>
      <ScreenTitle title={t("composer.preview.title")} subtitle={t("composer.preview.subtitle")} />
      <PillTabs
        tabs={[
          { value: "card", label: t("composer.preview.card") },
          { value: "article", label: t("composer.preview.article") },
        ]}
        value={tab}
        onChange={setTab}
      />
      {preview && tab === "card" && (
        <FeedCard card={preview} onPress={() => setTab("article")} style={styles.card} />
      )}
      {preview && tab === "article" && <ArticleContent article={preview} isPrivate />}
      <Divider />
      <View style={styles.rules}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t("composer.preview.rulesNote")}
        </AppText>
        <AppButton
          variant="text"
          compact
          label={t("composer.preview.readRules")}
          onPress={() => navigation.navigate("Rules")}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 460 },
  rules: { alignItems: "flex-start" },
});
