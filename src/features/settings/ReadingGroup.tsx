import type { ReactElement } from "react";

import { AppSwitch } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { useChangeSettings } from "@/features/account";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { usePreferencesStore } from "@/stores/preferencesStore";

export function ReadingGroup(): ReactElement {
  const { t, language, formatNumber } = useTranslation();
  const navigation = useAppNavigation();
  const changeSettings = useChangeSettings();
  const { topics, translationsOn } = usePreferencesStore();

  return (
    <ListGroup label={t("settings.reading")}>
      <ListRow
        icon="web"
        title={t("common.language")}
        value={t(`common.languageNames.${language}`)}
        hasChevron
        onPress={() => navigation.navigate("LanguageSettings")}
      />
      <ListRow
        icon="shape-outline"
        title={t("settings.topics")}
        value={formatNumber(topics.length)}
        hasChevron
        onPress={() => navigation.navigate("TopicSettings")}
      />
      <ListRow
        icon="translate"
        title={t("settings.translations")}
        trailing={
          <AppSwitch
            label={t("settings.translations")}
            value={translationsOn}
            onValueChange={(value) => changeSettings({ translationsOn: value })}
          />
        }
      />
    </ListGroup>
  );
}
