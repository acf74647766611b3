import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { layoutStyles } from "@/components/layout-styles";
import { useSheetStore } from "@/hooks/sheet-store";
import { useEntitlementRefresh } from "@/hooks/use-entitlement";
import { useReminderEffects } from "@/hooks/use-reminders";
import { useScanPurge } from "@/hooks/use-scan-purge";
import { useSharedStoreRefresh } from "@/hooks/use-shared-store-refresh";
import { useColors } from "@/hooks/use-theme";

import { SheetHost } from "./SheetHost";

export function RootNavigator(): ReactNode {
  const { background, border } = useColors();
  useEntitlementRefresh();
  useSharedStoreRefresh();
  useReminderEffects();
  useScanPurge();
  const isMotionReduced = useReducedMotion();
  const isBehindSheet = useSheetStore((state) => state.mountedSheetCount > 0);

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, border } }}
    >
      <BottomSheetModalProvider>
        <View aria-hidden={isBehindSheet} collapsable={false} style={layoutStyles.fill}>
          <Stack
            screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
          />
        </View>
        <SheetHost />
      </BottomSheetModalProvider>
    </ThemeProvider>
  );
}
