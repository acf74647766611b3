import type { ViewStyle } from "react-native";

import { sizes } from "@/theme";

const BLOCK_GAP = 2;

/** From this length on, a block has room for its time below its title. */
const TWO_LINE_MIN = 40;
const TITLE_LINE_MIN = 16;
const MAX_TITLE_LINE_COUNT = 3;

/** In points. Blocks take these as separate props, so that `memo` can compare them. */
export type BlockFrame = {
  top: number;
  left: number;
  width: number;
  height: number;
  /** The drawn length in minutes. */
  lengthMin: number;
};

type BlockLayout = {
  /** The touch target. It reaches below a short block, where a later block covers it. */
  targetStyle: ViewStyle;
  visibleHeight: number;
  hasTimeLine: boolean;
  titleLineCount: number;
};

export function getBlockLayout({ top, left, width, height, lengthMin }: BlockFrame): BlockLayout {
  const extraLineCount = Math.floor(Math.max(0, lengthMin - TWO_LINE_MIN) / TITLE_LINE_MIN);
  return {
    targetStyle: {
      position: "absolute",
      top: top + BLOCK_GAP / 2,
      left,
      width: width - 2 * BLOCK_GAP,
      height: Math.max(height - BLOCK_GAP, sizes.touchTarget),
    },
    visibleHeight: height - BLOCK_GAP,
    hasTimeLine: lengthMin >= TWO_LINE_MIN,
    titleLineCount: Math.min(1 + extraLineCount, MAX_TITLE_LINE_COUNT),
  };
}
