import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RuntimeContext } from "@/hooks/use-runtime";
import type { Runtime } from "@/lib/runtime/runtime";
import { NewerStorageError } from "@/lib/storage/storage-version";
import { fonts } from "@/theme";

import { FailureScreen } from "./FailureScreen";

const FONTS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

type LoadResult = { runtime: Runtime } | { error: unknown };

type RuntimeProviderProps = { getRuntime: () => Promise<Runtime>; children: ReactNode };

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function RuntimeProvider({ getRuntime, children }: RuntimeProviderProps): ReactNode {
  const { t } = useTranslation();
  const [hasLoadedFonts, fontError] = useFonts(FONTS);
  const [result, setResult] = useState<LoadResult | null>(null);
  const isReady = result !== null && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    if (result !== null) return;
    getRuntime().then(
      (runtime) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
  }, [result, getRuntime]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if ("runtime" in result)
    return <RuntimeContext value={result.runtime}>{children}</RuntimeContext>;
  return (
    <FailureScreen
      title={t("common.loadFailed.title")}
      message={
        result.error instanceof NewerStorageError
          ? t("common.loadFailed.newerVersion")
          : t("common.loadFailed.message")
      }
      onRetry={() => setResult(null)}
    />
  );
}
