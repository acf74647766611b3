import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { layoutStyles } from "@/components/layout-styles";
import { LocaleProvider } from "@/hooks/use-locale";
import { ClockProvider } from "@/hooks/use-now";
import type { Runtime } from "@/lib/runtime/runtime";
import type { Services } from "@/lib/services/services";
import { SyncProvider } from "@/screens/sync/SyncProvider";

import { RuntimeProvider } from "./RuntimeProvider";

type AppProvidersProps = {
  services: Services;
  getRuntime: () => Promise<Runtime>;
  children: ReactNode;
};

export function AppProviders({ services, getRuntime, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <LocaleProvider getDeviceLocale={services.getDeviceLocale}>
          <RuntimeProvider getRuntime={getRuntime}>
            <SyncProvider>
              <ClockProvider>{children}</ClockProvider>
            </SyncProvider>
          </RuntimeProvider>
        </LocaleProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
