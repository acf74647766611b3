import { Fragment, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Chip, ChipGroup } from "@/components/Chip";

import { MAX_LABEL_FONT_SCALE } from "../grid/use-grid-metrics";
import type { DayView } from "../use-day-view";
import { useDayNotices } from "./use-day-notices";

/** The window height that two whole banners need, for each unit of text scale. */
const MIN_HEIGHT_FOR_TWO_BANNERS = 760;

/** Where the notices do not all fit, one is a banner and the others are chips that swap with it. */
export function DayBanners(view: DayView): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const notices = useDayNotices(view);
  const [expandedKey, setExpandedKey] = useState<string>();

  const expandedNotice = notices.find(({ key }) => key === expandedKey) ?? notices[0];
  if (expandedNotice === undefined) return null;

  const maxBannerCount = height / fontScale >= MIN_HEIGHT_FOR_TWO_BANNERS ? 2 : 1;
  if (notices.length <= maxBannerCount) {
    return notices.map(({ key, banner }) => <Fragment key={key}>{banner}</Fragment>);
  }
  return (
    <View>
      {expandedNotice.banner}
      <ChipGroup>
        {notices
          .filter((notice) => notice !== expandedNotice)
          .map(({ key, label, icon, tone }) => (
            <Chip
              key={key}
              label={label}
              icon={icon}
              tone={tone}
              maxFontScale={MAX_LABEL_FONT_SCALE}
              onPress={() => setExpandedKey(key)}
            />
          ))}
      </ChipGroup>
    </View>
  );
}
