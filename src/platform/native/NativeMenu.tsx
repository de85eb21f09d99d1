import { MenuView } from "@react-native-menu/menu";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { MenuProps } from "../services";

export function NativeMenu({ items, accessibilityLabel, children }: MenuProps): ReactElement {
  return (
    <MenuView
      actions={items.map(({ id, title, isDestructive }) => ({
        id,
        title,
        attributes: { destructive: isDestructive },
      }))}
      onPressAction={({ nativeEvent }) =>
        items.find((item) => item.id === nativeEvent.event)?.onSelect()
      }
    >
      <View accessible accessibilityRole="button" accessibilityLabel={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}
