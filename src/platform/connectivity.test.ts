import NetInfo from "@react-native-community/netinfo";

import { createDeviceConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("NetInfo's requests to an outside server are turned off", () => {
  createDeviceConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected %s is reported as online %s", (isConnected, isOnline) => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);

  const [notify] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  notify({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
