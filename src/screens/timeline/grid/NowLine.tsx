import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { useFormatters } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import { fonts, radius } from "@/theme";

import { MAX_LABEL_FONT_SCALE, useGridMetrics } from "./use-grid-metrics";

const ROW_HEIGHT = 28;

type NowLineProps = { minuteOfDay: number; isLineHidden: boolean };

/** Hidden from the screen reader, since the status bar already tells the time. */
export function NowLine({ minuteOfDay, isLineHidden }: NowLineProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { pointsPerMinute, gutterWidth } = useGridMetrics();
  return (
    <View aria-hidden style={[styles.row, { top: minuteOfDay * pointsPerMinute - ROW_HEIGHT / 2 }]}>
      <View style={[styles.pill, { width: gutterWidth - 8 }]}>
        <AppText
          variant="micro"
          color="onPrimary"
          isTabular
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.time}
        >
          {formatTime(useNow())}
        </AppText>
      </View>
      {!isLineHidden && <View style={styles.line} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: "absolute",
    left: 4,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: { paddingVertical: 2, borderRadius: radius.full, backgroundColor: colors.error },
  time: { fontFamily: fonts.bold },
  line: { flex: 1, height: 1.5, backgroundColor: colors.error },
}));
