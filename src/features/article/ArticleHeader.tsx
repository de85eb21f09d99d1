import type { ReactElement } from "react";

import { AppIconButton } from "@/components/primitives";
import { OverflowMenu, ScreenHeader, useSnackbar } from "@/components/shared";
import { useSafetyMenuItems } from "@/features/safety";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { useServices, type MenuItem } from "@/platform";

import type { Article } from "./queries";

interface ArticleHeaderProps {
  article: Article;
  /** The title on display, which may be a translation. */
  title: string;
  isOwnArticle: boolean;
}

export function ArticleHeader({ article, title, isOwnArticle }: ArticleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const { id: articleId, author, url } = article;
  const safetyItems = useSafetyMenuItems({ targetType: "article", targetId: articleId, author });

  const shareItem: MenuItem = {
    id: "share",
    title: t("article.shareLink"),
    onSelect: () =>
      sharing.shareLink({ url, title }).catch(() => showSnackbar(t("article.shareFailed"))),
  };
  const authorItems: MenuItem[] = [
    {
      id: "edit",
      title: t("article.edit"),
      onSelect: () => navigation.navigate("Composer", { draftId: articleId }),
    },
    {
      id: "myArticles",
      title: t("profile.myArticles"),
      onSelect: () => navigation.navigate("MyArticles"),
    },
  ];
  const menuItems = [
    ...(article.status === "published" ? [shareItem] : []),
    ...(isOwnArticle ? authorItems : safetyItems),
  ];

  return (
    <ScreenHeader
      actions={
        <>
          <AppIconButton
            icon="comment-text-multiple-outline"
            iconSize={22}
            label={t("article.discussion")}
            onPress={() => navigation.navigate("Discussion", { articleId })}
          />
          <OverflowMenu items={menuItems} />
        </>
      }
    />
  );
}
