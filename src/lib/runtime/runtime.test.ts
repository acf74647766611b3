import { createRuntimeLoader, loadRuntime } from "./runtime";
import { createFakeServices } from "../../../test/support/create-fake-services";
import { NewerStorageError } from "../storage/storage-version";

test("the ids of the first launch stay the same after a restart", async () => {
  const services = createFakeServices();
  const { installation } = await loadRuntime(services);

  expect((await loadRuntime(services)).installation).toEqual(installation);
});

test("storage from a newer release is refused and left untouched", async () => {
  const services = createFakeServices();
  services.storage.values.set("storageVersion", "2");

  await expect(loadRuntime(services)).rejects.toThrow(NewerStorageError);
  expect(services.storage.writtenKeys).toEqual([]);
});

test("every caller of the loader gets the same runtime", async () => {
  const getRuntime = createRuntimeLoader(createFakeServices());

  expect(await getRuntime()).toBe(await getRuntime());
});

test("the loader tries again after a failure", async () => {
  const services = createFakeServices();
  const getRuntime = createRuntimeLoader(services);
  services.storage.isFull = true;
  await expect(getRuntime()).rejects.toThrow("storage is full");
  services.storage.isFull = false;

  await expect(getRuntime()).resolves.toHaveProperty("tasks");
});
