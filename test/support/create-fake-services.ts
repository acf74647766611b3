import { randomUUID } from "node:crypto";

import type { DeviceLocale } from "@/lib/services/device-locale";
import type { Services } from "@/lib/services/services";

import { FakeBillingService } from "../../dev/FakeBillingService";
import { createFakeScanServices } from "../fakes/create-fake-scan-services";
import { FakeCalendarReader } from "../fakes/FakeCalendarReader";
import { FakeConnectivity } from "../fakes/FakeConnectivity";
import { FakeDateTimePicker } from "../fakes/FakeDateTimePicker";
import { FakeDialogs } from "../fakes/FakeDialogs";
import { FakeIdentityProvider } from "../fakes/FakeIdentityProvider";
import { FakeNotifications } from "../fakes/FakeNotifications";
import { FakeSharedStore } from "../fakes/FakeSharedStore";
import { FakeSpeechRecognizer } from "../fakes/FakeSpeechRecognizer";
import { FakeStyledTextInput } from "../fakes/FakeStyledTextInput";
import { FakeTextFiles } from "../fakes/FakeTextFiles";
import { FakeTimeZoneMonitor } from "../fakes/FakeTimeZoneMonitor";
import { InMemoryKeyValueStore } from "../fakes/InMemoryKeyValueStore";
import { InMemorySyncServer } from "../InMemorySyncServer";

/** Every service as a fake. The type keeps each fake's switches visible to tests. */
export function createFakeServices() {
  const dialogs = new FakeDialogs();
  const openedTargets: string[] = [];
  const services = {
    appVersion: "1.2.3",
    billing: new FakeBillingService(),
    speechRecognizer: new FakeSpeechRecognizer(),
    storage: new InMemoryKeyValueStore(),
    secureStore: new InMemoryKeyValueStore(),
    sharedStore: new FakeSharedStore(),
    getNow: () => new Date(),
    createId: (): string => randomUUID(),
    getDeviceLocale: (): DeviceLocale => ({
      languageTag: "en-GB",
      uses24HourClock: true,
      firstWeekday: 1,
    }),
    syncServer: new InMemorySyncServer() as InMemorySyncServer | null,
    identityProvider: new FakeIdentityProvider(),
    connectivity: new FakeConnectivity(),
    showDialog: dialogs.show,
    scan: createFakeScanServices(),
    notifications: new FakeNotifications(),
    textFiles: new FakeTextFiles(),
    calendarReader: new FakeCalendarReader(),
    timeZoneMonitor: new FakeTimeZoneMonitor(),
    playHaptic: (): void => undefined,
    openSystemSettings: async (): Promise<void> => void openedTargets.push("system-settings"),
    openUrl: async (url: string): Promise<void> => void openedTargets.push(url),
    DateTimePicker: FakeDateTimePicker,
    StyledTextInput: FakeStyledTextInput,
  } satisfies Services;
  return { ...services, dialogs, openedTargets };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
