import type { SecureStore } from "@/lib/services/secure-store";
import type { Services } from "@/lib/services/services";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import { getPreviewLocale } from "./get-preview-locale";
import { showPreviewDialog } from "./preview-dialog";
import { createPreviewSyncServices } from "./preview-sync-services";
import { previewTextFiles } from "./preview-text-files";
import { PreviewDateTimePicker } from "./PreviewDateTimePicker";
import { PreviewStyledTextInput } from "./PreviewStyledTextInput";
import { createPreviewScanServices } from "./scan/create-preview-scan-services";
import { ScriptedSpeechRecognizer } from "./ScriptedSpeechRecognizer";
import { FakeCalendarReader } from "../../test/fakes/FakeCalendarReader";
import { FakeNotifications } from "../../test/fakes/FakeNotifications";
import { FakeSharedStore } from "../../test/fakes/FakeSharedStore";
import { FakeTimeZoneMonitor } from "../../test/fakes/FakeTimeZoneMonitor";
import { FakeBillingService } from "../FakeBillingService";

const previewSecureStore: SecureStore = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};

async function showPreviewNotice(title: string, message: string): Promise<void> {
  await showPreviewDialog({ title, message, buttons: [{ label: "OK", value: null }] });
}

export function createPreviewServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    storage: AsyncStorage,
    billing: new FakeBillingService({ delayMs: 400 }),
    speechRecognizer: new ScriptedSpeechRecognizer(),
    secureStore: previewSecureStore,
    sharedStore: new FakeSharedStore(),
    getNow: () => new Date(),
    createId: randomUUID,
    ...createPreviewSyncServices(),
    calendarReader: new FakeCalendarReader(),
    timeZoneMonitor: new FakeTimeZoneMonitor(),
    getDeviceLocale: getPreviewLocale,
    showDialog: showPreviewDialog,
    playHaptic: () => undefined,
    scan: createPreviewScanServices(),
    notifications: Object.assign(new FakeNotifications(), { permission: "granted" as const }),
    textFiles: previewTextFiles,
    openSystemSettings: () =>
      showPreviewNotice("System settings", "A phone opens its settings here."),
    openUrl: (url) => showPreviewNotice("Link", `A phone opens ${url} here.`),
    DateTimePicker: PreviewDateTimePicker,
    StyledTextInput: PreviewStyledTextInput,
  };
}
