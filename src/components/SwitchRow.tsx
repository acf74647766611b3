import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { lightColors } from "@/theme";

import { ListRow, type ListRowProps } from "./ListRow";

type SwitchRowProps = Pick<ListRowProps, "label" | "icon" | "iconColor" | "detail" | "isQuiet"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          // A native switch ignores aria-label.
          accessibilityLabel={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          thumbColor={lightColors.thumb}
          trackColor={{ true: colors.primary, false: colors.borderStrong }}
        />
      }
    />
  );
}
