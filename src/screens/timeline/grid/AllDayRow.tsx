import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import type { CalendarEvent, DeviceCalendar } from "@/domain/calendar/calendar-event";
import { createThemedStyles } from "@/hooks/use-theme";
import { spacing } from "@/theme";

import { useEventDescription, type EventProps } from "../use-event-description";
import { MAX_LABEL_FONT_SCALE, useGridMetrics } from "./use-grid-metrics";

function AllDayChip(props: EventProps): ReactNode {
  const { title, label, showDetails } = useEventDescription(props);
  return (
    <Chip
      label={title}
      accessibilityLabel={label}
      maxFontScale={MAX_LABEL_FONT_SCALE}
      onPress={showDetails}
    />
  );
}

type AllDayRowProps = { events: readonly CalendarEvent[]; calendars: readonly DeviceCalendar[] };

export function AllDayRow({ events, calendars }: AllDayRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gutterWidth } = useGridMetrics();
  if (events.length === 0) return null;
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="micro"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.label, { minWidth: gutterWidth + 4 }]}
      >
        {t("calendar.allDay")}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {events.map((event, index) => (
          <AllDayChip key={index} event={event} calendars={calendars} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: { paddingHorizontal: spacing.sm },
  chips: { gap: 6, paddingRight: spacing.md },
}));
