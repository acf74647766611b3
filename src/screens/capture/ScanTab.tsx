import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useScanStore } from "@/hooks/scan-store";
import { closeSheet } from "@/hooks/sheet-store";
import { useRemainingCaptures } from "@/hooks/use-allowance";
import { navigateFromCapture } from "@/hooks/use-return-to-capture";
import { PageSourceList } from "@/screens/scan/PageSourceList";
import { ProblemBanners } from "@/screens/scan/ProblemBanners";
import { useAddPages } from "@/screens/scan/use-add-pages";

import { PrivacyNote } from "./PrivacyNote";

function openEditor(): void {
  closeSheet();
  router.navigate("/scan");
}

function openPaywall(): void {
  navigateFromCapture({ pathname: "/paywall", params: { reason: "scan" } });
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
      <PrivacyNote
        text={t("scan.privacy")}
        allowanceText={remainingCount ? t("scan.remaining", { count: remainingCount }) : null}
      />
      <Button label={t("common.continue")} isBusy={isPicking} onPress={openEditor} />
    </>
  );
}
