import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import type { JournalEntry } from "./journalRows";

interface ArticlePressableProps {
  entry: JournalEntry;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the entry's article. It is a plain view once the article is unavailable. */
export function ArticlePressable({ entry, style, children }: ArticlePressableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!entry.article) return <View style={style}>{children}</View>;

  return (
    <AppPressable
      accessibilityHint={t("journal.openArticleHint")}
      onPress={() => navigation.navigate("Article", { articleId: entry.articleId })}
      style={style}
    >
      {children}
    </AppPressable>
  );
}
