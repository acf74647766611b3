import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "@/lib/services/connectivity";

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo tests the connection with requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
