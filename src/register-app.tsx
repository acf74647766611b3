import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { registerNotificationHandler } from "@/lib/reminders/handle-notification-response";
import { createRuntimeLoader, type Runtime } from "@/lib/runtime/runtime";
import type { Services } from "@/lib/services/services";
import { Routes } from "@/Routes";
import { AppProviders } from "@/screens/root/AppProviders";

/** Registers the app with `services`, and returns the loader of the runtime that it uses. */
export function registerApp(services: Services): () => Promise<Runtime> {
  const getRuntime = createRuntimeLoader(services);
  registerNotificationHandler(services.notifications, getRuntime);
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <AppProviders services={services} getRuntime={getRuntime}>
        <Routes />
      </AppProviders>
    );
  });
  return getRuntime;
}
