import type { ComponentProps, ReactNode } from "react";

import { AppText } from "@/components/AppText";

import { MAX_BLOCK_FONT_SCALE } from "./use-grid-metrics";

/** Text in a block: one line unless told otherwise, and no larger than the grid allows for. */
export function BlockText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_BLOCK_FONT_SCALE} {...props} />;
}
