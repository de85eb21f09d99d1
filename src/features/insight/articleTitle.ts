import type { Schemas } from "@/api";
import { usePreferencesStore } from "@/stores/preferencesStore";

/** Returns the title as the journal lists it: translated only while translations are on. */
export function getArticleTitle(article: Schemas["Article"]): { title: string; language: string } {
  const { translationsOn } = usePreferencesStore.getState();
  const { title, language } = (translationsOn && article.translation) || article;
  return { title, language };
}
