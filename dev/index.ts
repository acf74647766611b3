// The entry of a development build on a phone: the real services, except those that need accounts.
import { createDeviceServices } from "@/platform/create-device-services";
import { registerHeadlessHandlers } from "@/platform/headless-handlers";
import { registerDevMenuItems } from "expo-dev-client";
import { getItem, setItem } from "expo-secure-store";
import { DevSettings } from "react-native";

import { FakeBillingService } from "./FakeBillingService";
import { createPhoneSyncServices } from "./phone-sync-services";
import { registerDevApp, SCENARIO_NAMES } from "./register-dev-app";

// Kept in the secure store because it can be read synchronously, before the app registers.
const SCENARIO_KEY = "devScenario";

void registerDevMenuItems(
  ["none", ...SCENARIO_NAMES].map((name) => ({
    name: `Scenario: ${name}`,
    callback: () => {
      setItem(SCENARIO_KEY, name);
      DevSettings.reload();
    },
  })),
);

const getRuntime = registerDevApp(
  {
    ...createDeviceServices(),
    ...createPhoneSyncServices(),
    billing: new FakeBillingService({ delayMs: 400 }),
  },
  SCENARIO_NAMES.filter((name) => name === getItem(SCENARIO_KEY)),
);
registerHeadlessHandlers(getRuntime);
