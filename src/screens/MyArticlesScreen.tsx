import type { ReactElement } from "react";

import { AppButton } from "@/components/primitives";
import { Screen, ScreenHeader } from "@/components/shared";
import { OwnArticleList } from "@/features/myArticles/OwnArticleList";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function MyArticlesScreen({ navigation }: ScreenProps<"MyArticles">): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      header={<ScreenHeader title={t("myArticles.title")} />}
      footer={
        <AppButton
          icon="pencil-outline"
          label={t("myArticles.write")}
          onPress={() => navigation.navigate("Composer")}
        />
      }
    >
      <OwnArticleList />
    </Screen>
  );
}
