import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { useScanStore } from "@/hooks/scan-store";
import { closeSheet } from "@/hooks/sheet-store";
import { useRemainingCaptures } from "@/hooks/use-allowance";
import { PageSourceList } from "@/screens/scan/PageSourceList";
import { ProblemBanners } from "@/screens/scan/ProblemBanners";
import { useAddPages } from "@/screens/scan/use-add-pages";
import { spacing } from "@/theme";

function openEditor(): void {
  closeSheet();
  router.navigate("/scan");
}

function openPaywall(): void {
  closeSheet();
  router.navigate("/paywall?reason=scan");
}

export function ScanTab(): ReactNode {
  const { t } = useTranslation();
  const remainingCount = useRemainingCaptures("scan");
  const isPicking = useScanStore((state) => state.jobController !== null);
  const addPages = useAddPages(openEditor);

  return (
    <>
      <ProblemBanners />
      {remainingCount === 0 && (
        <Banner
          tone="primary"
          icon="leaf-outline"
          text={t("scan.allowanceUsed.text")}
          detail={t("scan.allowanceUsed.detail")}
          action={{ label: t("scan.allowanceUsed.action"), onPress: openPaywall }}
        />
      )}
      <PageSourceList onPick={addPages} />
      <View style={styles.note}>
        <Icon name="lock-closed" size={13} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.noteText}>
          {t("scan.privacy")}
          {remainingCount ? ` · ${t("scan.remaining", { count: remainingCount })}` : ""}
        </AppText>
      </View>
      <Button label={t("common.continue")} isBusy={isPicking} onPress={openEditor} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
  noteText: { flexShrink: 1 },
});
