import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { CalendarState } from "@/hooks/use-calendar-events";
import { useCalendarRemedies } from "@/hooks/use-calendar-remedies";
import { useColors } from "@/hooks/use-theme";
import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { LiveRegion } from "./LiveRegion";

export function CalendarLoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <LiveRegion text={t("calendar.loading")} style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="callout" color="textSecondary" isCentered>
        {t("calendar.loading")}
      </AppText>
    </LiveRegion>
  );
}

type CalendarGateProps = { calendar: CalendarState; children: ReactNode };

/** Shows suggested times only once the calendar is read, or the user agrees to go without it. */
export function CalendarGate({ calendar, children }: CalendarGateProps): ReactNode {
  const { t } = useTranslation();
  const remedies = useCalendarRemedies(calendar.refresh);
  const [isCalendarSkipped, setIsCalendarSkipped] = useState(false);

  if (calendar.isLoading) return <CalendarLoadingIndicator />;
  if (calendar.error !== null && !isCalendarSkipped) {
    return (
      <EmptyState
        icon="calendar-outline"
        tone="warning"
        title={t(`calendar.error.${calendar.error}`)}
        message={t("calendar.mayOverlap")}
      >
        <Button {...remedies[calendar.error]} />
        <Button
          label={t("calendar.skip")}
          variant="secondary"
          onPress={() => setIsCalendarSkipped(true)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {calendar.error !== null && (
        <Banner tone="warning" icon="calendar-outline" text={t("calendar.skipped")} />
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 220, alignItems: "center", justifyContent: "center", gap: spacing.md },
});
