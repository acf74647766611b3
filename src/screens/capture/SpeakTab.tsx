import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useRecognitionLocale } from "@/hooks/use-recognition-locale";
import { navigateFromCapture } from "@/hooks/use-return-to-capture";
import { useServices } from "@/hooks/use-runtime";
import { refreshSpeechLocales, useSpeechSupport } from "@/hooks/use-speech-support";
import { useColors } from "@/hooks/use-theme";

import { LanguageDownload } from "./speak/LanguageDownload";
import { Recorder } from "./speak/Recorder";
import { SpeechNotice } from "./speak/SpeechNotice";

function openLanguageSettings(): void {
  navigateFromCapture({ pathname: "/recognition-language" });
}

function SpeakContent(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { speechRecognizer } = useServices();
  const support = useSpeechSupport(useRecognitionLocale());

  switch (support?.status) {
    case undefined:
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel={t("voice.checking")}
          color={colors.primary}
        />
      );
    case "available":
      return <Recorder locale={support.locale} />;
    case "downloadRequired":
      return <LanguageDownload locale={support.locale} />;
    case "unsupportedDevice":
      return <SpeechNotice kind="unsupportedDevice" />;
    case "unsupportedLanguage": {
      const action = { label: t("voice.language.change"), onPress: openLanguageSettings };
      return <SpeechNotice kind="unsupportedLanguage" action={action} />;
    }
    case "checkFailed": {
      const onPress = (): Promise<void> => refreshSpeechLocales(speechRecognizer);
      return <SpeechNotice kind="failed" action={{ label: t("common.retry"), onPress }} />;
    }
  }
}

export function SpeakTab(): ReactNode {
  return (
    <View style={styles.tab}>
      <SpeakContent />
    </View>
  );
}

const styles = StyleSheet.create({
  // The recorder's height, so that the sheet does not jump between states.
  tab: { minHeight: 384, justifyContent: "center" },
});
