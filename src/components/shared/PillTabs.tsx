import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppPressable, AppText } from "@/components/primitives";
import { createStyles, radii, sizes, spacing } from "@/theme";

interface PillTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function PillTabs<Value extends string>({
  tabs,
  value,
  onChange,
  style,
}: PillTabsProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.tabList, style]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <AppPressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(tab.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? "onPrimary" : "onSurfaceVariant"}
                maxFontSizeMultiplier={1.5}
              >
                {tab.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabList: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  pill: {
    minHeight: sizes.pillTab,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
