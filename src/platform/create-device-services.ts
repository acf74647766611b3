import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";

import { parseServerUrl } from "@/lib/api/parse-server-url";
import type { Services } from "@/lib/services/services";

import { storeBillingService } from "./billing-service";
import { deviceCalendarReader } from "./calendar-reader";
import { createDeviceConnectivity } from "./connectivity";
import { getDeviceLocale } from "./device-locale";
import { showDialog } from "./dialogs";
import { playHaptic } from "./haptics";
import { deviceIdentityProvider } from "./identity/identity-provider";
import { deviceKeyValueStore } from "./key-value-store";
import { createDeviceNotifications } from "./notifications";
import { deviceScanServices } from "./scan/scan-services";
import { deviceSecureStore } from "./secure-store";
import { createSharedStore } from "./shared-store";
import { SheetTextInput } from "./SheetTextInput";
import { deviceSpeechRecognizer } from "./speech-recognizer";
import { SystemDateTimePicker } from "./SystemDateTimePicker";
import { createDeviceTextFiles } from "./text-files";
import { createTimeZoneMonitor } from "./time-zone";

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    storage: deviceKeyValueStore,
    billing: storeBillingService,
    speechRecognizer: deviceSpeechRecognizer,
    secureStore: deviceSecureStore,
    sharedStore: createSharedStore(),
    getNow: () => new Date(),
    createId: randomUUID,
    syncServer: parseServerUrl(process.env.EXPO_PUBLIC_SYNC_URL),
    identityProvider: deviceIdentityProvider,
    connectivity: createDeviceConnectivity(),
    calendarReader: deviceCalendarReader,
    timeZoneMonitor: createTimeZoneMonitor(),
    getDeviceLocale,
    showDialog,
    playHaptic,
    scan: deviceScanServices,
    notifications: createDeviceNotifications(getDeviceLocale),
    textFiles: createDeviceTextFiles(),
    openSystemSettings: openSettings,
    openUrl: async (url) => {
      await openURL(url);
    },
    DateTimePicker: SystemDateTimePicker,
    StyledTextInput: SheetTextInput,
  };
}
