import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { useServices, type MenuItem } from "@/platform";
import { sizes } from "@/theme";

interface OverflowMenuProps {
  items: MenuItem[];
  /** The accessibility label. Name the subject when a screen has several menus. */
  label?: string;
  /** The smaller, muted icon for a card. */
  compact?: boolean;
}

export function OverflowMenu({ items, label, compact = false }: OverflowMenuProps): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices();

  return (
    <Menu items={items} accessibilityLabel={label ?? t("common.moreOptions")}>
      <View style={styles.anchor}>
        <AppIcon
          name="dots-horizontal"
          size={compact ? 20 : 24}
          color={compact ? "onSurfaceVariant" : "onSurface"}
        />
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  anchor: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
