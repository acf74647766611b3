import type { ScanServices } from "@/lib/services/scan-services";

import type { Scenario } from "../scenario";

const SLOW_RECOGNITION_MS = 20_000;

function replaceScanServices(replace: (scan: ScanServices) => Partial<ScanServices>): Scenario {
  return { replaceServices: ({ scan }) => ({ scan: { ...scan, ...replace(scan) } }) };
}

export const scanScenarios: Record<string, Scenario> = {
  "scan-denied": replaceScanServices(({ picker }) => ({
    picker: {
      ...picker,
      pickFiles: async (source, maxCount) =>
        source === "files" ? picker.pickFiles(source, maxCount) : { status: "denied" },
    },
  })),
  "scan-no-camera": replaceScanServices(({ picker }) => ({
    picker: { ...picker, hasCamera: () => false },
  })),
  "scan-disk-full": replaceScanServices(({ files }) => ({
    files: { ...files, getFreeByteCount: () => 0 },
  })),
  "scan-slow": replaceScanServices(({ textRecognizer }) => ({
    textRecognizer: {
      async recognizeText(imageUri, language) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_RECOGNITION_MS));
        return textRecognizer.recognizeText(imageUri, language);
      },
    },
  })),
};
