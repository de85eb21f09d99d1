import { useAppNavigation } from "@/navigation";

/** Returns a function that goes back to the discussion's article, or opens it if it is not below. */
export function useOpenArticle(articleId: string): (options?: { focusInsight: boolean }) => void {
  const navigation = useAppNavigation();

  return (options) => {
    const previousRoute = navigation.getState().routes.at(-2);
    const isArticleBelow =
      previousRoute?.name === "Article" &&
      previousRoute.params !== undefined &&
      "articleId" in previousRoute.params &&
      previousRoute.params.articleId === articleId;
    const params = { articleId, ...options };
    if (isArticleBelow) navigation.popTo("Article", params);
    else navigation.push("Article", params);
  };
}
