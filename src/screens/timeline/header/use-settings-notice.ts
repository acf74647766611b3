import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { BannerProps } from "@/components/Banner";
import { useRuntime } from "@/hooks/use-runtime";

/** Reports the stored settings that did not parse at launch. Null when all of them did. */
export function useSettingsNotice(onDismiss: () => void): BannerProps | null {
  const { t } = useTranslation();
  const { settings, reminders } = useRuntime();
  const unreadableValues = [settings, reminders.settings].filter((value) => value.wasUnreadable);
  if (unreadableValues.length === 0) return null;
  return {
    tone: "warning",
    icon: "settings-outline",
    text: t("settings.unreadable"),
    action: { label: t("common.openSettings"), onPress: () => router.navigate("/settings") },
    onDismiss: () => {
      onDismiss();
      // After a failed write, the next launch shows the notice again.
      unreadableValues.forEach((value) => void value.rewrite().catch(() => undefined));
    },
  };
}
