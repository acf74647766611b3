import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { layoutStyles } from "@/components/layout-styles";
import { useScanStore } from "@/hooks/scan-store";
import type { ScanProblemCode } from "@/lib/scan/scan-problem";

const RECOGNITION_CODES: readonly ScanProblemCode[] = [
  "noText",
  "recognitionFailed",
  "recognitionUnsupported",
];

type ScanFooterProps = { onExtract: () => void; onTypeInstead: () => void };

export function ScanFooter({ onExtract, onTypeInstead }: ScanFooterProps): ReactNode {
  const { t } = useTranslation();
  const hasPages = useScanStore((state) => state.pages.length > 0);
  const hasActivity = useScanStore((state) => state.activity !== null);
  const isPicking = useScanStore((state) => state.jobController !== null);
  const hasRecognitionFailed = useScanStore(({ problems }) =>
    problems.some(({ code }) => RECOGNITION_CODES.includes(code)),
  );

  if (hasActivity || !hasPages) return null;
  if (hasRecognitionFailed) {
    return (
      <>
        <Button
          label={t("scan.typeInstead")}
          variant="secondary"
          onPress={onTypeInstead}
          style={layoutStyles.secondaryButton}
        />
        <Button label={t("common.retry")} onPress={onExtract} style={layoutStyles.primaryButton} />
      </>
    );
  }
  return (
    <Button
      label={t("scan.extractText")}
      icon="text"
      isBusy={isPicking}
      onPress={onExtract}
      style={layoutStyles.primaryButton}
    />
  );
}
