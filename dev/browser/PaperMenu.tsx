import { useState, type ReactElement } from "react";
import { Pressable } from "react-native";
import { Menu, useTheme } from "react-native-paper";

import type { MenuProps } from "@/platform";

/** Stand-in for the native menu in the browser preview. */
export function PaperMenu({ items, accessibilityLabel, children }: MenuProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const anchor = (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
      {children}
    </Pressable>
  );

  // Paper's Menu focuses its anchor when it mounts closed.
  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu visible onDismiss={() => setIsOpen(false)} anchorPosition="bottom" anchor={anchor}>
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
