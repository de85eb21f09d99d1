import type { ReactElement } from "react";
import { Switch } from "react-native-paper";

interface AppSwitchProps {
  /** The localized accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function AppSwitch({ label, ...props }: AppSwitchProps): ReactElement {
  return <Switch aria-label={label} hitSlop={12} {...props} />;
}
