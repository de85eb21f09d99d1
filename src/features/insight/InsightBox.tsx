import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useState, type ReactElement, type Ref } from "react";
import { Keyboard, StyleSheet, View, type TextInput } from "react-native";

import type { Schemas } from "@/api";
import { AppButton } from "@/components/primitives";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { useIsSignedIn } from "@/stores/sessionStore";
import { spacing } from "@/theme";

import { setInsightDraft, useInsightDraft } from "./insightDraftStore";
import { InsightInput } from "./InsightInput";
import { isInsightValid, submitInsightDraft } from "./submitInsight";

/** The height to keep visible under the caret: the rest of the box and the send button. */
export const INSIGHT_BOX_BOTTOM_OFFSET = 170;

interface InsightBoxProps {
  article: Schemas["Article"];
  inputRef?: Ref<TextInput>;
}

export function InsightBox({ article, inputRef }: InsightBoxProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const text = useInsightDraft(article.id) ?? "";
  // A guest who has a draft has closed sign-in before.
  const [wasSignInOffered, setWasSignInOffered] = useState(text !== "");
  const shouldOfferSignIn = !isSignedIn && !wasSignInOffered;

  function offerSignIn(): void {
    setWasSignInOffered(true);
    Keyboard.dismiss();
    requireSignIn();
  }

  function sendInsight(): void {
    Keyboard.dismiss();
    if (requireSignIn({ keptText: "insight" }) && submitInsightDraft(article)) {
      void impactAsync(ImpactFeedbackStyle.Light);
      navigation.navigate("Discussion", { articleId: article.id });
    }
  }

  return (
    <View style={styles.box}>
      <InsightInput
        ref={inputRef}
        value={text}
        onChangeText={(value) => setInsightDraft(article.id, value)}
        onFocus={shouldOfferSignIn ? offerSignIn : undefined}
        showSoftInputOnFocus={!shouldOfferSignIn}
        placeholder={t("insight.placeholder")}
        minLines={3}
      />
      <AppButton label={t("insight.send")} disabled={!isInsightValid(text)} onPress={sendInsight} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.md },
});
