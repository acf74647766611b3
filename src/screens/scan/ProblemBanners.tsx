import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { MAX_FILE_MEGABYTES, MAX_PAGE_COUNT } from "@/domain/scan/limits";
import { useScanStore } from "@/hooks/scan-store";
import { useServices } from "@/hooks/use-runtime";
import type { ScanProblemCode } from "@/lib/scan/scan-problem";

const LIMITS = { maxMegabytes: MAX_FILE_MEGABYTES, maxPageCount: MAX_PAGE_COUNT };

function dismissProblem(code: ScanProblemCode): void {
  useScanStore.setState(({ problems }) => ({
    problems: problems.filter((problem) => problem.code !== code),
  }));
}

function ProblemBanner({
  code,
  fileNames,
}: {
  code: ScanProblemCode;
  fileNames: string;
}): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isDenied = code === "cameraDenied" || code === "photosDenied";
  const text = t(`scan.problems.${code}.text`, LIMITS);

  return (
    <Banner
      tone="warning"
      icon={isDenied ? "lock-closed-outline" : "alert-circle-outline"}
      text={text}
      detail={[fileNames, t(`scan.problems.${code}.detail`)].filter(Boolean).join("\n")}
      action={
        isDenied
          ? { label: t("common.openSettings"), onPress: () => void openSystemSettings() }
          : undefined
      }
      onDismiss={() => dismissProblem(code)}
    />
  );
}

/** One banner for each kind of problem that the last job met, with the files that it concerns. */
export function ProblemBanners(): ReactNode {
  const problems = useScanStore((state) => state.problems);
  return [...new Set(problems.map(({ code }) => code))].map((code) => (
    <ProblemBanner
      key={code}
      code={code}
      fileNames={problems
        .flatMap((problem) => (problem.code === code && problem.fileName ? [problem.fileName] : []))
        .join(", ")}
    />
  ));
}
