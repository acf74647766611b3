import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { FLOATING_BAR_CLEARANCE, FloatingBar } from "@/components/FloatingBar";
import { layoutStyles } from "@/components/layout-styles";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { useServices } from "@/hooks/use-runtime";
import { SyncSection } from "@/screens/sync/SyncSection";
import { spacing } from "@/theme";

import { CalendarSection } from "./CalendarSection";
import { DataSection } from "./DataSection";
import { PlanningSection } from "./PlanningSection";
import { PlanSection } from "./PlanSection";
import { RecognitionSection } from "./RecognitionSection";
import { RemindersSection } from "./RemindersSection";
import { SubscriptionSection } from "./SubscriptionSection";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScrollView contentContainerStyle={[layoutStyles.column, styles.content]}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t("common.tabs.settings")}
        </AppText>
        <PlanSection />
        <PlanningSection />
        <CalendarSection />
        <RemindersSection />
        <SyncSection />
        <RecognitionSection />
        <DataSection />
        <SubscriptionSection />
        <Section title={t("settings.about")}>
          <ListRow
            icon="lock-closed-outline"
            label={t("privacy.title")}
            isLink
            onPress={() => router.push("/privacy")}
          />
          <ListRow icon="leaf-outline" label={t("settings.version")} value={appVersion} />
        </Section>
      </ScrollView>
      <FloatingBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: FLOATING_BAR_CLEARANCE },
  title: { paddingHorizontal: spacing.xs },
});
