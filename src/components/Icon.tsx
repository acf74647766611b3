import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useColors } from "@/hooks/use-theme";
import type { ColorName } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = "primary" }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
