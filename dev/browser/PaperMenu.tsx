import { useState, type ReactElement } from "react";
import { Pressable } from "react-native";
import { Menu, useTheme } from "react-native-paper";

import type { MenuProps } from "@/platform";

/** Stand-in for the native menu in the browser preview. */
export function PaperMenu({ items, accessibilityLabel, children }: MenuProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      anchor={
        <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
          {children}
        </Pressable>
      }
    >
      {items.map((item) => (
        <Menu.Item
          key={item.id}
          title={item.title}
          titleStyle={item.isDestructive && { color: colors.error }}
          onPress={() => {
            setIsOpen(false);
            item.onSelect();
          }}
        />
      ))}
    </Menu>
  );
}
