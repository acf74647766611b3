import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Icon, type IconName } from "@/components/Icon";
import { FREE_LIMIT, getCaptureCost } from "@/domain/allowance/allowance";
import type { TaskSource } from "@/domain/task/task";
import { useRemainingCaptures } from "@/hooks/use-allowance";
import type { Capture } from "@/lib/capture/build-review";
import { spacing } from "@/theme";

const SOURCE_ICONS: Record<TaskSource, IconName> = {
  typed: "create-outline",
  voice: "mic-outline",
  scan: "scan-outline",
  assistant: "chatbubble-ellipses-outline",
};

type CaptureSummaryProps = { capture: Capture; taskCount: number };

/** Where the capture came from, and how much of the free allowance is left for it. */
export function CaptureSummary({ capture, taskCount }: CaptureSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { source, pageCount = 1 } = capture;
  const remainingCount = useRemainingCaptures(source);
  const sourceText =
    source === "scan"
      ? t("review.source.scan", { count: pageCount })
      : t(`review.source.${source}`);
  const allowanceText =
    remainingCount !== null &&
    t(source === "scan" ? "review.scansLeft" : "review.voiceTasksLeft", {
      remainingCount,
      limit: FREE_LIMIT,
    });
  const canUntickToFit =
    remainingCount !== null &&
    remainingCount > 0 &&
    getCaptureCost(source, taskCount) > remainingCount;

  return (
    <>
      <View style={styles.row}>
        <Icon name={SOURCE_ICONS[source]} size={15} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {[sourceText, allowanceText].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      {canUntickToFit && (
        <Banner
          tone="warning"
          icon="mic-outline"
          text={t("review.tooMany", { count: remainingCount })}
          action={{ label: t("review.getPro"), onPress: () => router.navigate("/paywall") }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
