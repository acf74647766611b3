import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { StackScreen } from "@/components/StackScreen";
import { useDeviceLocale } from "@/hooks/use-locale";
import { useReturnToCapture } from "@/hooks/use-return-to-capture";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { useSpeechSupport } from "@/hooks/use-speech-support";

import { RECOGNITION_LOCALES } from "./recognition-locales";

/** A null `locale` follows the device. */
type LanguageRowProps = { locale: (typeof RECOGNITION_LOCALES)[number] | null };

function LanguageRow({ locale }: LanguageRowProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { languageTag } = useDeviceLocale();
  const status = useSpeechSupport(locale ?? languageTag)?.status;
  const hasLimit = status === "downloadRequired" || status === "unsupportedLanguage";
  return (
    <ListRow
      label={t(`voice.language.names.${locale ?? "device"}`)}
      detail={hasLimit ? t(`voice.language.${status}`) : undefined}
      isSelected={settings.locale === locale}
      onPress={() => updateSettings({ locale })}
    />
  );
}

export function RecognitionLanguageScreen(): ReactNode {
  const { t } = useTranslation();
  useReturnToCapture();
  return (
    <StackScreen title={t("voice.language.title")}>
      <Section footer={t("voice.language.footer")}>
        {[null, ...RECOGNITION_LOCALES].map((locale) => (
          <LanguageRow key={locale ?? "device"} locale={locale} />
        ))}
      </Section>
    </StackScreen>
  );
}
