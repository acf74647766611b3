import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useSettings } from "@/hooks/use-settings";

import { RECOGNITION_LOCALES } from "./recognition-locales";

export function RecognitionSection(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const chosenLocale = RECOGNITION_LOCALES.find((candidate) => candidate === locale);
  return (
    <Section title={t("voice.language.section")}>
      <ListRow
        icon="language-outline"
        label={t("voice.language.title")}
        value={t(`voice.language.names.${chosenLocale ?? "device"}`)}
        onPress={() => router.push("/recognition-language")}
      />
    </Section>
  );
}
