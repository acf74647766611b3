import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { MAX_FILE_MEGABYTES } from "@/domain/scan/limits";
import { useScanStore } from "@/hooks/scan-store";
import { useServices } from "@/hooks/use-runtime";
import type { PageSource } from "@/lib/services/page-picker";

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "photos", icon: "images-outline" },
  { source: "files", icon: "document-outline" },
] as const;

export function PageSourceList({ onPick }: { onPick: (source: PageSource) => void }): ReactNode {
  const { t } = useTranslation();
  const hasCamera = useServices().scan.picker.hasCamera();
  const isPicking = useScanStore((state) => state.jobController !== null);
  return (
    <>
      <Card hasDividers>
        {SOURCES.filter(({ source }) => hasCamera || source !== "camera").map(
          ({ source, icon }) => (
            <ListRow
              key={source}
              icon={icon}
              label={t(`scan.sources.${source}.label`)}
              detail={t(`scan.sources.${source}.detail`, { maxMegabytes: MAX_FILE_MEGABYTES })}
              isLink
              isDisabled={isPicking}
              onPress={() => onPick(source)}
            />
          ),
        )}
      </Card>
      {!hasCamera && (
        <Banner
          tone="info"
          icon="phone-portrait-outline"
          text={t("scan.noCamera.text")}
          detail={Platform.OS === "android" ? t("scan.noCamera.android") : t("scan.noCamera.ios")}
        />
      )}
    </>
  );
}
