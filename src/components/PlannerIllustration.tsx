import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "@/hooks/use-theme";

/** A day with one block still free, and a leaf. */
export function PlannerIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={152} height={120} viewBox="0 0 152 120">
      <Rect
        x={16}
        y={1}
        width={120}
        height={116}
        rx={16}
        fill={colors.surface}
        stroke={colors.border}
      />
      <Rect x={32} y={19} width={88} height={22} rx={7} fill={colors.primaryContainer} />
      <Rect
        x={32}
        y={48}
        width={88}
        height={22}
        rx={7}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      <Rect x={32} y={77} width={58} height={22} rx={7} fill={colors.priorityHighContainer} />
      <Path d="M120 116C117 92 129 74 150 67C154 92 143 110 120 116Z" fill={colors.primary} />
      <Path
        d="M121 114C125 102 131 91 139 83"
        fill="none"
        stroke={colors.surface}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
