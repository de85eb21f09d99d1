import { getArticleTitle } from "@/features/insight/articleTitle";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { createArticle } from "@test/support";

const ORIGINAL = { title: "Le sommeil répare", language: "fr" };
const TRANSLATION = { title: "Sleep repairs", language: "en" };

it.each([
  [true, TRANSLATION],
  [false, ORIGINAL],
])("with translationsOn %s returns %j", (translationsOn, expectedTitle) => {
  usePreferencesStore.setState({ translationsOn });

  const title = getArticleTitle(createArticle(1, { ...ORIGINAL, translation: TRANSLATION }));

  expect(title).toEqual(expectedTitle);
});
