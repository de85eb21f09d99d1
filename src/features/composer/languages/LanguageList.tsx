import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppIcon, AppPressable, AppText, AppTextInput } from "@/components/primitives";
import { Divider, EmptyState } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { searchLanguages } from "./languages";

interface LanguageListProps {
  selectedCode: string | undefined;
  onSelect: (code: string) => void;
}

export function LanguageList({ selectedCode, onSelect }: LanguageListProps): ReactElement {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState("");
  const options = useMemo(() => searchLanguages(query, language), [query, language]);

  return (
    <>
      <AppTextInput
        label={t("composer.language.search")}
        placeholder={t("composer.language.search")}
        isLabelHidden
        appearance="filled"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={options}
        extraData={selectedCode}
        keyExtractor={({ code }) => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="translate"
            tone="neutral"
            title={t("composer.language.noMatchTitle")}
            message={t("composer.language.noMatchMessage")}
          />
        }
        renderItem={({ item: { code, nativeName, localName } }) => (
          <AppPressable
            role="radio"
            aria-checked={code === selectedCode}
            onPress={() => onSelect(code)}
            style={styles.row}
          >
            <View style={styles.names}>
              <AppText variant="bodyStrong" language={code}>
                {nativeName}
              </AppText>
              {localName !== nativeName && (
                <AppText variant="secondary" color="onSurfaceVariant">
                  {localName}
                </AppText>
              )}
            </View>
            {code === selectedCode && <AppIcon name="check" size={22} color="primary" />}
          </AppPressable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1 },
});
