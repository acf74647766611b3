import AsyncStorage from "@react-native-async-storage/async-storage";

import { deviceKeyValueStore, READ_BATCH_SIZE } from "./key-value-store";

jest.mock("@react-native-async-storage/async-storage", () => ({ multiGet: jest.fn() }));

const multiGet = jest.mocked(AsyncStorage.multiGet);
const keys = Array.from({ length: 2 * READ_BATCH_SIZE + 1 }, (_, index) => `task:${index}`);

beforeEach(() => {
  multiGet.mockReset();
  multiGet.mockImplementation(async (batchKeys) => batchKeys.map((key) => [key, `${key} value`]));
});

test("a read of several batches returns every entry in order", async () => {
  const entries = await deviceKeyValueStore.multiGet(keys);

  expect(entries).toEqual(keys.map((key) => [key, `${key} value`]));
});

test("the library gets one batch at a time", () => {
  void deviceKeyValueStore.multiGet(keys);

  expect(multiGet.mock.calls).toEqual([[keys.slice(0, READ_BATCH_SIZE)]]);
});

test("a failed batch rejects the whole read", async () => {
  multiGet.mockResolvedValueOnce([]).mockRejectedValueOnce(new Error("disk I/O error"));

  await expect(deviceKeyValueStore.multiGet(keys)).rejects.toThrow("disk I/O error");
});
