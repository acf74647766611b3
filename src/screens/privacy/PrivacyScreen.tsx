import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Section } from "@/components/Section";
import { StackScreen } from "@/components/StackScreen";
import { spacing } from "@/theme";

// docs/privacy.md states the same facts. Change both together.
const SECTIONS = [
  { name: "device", topics: ["voice", "scans", "calendar", "widgets", "settings"] },
  { name: "sync", topics: ["tasks", "account"] },
  { name: "others", topics: ["store", "assistant", "exports"] },
  { name: "erase", topics: ["eraseTask", "eraseServer", "eraseDevice"] },
] as const;

type Topic = (typeof SECTIONS)[number]["topics"][number];

const ICONS: Record<Topic, IconName> = {
  voice: "mic-outline",
  scans: "scan-outline",
  calendar: "calendar-outline",
  widgets: "notifications-outline",
  settings: "options-outline",
  tasks: "cloud-outline",
  account: "person-outline",
  store: "card-outline",
  assistant: "chatbubble-outline",
  exports: "share-outline",
  eraseTask: "trash-outline",
  eraseServer: "cloud-offline-outline",
  eraseDevice: "phone-portrait-outline",
};

function TopicRow({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible tabIndex={0} style={styles.row}>
      <Icon name={ICONS[topic]} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{t(`privacy.topics.${topic}.title`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`privacy.topics.${topic}.text`)}
        </AppText>
      </View>
    </View>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("privacy.title")}>
      <View style={styles.summary}>
        <AppText role="heading" variant="heading">
          {t("privacy.headline")}
        </AppText>
        <AppText color="textSecondary">{t("privacy.summary")}</AppText>
      </View>
      {SECTIONS.map(({ name, topics }) => (
        <Section key={name} title={t(`privacy.sections.${name}`)}>
          {topics.map((topic) => (
            <TopicRow key={topic} topic={topic} />
          ))}
        </Section>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
