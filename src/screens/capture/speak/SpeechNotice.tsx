import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { useCaptureStore } from "@/hooks/capture-store";
import type { Tone } from "@/theme";

const LOOKS = {
  denied: { icon: "mic-off-outline", tone: "warning" },
  disabled: { icon: "mic-off-outline", tone: "warning" },
  empty: { icon: "ear-outline", tone: "primary" },
  failed: { icon: "alert-circle-outline", tone: "error" },
  unsupportedDevice: { icon: "mic-off-outline", tone: "info" },
  unsupportedLanguage: { icon: "language-outline", tone: "info" },
  downloadRequired: { icon: "cloud-download-outline", tone: "primary" },
  downloadStarted: { icon: "cloud-download-outline", tone: "primary" },
  downloadFailed: { icon: "cloud-offline-outline", tone: "error" },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

type SpeechNoticeProps = {
  kind: keyof typeof LOOKS;
  action?: { label: string; isBusy?: boolean; onPress: () => void };
};

/** Says why nothing can be recorded, and always offers typing. */
export function SpeechNotice({ kind, action }: SpeechNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...LOOKS[kind]}
      title={t(`voice.notice.${kind}.title`)}
      message={t(`voice.notice.${kind}.message`)}
    >
      {action && <Button {...action} />}
      <Button
        label={t("voice.typeInstead")}
        variant={action ? "text" : "primary"}
        onPress={() => useCaptureStore.setState({ tab: "type" })}
      />
    </EmptyState>
  );
}
