import type { ComponentType } from "react";

import type { BillingService } from "./billing-service";
import type { CalendarReader } from "./calendar-reader";
import type { Connectivity } from "./connectivity";
import type { DateTimePickerProps } from "./date-time-picker";
import type { DeviceLocale } from "./device-locale";
import type { ShowDialog } from "./dialogs";
import type { PlayHaptic } from "./haptics";
import type { IdentityProvider } from "./identity-provider";
import type { KeyValueStore } from "./key-value-store";
import type { Notifications } from "./notifications";
import type { ScanServices } from "./scan-services";
import type { SecureStore } from "./secure-store";
import type { SharedStore } from "./shared-store";
import type { SpeechRecognizer } from "./speech-recognizer";
import type { StyledTextInputProps } from "./styled-text-input";
import type { SyncServer } from "./sync-server";
import type { TextFiles } from "./text-files";
import type { TimeZoneMonitor } from "./time-zone";

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export type Services = {
  appVersion: string;
  billing: BillingService;
  speechRecognizer: SpeechRecognizer;
  storage: KeyValueStore;
  secureStore: SecureStore;
  sharedStore: SharedStore;
  getNow: () => Date;
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  /** Null when the build has no server address. */
  syncServer: SyncServer | null;
  identityProvider: IdentityProvider;
  connectivity: Connectivity;
  showDialog: ShowDialog;
  playHaptic: PlayHaptic;
  scan: ScanServices;
  notifications: Notifications;
  textFiles: TextFiles;
  calendarReader: CalendarReader;
  timeZoneMonitor: TimeZoneMonitor;
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  StyledTextInput: ComponentType<StyledTextInputProps>;
};
