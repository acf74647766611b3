import { useWindowDimensions } from "react-native";

import { useDeviceLocale } from "@/hooks/use-locale";

const HOUR_HEIGHT = 76;

/** Space above 00:00, so that its label is not cut off. */
export const GRID_TOP_PADDING = 14;

/** The grid grows with the text up to this scale, so a block holds the same lines at any size. */
export const MAX_BLOCK_FONT_SCALE = 2;

/** Labels in a column or row of fixed width grow no further than this. */
export const MAX_LABEL_FONT_SCALE = 1.3;

type GridMetrics = { textScale: number; pointsPerMinute: number; gutterWidth: number };

export function useGridMetrics(): GridMetrics {
  const { fontScale } = useWindowDimensions();
  const { uses24HourClock } = useDeviceLocale();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_BLOCK_FONT_SCALE);
  return {
    textScale,
    pointsPerMinute: (HOUR_HEIGHT * textScale) / 60,
    gutterWidth: (uses24HourClock ? 56 : 76) * Math.min(textScale, MAX_LABEL_FONT_SCALE),
  };
}
